import { StyleSheet, View } from 'react-native';
import { colors, spacing, tones, touchTargets } from '../../styles/tokens';
import AppText from '../display/AppText';
import Icon from '../display/Icon';
import SpringPressable from './SpringPressable';

/** A selectable pill. `hasMenu` marks one that opens a list of choices. */
export default function FilterChip({
  label,
  icon,
  isSelected = false,
  hasMenu = false,
  ...pressableProps
}) {
  const tone = isSelected ? 'accent' : 'neutral';
  return (
    <SpringPressable
      accessibilityLabel={label}
      aria-selected={isSelected}
      style={styles.touchTarget}
      {...pressableProps}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {Boolean(icon) && <Icon name={icon} tone={tone} size={15} />}
        <AppText variant="label" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {hasMenu && <Icon name="chevron-down" tone={tone} size={14} />}
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: touchTargets.standard,
    minWidth: touchTargets.standard,
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tinyGap,
    maxWidth: 240,
    paddingHorizontal: 13,
    paddingVertical: 6,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.controlBackground,
  },
  selectedChip: {
    backgroundColor: tones.accent.backgroundColor,
    borderColor: tones.accent.borderColor,
  },
  label: { flexShrink: 1, fontSize: 13 },
});
