import { createTemplateStops, getFirstStopDate } from '@ridebell/domain';
import { useMemo } from 'react';
import QueryList from '../../../../components/lists/QueryList';
import StopRow from '../../../../components/stops/StopRow';
import { listStopRows } from '../../../../components/stops/stopRows';
import { useOrganization } from '../../../../context/SessionProvider';

export default function ScheduleStopList({ query, header }) {
  const schedule = query.data;
  const organization = useOrganization();
  const { timeZone } = organization;
  const { rows, firstStopDate } = useMemo(() => {
    const { startDate, weekdays } = schedule;
    const stops = createTemplateStops(schedule.stops, { date: startDate, weekdays }, timeZone);
    return { rows: listStopRows({ stops }), firstStopDate: getFirstStopDate(stops, timeZone) };
  }, [schedule, timeZone]);

  return (
    <QueryList
      query={query}
      items={rows}
      gap="none"
      header={header}
      renderRow={(row, index) => (
        <StopRow
          row={row}
          organization={organization}
          firstStopDate={firstStopDate}
          isRepeating
          isLast={index === rows.length - 1}
        />
      )}
    />
  );
}
