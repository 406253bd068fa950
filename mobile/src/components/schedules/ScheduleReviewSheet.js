import { formatCount, formatDateRange, formatWeekdays, groupBy } from '@ridebell/domain';
import { joinDetails } from '../../utils/text';
import Column from '../layout/Column';
import PaddedList from '../lists/PaddedList';
import ModalSheet from '../sheets/ModalSheet';
import DateListBanner from './DateListBanner';
import MonthPreview from './MonthPreview';
import ScheduleReviewActions from './ScheduleReviewActions';

const MAX_NAMED_DATES = 6;

function listMonths({ dates, closedDates }) {
  const months = new Set([...dates, ...closedDates].map((date) => date.slice(0, 7)));
  return [...months].sort().map((month) => ({ id: month }));
}

/** Shows `preview`, the server's dry run of the schedule, and saves the schedule once confirmed. */
export default function ScheduleReviewSheet({ saving, preview, onClose }) {
  const { dates, weekdays, conflicts } = preview;
  const conflictsByMessage = groupBy(conflicts, (conflict) => conflict.message);
  const dateLists = [
    ...[...conflictsByMessage].map(([reason, group]) => ({
      title: `Conflict on ${formatCount(group.length, 'date')}`,
      reason,
      tone: 'danger',
      dates: group.map((conflict) => conflict.date),
    })),
    { title: 'Trips to be removed', tone: 'accent', dates: preview.removedDates },
    { title: 'Edited separately, so not changed', tone: 'info', dates: preview.unchangedDates },
    { title: 'Closed, so no trip', tone: 'neutral', dates: preview.closedDates },
  ];

  return (
    <ModalSheet
      isTall
      title={formatCount(dates.length, 'trip')}
      subtitle={joinDetails([
        formatWeekdays(weekdays),
        dates.length > 0 && formatDateRange(dates[0], dates.at(-1)),
        conflicts.length > 0 && formatCount(conflicts.length, 'conflict'),
      ])}
      footer={<ScheduleReviewActions saving={saving} preview={preview} />}
      onClose={onClose}
    >
      <PaddedList
        items={listMonths(preview)}
        header={
          <Column gap="smallGap">
            {dateLists.map((dateList) => (
              <DateListBanner
                key={dateList.reason ?? dateList.title}
                maxCount={MAX_NAMED_DATES}
                {...dateList}
              />
            ))}
          </Column>
        }
        renderRow={({ id }) => <MonthPreview month={id} preview={preview} />}
      />
    </ModalSheet>
  );
}
