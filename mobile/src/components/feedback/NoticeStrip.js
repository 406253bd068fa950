import { StyleSheet } from 'react-native';
import { spacing, tones } from '../../styles/tokens';
import AppText from '../display/AppText';
import Icon from '../display/Icon';
import Row from '../layout/Row';

/** A full-width line under a screen's header, for a state that lasts. */
export default function NoticeStrip({ icon, text, tone = 'accent' }) {
  return (
    <Row
      gap="smallGap"
      accessibilityLiveRegion="polite"
      style={[styles.strip, { backgroundColor: tones[tone].backgroundColor }]}
    >
      <Icon name={icon} tone={tone} size={16} />
      <AppText variant="label" tone={tone} style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: spacing.screen, paddingVertical: spacing.smallGap },
  text: { flex: 1, fontSize: 13 },
});
