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

/** A tinted message. `action` is `{ label, onPress }`. */
export default function Banner({
  tone = 'danger',
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
}) {
  const { backgroundColor, borderColor } = tones[tone];
  return (
    <Row
      accessibilityRole="alert"
      accessibilityLiveRegion="polite"
      style={[styles.banner, { backgroundColor, borderColor }]}
    >
      <Icon name={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant="label" tone={tone === 'neutral' ? undefined : tone}>
          {title}
        </AppText>
        {Boolean(message) && <AppText variant="caption">{message}</AppText>}
      </View>
      {Boolean(action) && <TextButton {...action} style={styles.action} />}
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
});
