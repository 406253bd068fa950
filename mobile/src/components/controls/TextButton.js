import { StyleSheet } from 'react-native';
import { spacing, touchTargets } from '../../styles/tokens';
import AppText from '../display/AppText';
import Icon from '../display/Icon';
import SpringPressable from './SpringPressable';

export default function TextButton({ label, icon, tone = 'accent', style, ...pressableProps }) {
  return (
    <SpringPressable accessibilityLabel={label} style={[styles.button, style]} {...pressableProps}>
      {Boolean(icon) && <Icon name={icon} tone={tone} size={18} />}
      <AppText variant="label" tone={tone} isCentered style={styles.label}>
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
    gap: spacing.tinyGap,
    minHeight: touchTargets.standard,
    minWidth: touchTargets.standard,
  },
  label: { flexShrink: 1 },
});
