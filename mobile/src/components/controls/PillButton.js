import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  colors,
  fontFamilies,
  gradients,
  radii,
  spacing,
  tones,
  touchTargets,
} from '../../styles/tokens';
import AppText from '../display/AppText';
import Icon from '../display/Icon';
import SpringPressable from './SpringPressable';

const LABEL_COLORS = {
  primary: colors.onAccent,
  secondary: colors.foreground,
  danger: colors.danger,
};

/**
 * `variant` is 'primary', 'secondary' or 'danger'. `size` is 'small', 'medium', or 'large' for the
 * driver's actions. `fillsRow` shares a row equally with its siblings.
 */
export default function PillButton({
  label,
  icon,
  variant = 'primary',
  size = 'medium',
  isBusy = false,
  disabled = false,
  fillsRow = false,
  style,
  ...pressableProps
}) {
  const color = LABEL_COLORS[variant];
  return (
    <SpringPressable
      accessibilityLabel={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, styles[variant], styles[size], fillsRow && styles.fillsRow, style]}
      {...pressableProps}
    >
      {variant === 'primary' && (
        <LinearGradient
          colors={gradients.accent}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isBusy ? (
        <ActivityIndicator color={color} />
      ) : (
        Boolean(icon) && <Icon name={icon} color={color} />
      )}
      <AppText
        variant={size === 'small' ? 'label' : 'subtitle'}
        isCentered
        numberOfLines={2}
        style={[styles.label, size === 'large' && styles.largeLabel, { color }]}
      >
        {label}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.smallGap,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.tinyGap,
    borderRadius: radii.button,
    overflow: 'hidden',
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.controlBackground },
  danger: { backgroundColor: tones.danger.backgroundColor },
  small: { minHeight: touchTargets.standard },
  medium: { minHeight: 52 },
  large: { minHeight: touchTargets.driver + 4 },
  fillsRow: { flex: 1 },
  label: { flexShrink: 1, fontFamily: fontFamilies.bold },
  largeLabel: { fontSize: 18 },
});
