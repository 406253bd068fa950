import QueryStatus from '../../../../components/feedback/QueryStatus';
import Column from '../../../../components/layout/Column';
import ScrollContent from '../../../../components/layout/ScrollContent';
import DayEmptyState from '../DayEmptyState';
import TimelineChart from './TimelineChart';
import { useTimeline } from './useTimeline';

/** The spans of a date's manifests, with one row per 'driver' or 'vehicle'. */
export default function DayTimeline({ query, date, today, resourceType, search, selection }) {
  const { rows, statusQuery } = useTimeline({ query, date, resourceType, search });
  if (!rows || rows.length === 0) {
    return (
      <ScrollContent>
        <QueryStatus query={statusQuery} />
        {Boolean(rows) && <DayEmptyState date={date} today={today} search={search} />}
      </ScrollContent>
    );
  }
  return (
    <Column gap="none" fills>
      <Column hasScreenPadding>
        <QueryStatus query={statusQuery} />
      </Column>
      <TimelineChart
        rows={rows}
        date={date}
        isToday={date === today}
        resourceType={resourceType}
        selection={selection}
      />
    </Column>
  );
}
