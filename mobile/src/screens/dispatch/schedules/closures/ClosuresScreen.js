import { formatDateRange, formatDateWithYear, groupClosurePeriods } from '@ridebell/domain';
import { useState } from 'react';
import IconButton from '../../../../components/controls/IconButton';
import TextButton from '../../../../components/controls/TextButton';
import IconLine from '../../../../components/display/IconLine';
import IconTile from '../../../../components/display/IconTile';
import ListRow from '../../../../components/display/ListRow';
import EmptyState from '../../../../components/feedback/EmptyState';
import Card from '../../../../components/layout/Card';
import Screen from '../../../../components/layout/Screen';
import QueryList from '../../../../components/lists/QueryList';
import { useClosures } from '../../../../hooks/useClosures';
import NewClosureSheet from './NewClosureSheet';
import ReopeningSheet from './ReopeningSheet';

const EXPLANATION =
  'Schedules skip closure dates, and trips that were planned for them are cancelled.';

function formatPeriod({ startDate, endDate }) {
  return startDate === endDate
    ? formatDateWithYear(startDate)
    : formatDateRange(startDate, endDate);
}

/** The route's optional `date` is the date that a new closure starts with. */
export default function ClosuresScreen({ route }) {
  const query = useClosures();
  const [isAdding, setIsAdding] = useState(false);
  const [reopenedPeriod, setReopenedPeriod] = useState(null);
  const periods = groupClosurePeriods(query.data?.items ?? []);
  const startAdding = () => setIsAdding(true);

  function renderPeriod(period) {
    return (
      <Card>
        <ListRow
          leading={<IconTile icon="snow" tone="danger" />}
          title={period.note ?? 'Closed'}
          subtitle={formatPeriod(period)}
          trailing={
            <TextButton
              label="Reopen"
              accessibilityLabel={`Reopen ${formatPeriod(period)}`}
              onPress={() => setReopenedPeriod(period)}
            />
          }
        />
      </Card>
    );
  }

  return (
    <Screen
      title="Closure dates"
      actions={<IconButton icon="add" label="New closure" onPress={startAdding} />}
    >
      <QueryList
        query={query}
        items={periods}
        renderRow={renderPeriod}
        footer={
          periods.length > 0 ? (
            <IconLine icon="information-circle-outline" text={EXPLANATION} />
          ) : null
        }
        emptyState={
          <EmptyState
            icon="snow"
            title="No closures ahead"
            message={EXPLANATION}
            action={{ label: 'Add a holiday or snow day', onPress: startAdding }}
          />
        }
      />
      {isAdding && (
        <NewClosureSheet initialDate={route.params?.date} onClose={() => setIsAdding(false)} />
      )}
      {reopenedPeriod && (
        <ReopeningSheet period={reopenedPeriod} onClose={() => setReopenedPeriod(null)} />
      )}
    </Screen>
  );
}
