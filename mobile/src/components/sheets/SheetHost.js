import { createContext, useContext, useEffect, useState } from 'react';
import { Portal } from 'react-native-paper';
import CoverableView from '../layout/CoverableView';

const SheetCountContext = createContext(null);

/** Tells the `SheetHost` that a sheet covers the screens while `isVisible`. */
export function useSheetVisibility(isVisible) {
  const setVisibleSheetCount = useContext(SheetCountContext);
  useEffect(() => {
    if (!isVisible) return undefined;
    setVisibleSheetCount((count) => count + 1);
    return () => setVisibleSheetCount((count) => count - 1);
  }, [isVisible, setVisibleSheetCount]);
}

/** Renders modal sheets above `children`. */
export default function SheetHost({ children }) {
  const [visibleSheetCount, setVisibleSheetCount] = useState(0);
  return (
    <SheetCountContext value={setVisibleSheetCount}>
      <Portal.Host>
        <CoverableView isCovered={visibleSheetCount > 0}>{children}</CoverableView>
      </Portal.Host>
    </SheetCountContext>
  );
}
