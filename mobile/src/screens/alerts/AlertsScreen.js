import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import PushPermissionCard from '../../components/alerts/PushPermissionCard';
import IconButton from '../../components/controls/IconButton';
import TextButton from '../../components/controls/TextButton';
import AppText from '../../components/display/AppText';
import EmptyState from '../../components/feedback/EmptyState';
import Screen from '../../components/layout/Screen';
import QueryList from '../../components/lists/QueryList';
import { useOrganization } from '../../context/SessionProvider';
import { useAlertList, useMarkAllAlertsRead } from '../../hooks/useAlerts';
import { useToday } from '../../hooks/useClock';
import { usePushRegistration } from '../../hooks/usePushRegistration';
import { spacing } from '../../styles/tokens';
import AlertRow from './AlertRow';
import { listAlertRows } from './alertRows';

function getRowType(row) {
  return row.dayLabel ? 'day' : 'alert';
}

function renderRow(row, index) {
  if (!row.dayLabel) return <AlertRow alert={row} />;
  return (
    <AppText
      variant="overline"
      tone="neutral"
      accessibilityRole="header"
      style={[styles.day, index > 0 && styles.laterDay]}
    >
      {row.dayLabel}
    </AppText>
  );
}

export default function AlertsScreen({ navigation }) {
  const { timeZone } = useOrganization();
  const { permission } = usePushRegistration();
  const today = useToday(timeZone);
  const query = useAlertList();
  const markAllRead = useMarkAllAlertsRead();
  const alerts = query.data?.items;
  const rows = useMemo(
    () => listAlertRows(alerts ?? [], today, timeZone),
    [alerts, timeZone, today],
  );

  return (
    <Screen
      title="Alerts"
      actions={
        <>
          {query.data?.unreadCount > 0 && (
            <TextButton
              label="Mark all read"
              disabled={markAllRead.isPending}
              onPress={markAllRead.mutate}
              style={styles.markAllButton}
            />
          )}
          <IconButton
            icon="options-outline"
            label="Alert settings"
            onPress={() => navigation.navigate('AlertSettings')}
          />
        </>
      }
    >
      <QueryList
        testID="alert-list"
        query={query}
        items={rows}
        gap="none"
        getItemType={getRowType}
        header={permission?.isGranted === false && <PushPermissionCard isDismissible={false} />}
        emptyState={
          <EmptyState
            icon="notifications"
            title="No alerts yet"
            message="Updates about your trips appear here as they happen."
          />
        }
        renderRow={renderRow}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  markAllButton: { paddingHorizontal: spacing.tinyGap },
  day: { paddingTop: spacing.tinyGap, paddingBottom: spacing.smallGap },
  laterDay: { paddingTop: spacing.screen },
});
