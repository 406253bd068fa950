import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/tokens';

/** Padded, scrolling content of a `MapSheetLayout`. */
export default function MapSheetScrollContent({ children }) {
  return (
    <BottomSheetScrollView indicatorStyle="white" contentContainerStyle={styles.content}>
      {children}
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.gap,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.smallGap,
    paddingBottom: spacing.screen,
  },
});
