import {
  addDays,
  formatCount,
  formatDateWithYear,
  getExtensionRange,
  getFirstEditableDate,
} from '@ridebell/domain';
import { useState } from 'react';
import PillButton from '../../../../components/controls/PillButton';
import ErrorBanner from '../../../../components/feedback/ErrorBanner';
import ScrollContent from '../../../../components/layout/ScrollContent';
import EndDateField from '../../../../components/schedules/EndDateField';
import ScheduleReviewSheet from '../../../../components/schedules/ScheduleReviewSheet';
import ModalSheet from '../../../../components/sheets/ModalSheet';
import { useToast } from '../../../../context/ToastProvider';
import { useSetScheduleEndDate } from '../../../../hooks/useSchedules';

const DEFAULT_EXTENSION_DAYS = 28;

function getDefaultEndDate({ minDate, maxDate }) {
  const endDate = addDays(minDate, DEFAULT_EXTENSION_DAYS - 1);
  return endDate < maxDate ? endDate : maxDate;
}

function formatResult({ endDate, draftDates }) {
  const message = `Extended to ${formatDateWithYear(endDate)}`;
  return draftDates.length === 0
    ? message
    : `${message}, with ${formatCount(draftDates.length, 'draft')} to finish`;
}

/** Asks for the new end date, then shows the added dates and their conflicts before it saves. */
export default function ExtendScheduleSheet({ schedule, today, onClose }) {
  const showToast = useToast();
  const [range] = useState(() => getExtensionRange(schedule, today));
  const [endDate, setEndDate] = useState(() => getDefaultEndDate(range));
  const review = useSetScheduleEndDate(schedule.id, { dryRun: true });
  const extension = useSetScheduleEndDate(schedule.id);

  function reviewDates() {
    extension.reset();
    review.mutate({ version: schedule.version, endDate });
  }

  function finishExtension(result) {
    onClose();
    showToast(formatResult(result));
  }

  if (review.data) {
    const saving = {
      isPending: extension.isPending,
      pendingInput: extension.isPending ? extension.variables : null,
      saveSchedule: (conflictFields) =>
        extension.mutate(
          { ...review.variables, ...conflictFields },
          { onSuccess: finishExtension, onError: review.reset },
        ),
    };
    return <ScheduleReviewSheet saving={saving} preview={review.data} onClose={review.reset} />;
  }

  const addedPeriod = {
    date: range.minDate,
    storedStartDate: getFirstEditableDate(schedule, today),
    endDate,
  };
  const footer = (
    <>
      <ErrorBanner error={extension.error ?? review.error} onRetry={reviewDates} />
      <PillButton label="Review added dates" isBusy={review.isPending} onPress={reviewDates} />
    </>
  );
  return (
    <ModalSheet
      title="Extend schedule"
      subtitle={`It currently ends on ${formatDateWithYear(schedule.endDate)}.`}
      footer={footer}
      onClose={onClose}
    >
      <ScrollContent>
        <EndDateField plan={addedPeriod} onChange={setEndDate} />
      </ScrollContent>
    </ModalSheet>
  );
}
