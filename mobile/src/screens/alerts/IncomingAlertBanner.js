import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconButton from '../../components/controls/IconButton';
import IconTile from '../../components/display/IconTile';
import ListRow from '../../components/display/ListRow';
import Row from '../../components/layout/Row';
import { useServices } from '../../context/ServicesProvider';
import { usePushRegistration } from '../../hooks/usePushRegistration';
import { useSocketEvent } from '../../hooks/useRealtime';
import { colors, radii, spacing } from '../../styles/tokens';
import { getAlertStyle } from './alertStyles';

const VISIBLE_DURATION_MS = 7000;

/** Shows an alert that arrives while the app is open, unless it is muted or the system shows its push. */
export default function IncomingAlertBanner() {
  const insets = useSafeAreaInsets();
  const { adapters, tappedAlertStore } = useServices();
  const { status: pushStatus } = usePushRegistration();
  const [alert, setAlert] = useState(null);

  useSocketEvent('alert', (newAlert) => {
    const isShownBySystem = newAlert.isPushQueued && pushStatus === 'registered';
    if (newAlert.isSilent || isShownBySystem || !adapters.appState.isForeground()) return;
    setAlert(newAlert);
    adapters.device.playHapticFeedback('success');
    AccessibilityInfo.announceForAccessibility(`${newAlert.title}. ${newAlert.body}`);
  });

  useEffect(() => {
    if (!alert) return undefined;
    const timer = setTimeout(() => setAlert(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [alert]);

  function openAlert() {
    setAlert(null);
    tappedAlertStore.setState(alert);
  }

  if (!alert) return null;
  return (
    <Portal>
      <Row gap="none" style={[styles.banner, { top: insets.top + spacing.smallGap }]}>
        <ListRow
          accessibilityLabel={`New alert: ${alert.title}`}
          leading={<IconTile {...getAlertStyle(alert.kind)} />}
          title={alert.title}
          subtitle={alert.body}
          trailing={null}
          onPress={openAlert}
          style={styles.message}
        />
        <IconButton
          icon="close"
          label="Dismiss the alert"
          tone="neutral"
          isPlain
          onPress={() => setAlert(null)}
        />
      </Row>
    </Portal>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: spacing.gap,
    right: spacing.gap,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.controlBackground,
    boxShadow: `0 6px 24px ${colors.backdrop}`,
  },
  message: { flex: 1, paddingVertical: spacing.gap, paddingLeft: spacing.gap },
});
