import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import SpringPressable from '../../components/controls/SpringPressable';
import AppText from '../../components/display/AppText';
import IconTile from '../../components/display/IconTile';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import { useServices } from '../../context/ServicesProvider';
import { useSession } from '../../context/SessionProvider';
import { colors, spacing } from '../../styles/tokens';
import { formatAlertTime } from './alertRows';
import { getAlertStyle } from './alertStyles';

function AlertRow({ alert }) {
  const { adapters, tappedAlertStore } = useServices();
  const { membership, memberships } = useSession();
  const { organization } = memberships.find(({ orgId }) => orgId === alert.orgId) ?? membership;
  const time = formatAlertTime(alert, organization, adapters.device.getTimeZone());
  const isUnread = !alert.readAt;

  return (
    <SpringPressable
      accessibilityLabel={`${isUnread ? 'Unread: ' : ''}${alert.title}, ${time}. ${alert.body}`}
      onPress={() => tappedAlertStore.setState(alert)}
      style={[styles.row, isUnread && styles.unreadRow]}
    >
      <IconTile {...getAlertStyle(alert.kind)} />
      <Column gap="none" fills>
        <Row gap="smallGap" style={styles.line}>
          <AppText variant="subtitle" style={styles.title}>
            {alert.title}
          </AppText>
          <AppText variant="caption" tone="neutral" style={styles.time}>
            {time}
          </AppText>
        </Row>
        <Row gap="smallGap" style={styles.line}>
          <AppText variant="caption" tone="neutral" style={styles.body}>
            {alert.body}
          </AppText>
          <View style={[styles.dot, isUnread && styles.unreadDot]} />
        </Row>
      </Column>
    </SpringPressable>
  );
}

export default memo(AlertRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.gap,
    marginHorizontal: -spacing.screen,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.gap,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  unreadRow: { backgroundColor: colors.cardBackground },
  line: { alignItems: 'flex-start' },
  title: { flex: 1, fontSize: 15 },
  time: { maxWidth: '40%', paddingTop: 3, textAlign: 'right' },
  body: { flex: 1, fontSize: 13, lineHeight: 18 },
  dot: { width: 8, height: 8, marginTop: 5, borderRadius: 4 },
  unreadDot: { backgroundColor: colors.accent },
});
