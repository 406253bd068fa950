import { StyleSheet, View } from 'react-native';

/** Fills its parent, and hides its content from screen readers while a sheet or dialog covers it. */
export default function CoverableView({ isCovered, children }) {
  return (
    // A view that is flattened only while uncovered would move its native children on each change.
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.content}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
