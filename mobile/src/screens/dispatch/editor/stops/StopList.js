import { getFirstStopDate, isRepeatingPlan } from '@ridebell/domain';
import Column from '../../../../components/layout/Column';
import PaddedList from '../../../../components/lists/PaddedList';
import StopRow from '../../../../components/stops/StopRow';
import NoStopsCard from './NoStopsCard';
import OccupancyChart from './OccupancyChart';
import StopListHeader from './StopListHeader';

export default function StopList({ editor, header }) {
  const { plan, organization, stopRows } = editor;
  const { vehicle } = editor.validation;
  const firstStopDate = getFirstStopDate(plan.stops, organization.timeZone);
  const hasChart = stopRows.length > 1 && stopRows.some((row) => row.occupancy.passengerCount > 0);

  return (
    <PaddedList
      items={stopRows}
      header={
        <Column gap="smallGap">
          {header}
          <StopListHeader editor={editor} />
        </Column>
      }
      renderRow={(row) => (
        <StopRow
          row={row}
          organization={organization}
          firstStopDate={firstStopDate}
          vehicle={vehicle}
          isRepeating={isRepeatingPlan(plan)}
          isLast={row === stopRows.at(-1)}
          onPress={() => editor.openRowSheet(row)}
        />
      )}
      emptyState={<NoStopsCard editor={editor} />}
      footer={hasChart ? <OccupancyChart stopRows={stopRows} vehicle={vehicle} /> : null}
    />
  );
}
