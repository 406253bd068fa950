import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../../styles/tokens';
import TextButton from '../controls/TextButton';
import AppText from '../display/AppText';
import Icon from '../display/Icon';
import Row from '../layout/Row';

const TONE_ICONS = {
  danger: 'alert-circle',
  accent: 'warning',
  success: 'checkmark-circle',
  info: 'information-circle',
  neutral: 'information-circle',
};

/**
 * A tinted message. `action` is `{ label, onPress }`. With `hasWideMessage`, `message` also takes the
 * width below the icon and the action.
 */
export default function Banner({
  tone = 'danger',
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
  hasWideMessage = false,
}) {
  const { backgroundColor, borderColor } = tones[tone];
  return (
    <Row
      wraps={hasWideMessage}
      accessibilityRole="alert"
      accessibilityLiveRegion="polite"
      style={[styles.banner, { backgroundColor, borderColor }]}
    >
      <Icon name={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant="label" tone={tone === 'neutral' ? undefined : tone}>
          {title}
        </AppText>
        {Boolean(message) && !hasWideMessage && <AppText variant="caption">{message}</AppText>}
      </View>
      {Boolean(action) && <TextButton {...action} style={styles.action} />}
      {hasWideMessage && (
        <AppText variant="caption" style={styles.wideMessage}>
          {message}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 52,
    paddingHorizontal: spacing.gap,
    borderRadius: radii.input,
    borderWidth: 1,
  },
  text: { flex: 1, paddingVertical: 10 },
  action: { maxWidth: '40%' },
  wideMessage: { width: '100%', marginTop: -spacing.gap, paddingBottom: 10 },
});
