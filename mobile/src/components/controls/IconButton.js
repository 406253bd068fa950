import { StyleSheet } from 'react-native';
import { colors, touchTargets } from '../../styles/tokens';
import Icon from '../display/Icon';
import SpringPressable from './SpringPressable';

/** `label` is what a screen reader says. `isPlain` leaves out the tile. */
export default function IconButton({
  icon,
  label,
  isPlain = false,
  tone = isPlain ? undefined : 'accent',
  style,
  ...pressableProps
}) {
  return (
    <SpringPressable
      accessibilityLabel={label}
      style={[styles.button, !isPlain && styles.tile, style]}
      {...pressableProps}
    >
      <Icon name={icon} tone={tone} size={isPlain ? 24 : 21} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: touchTargets.standard,
    height: touchTargets.standard,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tile: {
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.controlBackground,
  },
});
