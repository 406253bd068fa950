import { StyleSheet, View } from 'react-native';
import { colors, touchTargets } from '../../styles/tokens';
import AppText from '../display/AppText';
import SpringPressable from './SpringPressable';

/** Tabs inside a screen. `options` is a list of `{ value, label, notice }`. A `notice` shows as a dot. */
export default function UnderlineTabs({ options, value, onChange }) {
  return (
    <View accessibilityRole="tablist" style={styles.tabs}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <SpringPressable
            key={option.value}
            accessibilityRole="tab"
            accessibilityLabel={option.label}
            accessibilityHint={option.notice}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <AppText
              variant="overline"
              tone={isSelected ? 'accent' : 'neutral'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {option.label}
            </AppText>
            {Boolean(option.notice) && <View style={styles.dot} />}
          </SpringPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.divider },
  tab: {
    flex: 1,
    flexDirection: 'row',
    minHeight: touchTargets.standard,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: -1,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selectedTab: { borderBottomColor: colors.accent },
  label: { flexShrink: 1, letterSpacing: 0.4 },
  dot: { width: 6, height: 6, marginLeft: 4, borderRadius: 3, backgroundColor: colors.accent },
});
