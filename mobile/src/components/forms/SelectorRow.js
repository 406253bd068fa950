import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../styles/tokens';
import SpringPressable from '../controls/SpringPressable';
import AppText from '../display/AppText';
import Icon from '../display/Icon';
import IconTile from '../display/IconTile';
import FieldMessage from './FieldMessage';

/** An icon tile, a label and the chosen `value`. Two `isCompact` ones share a row. */
export default function SelectorRow({
  icon,
  label,
  value,
  placeholder = 'Choose',
  error,
  hint,
  isInvalid = Boolean(error),
  isCompact = false,
  ...pressableProps
}) {
  return (
    <View style={[styles.field, isCompact && styles.compactField]}>
      <SpringPressable
        accessibilityLabel={label}
        aria-valuetext={value || placeholder}
        style={[styles.row, isInvalid && styles.invalidRow]}
        {...pressableProps}
      >
        <IconTile icon={icon} tone={isInvalid ? 'danger' : 'accent'} size={isCompact ? 32 : 36} />
        <View style={styles.text}>
          <AppText variant="caption" tone="neutral" numberOfLines={1}>
            {label}
          </AppText>
          <AppText
            variant="label"
            tone={value ? undefined : 'neutral'}
            numberOfLines={isCompact ? 1 : 2}
          >
            {value || placeholder}
          </AppText>
        </View>
        {!isCompact && <Icon name="chevron-forward" tone="neutral" size={18} />}
      </SpringPressable>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  compactField: { flex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 58,
    paddingHorizontal: 10,
    paddingVertical: spacing.smallGap,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.cardBackground,
  },
  invalidRow: { borderColor: colors.danger },
  text: { flex: 1 },
});
