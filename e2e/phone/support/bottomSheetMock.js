// Additions to @gorhom/bottom-sheet's own mock, whose sheets never open or close and render no
// handle or footer. The real sheets cannot close without native layout.
import { useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

function SheetContent({ handleComponent: Handle, footerComponent: Footer, children }) {
  return (
    <>
      {Handle && <Handle />}
      {children}
      {Footer && <Footer />}
    </>
  );
}

/** Gives `ref` the methods of a sheet. Returns the snap index, which is -1 while it is closed. */
function useSnapIndex({ ref, initialIndex, onChange, onClose }) {
  const [snapIndex, setSnapIndex] = useState(initialIndex);
  const snapIndexRef = useRef(initialIndex);

  function snapToIndex(index) {
    if (index === snapIndexRef.current) return;
    snapIndexRef.current = index;
    setSnapIndex(index);
    onChange?.(index);
    if (index === -1) onClose?.();
  }

  useImperativeHandle(ref, () => {
    const openSheet = () => snapToIndex(0);
    const closeSheet = () => snapToIndex(-1);
    return {
      snapToIndex,
      snapToPosition: openSheet,
      present: openSheet,
      expand: openSheet,
      collapse: openSheet,
      close: closeSheet,
      forceClose: closeSheet,
      dismiss: closeSheet,
    };
  });

  return snapIndex;
}

export default function BottomSheet({ ref, index = 0, onChange, onClose, ...contentProps }) {
  const snapIndex = useSnapIndex({ ref, initialIndex: index, onChange, onClose });
  return snapIndex === -1 ? null : <SheetContent {...contentProps} />;
}

export function BottomSheetModal({ ref, onChange, onDismiss, ...contentProps }) {
  const snapIndex = useSnapIndex({ ref, initialIndex: -1, onChange, onClose: onDismiss });
  return snapIndex === -1 ? null : <SheetContent {...contentProps} />;
}

export const BottomSheetFooter = View;
export const BottomSheetHandle = View;
export const BottomSheetView = View;

function SheetScrollView(props) {
  return <ScrollView {...props} />;
}

export function useBottomSheetScrollableCreator() {
  return SheetScrollView;
}
