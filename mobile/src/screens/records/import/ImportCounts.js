import { formatCount } from '@ridebell/domain';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/display/AppText';
import IconLine from '../../../components/display/IconLine';
import Card from '../../../components/layout/Card';
import Column from '../../../components/layout/Column';
import Row from '../../../components/layout/Row';

export const IMPORT_ACTION_STYLES = {
  create: { label: 'New', tone: 'success' },
  update: { label: 'Changed', tone: 'info' },
  unchanged: { label: 'Unchanged', tone: 'neutral' },
};

export default function ImportCounts({ report }) {
  const { createdCount, updatedCount, unchangedCount, needsPinCount, createdClientCount } = report;
  const counts = { create: createdCount, update: updatedCount, unchanged: unchangedCount };
  return (
    <Card>
      <Row gap="card" wraps>
        {Object.entries(IMPORT_ACTION_STYLES).map(([action, { label, tone }]) => (
          <Column
            key={action}
            gap="none"
            accessible
            accessibilityLabel={`${label}: ${counts[action]}`}
            style={styles.count}
          >
            <AppText variant="title" tone={counts[action] > 0 ? tone : 'neutral'}>
              {counts[action].toLocaleString('en-US')}
            </AppText>
            <AppText variant="caption" tone="neutral">
              {label}
            </AppText>
          </Column>
        ))}
      </Row>
      {createdClientCount > 0 && (
        <IconLine icon="business" text={formatCount(createdClientCount, 'new client')} />
      )}
      {needsPinCount > 0 && (
        <IconLine
          icon="location"
          iconTone="accent"
          text={`${formatCount(needsPinCount, 'rider needs', 'riders need')} a map pin`}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  count: { flexGrow: 1 },
});
