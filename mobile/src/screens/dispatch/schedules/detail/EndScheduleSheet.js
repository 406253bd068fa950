import {
  formatCount,
  formatDate,
  formatDateRange,
  formatDateWithYear,
  getEarlyEndRange,
} from '@ridebell/domain';
import { useState } from 'react';
import PillButton from '../../../../components/controls/PillButton';
import ErrorBanner from '../../../../components/feedback/ErrorBanner';
import DateField from '../../../../components/forms/DateField';
import ScrollContent from '../../../../components/layout/ScrollContent';
import ModalSheet from '../../../../components/sheets/ModalSheet';
import { useConfirmation } from '../../../../context/ConfirmationProvider';
import { useToast } from '../../../../context/ToastProvider';
import { useSetScheduleEndDate } from '../../../../hooks/useSchedules';

function createRemovalConfirmation(removedDates) {
  const tripsText = formatCount(removedDates.length, 'trip');
  return {
    title: `Remove ${tripsText}?`,
    message: `${formatDateRange(removedDates[0], removedDates.at(-1))}. Drivers, guardians and riders get an alert.`,
    confirmLabel: `Remove ${tripsText}`,
    isDestructive: true,
  };
}

export default function EndScheduleSheet({ schedule, today, onClose }) {
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const [range] = useState(() => getEarlyEndRange(schedule, today));
  const [endDate, setEndDate] = useState(range.minDate);
  const review = useSetScheduleEndDate(schedule.id, { dryRun: true });
  const ending = useSetScheduleEndDate(schedule.id);

  function finishEnding(result) {
    onClose();
    showToast(`The schedule now ends on ${formatDate(result.endDate)}`);
  }

  async function confirmEnding({ removedDates }, input) {
    const isConfirmed =
      removedDates.length === 0 ||
      (await requestConfirmation(createRemovalConfirmation(removedDates)));
    if (isConfirmed) ending.mutate(input, { onSuccess: finishEnding });
  }

  function reviewEnding() {
    ending.reset();
    review.mutate({ version: schedule.version, endDate }, { onSuccess: confirmEnding });
  }

  const footer = (
    <>
      <ErrorBanner error={ending.error ?? review.error} onRetry={reviewEnding} />
      <PillButton
        label="End schedule"
        variant="danger"
        isBusy={review.isPending || ending.isPending}
        onPress={reviewEnding}
      />
    </>
  );
  return (
    <ModalSheet
      title="End early"
      subtitle={`It currently ends on ${formatDateWithYear(schedule.endDate)}.`}
      footer={footer}
      onClose={onClose}
    >
      <ScrollContent>
        <DateField
          label="New last day"
          hint="That day's trip still runs. Later trips are removed."
          value={endDate}
          {...range}
          onChange={setEndDate}
        />
      </ScrollContent>
    </ModalSheet>
  );
}
