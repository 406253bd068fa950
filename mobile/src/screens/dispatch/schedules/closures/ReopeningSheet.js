import { formatDate, formatDateRange } from '@ridebell/domain';
import { useState } from 'react';
import OptionRow from '../../../../components/controls/OptionRow';
import PillButton from '../../../../components/controls/PillButton';
import AppText from '../../../../components/display/AppText';
import ErrorBanner from '../../../../components/feedback/ErrorBanner';
import Column from '../../../../components/layout/Column';
import ScrollContent from '../../../../components/layout/ScrollContent';
import ModalSheet from '../../../../components/sheets/ModalSheet';
import { useToast } from '../../../../context/ToastProvider';
import { useDeleteClosures } from '../../../../hooks/useClosures';
import { joinDetails } from '../../../../utils/text';
import RestoredTripsSheet from './RestoredTripsSheet';

/** Lists the whole period, then each of its dates, as `{ label, id, startDate, endDate }`. */
function listOptions({ id, startDate, endDate, closures }) {
  const dateOptions = closures.map((closure) => ({
    label: formatDate(closure.date),
    id: closure.id,
    startDate: closure.date,
    endDate: closure.date,
  }));
  if (closures.length === 1) return dateOptions;
  return [{ label: `All ${closures.length} days`, id, startDate, endDate }, ...dateOptions];
}

/** Reopens a closure period or one of its dates, then shows the restored trips. */
export default function ReopeningSheet({ period, onClose }) {
  const showToast = useToast();
  const deletion = useDeleteClosures();
  const options = listOptions(period);
  const [selectedOption, setSelectedOption] = useState(options[0]);
  const datesText = formatDateRange(selectedOption.startDate, selectedOption.endDate);

  function finishReopening({ items }) {
    if (items.length > 0) return;
    onClose();
    showToast(`Reopened ${datesText}`);
  }

  const reopenDates = () => deletion.mutate(selectedOption, { onSuccess: finishReopening });

  if (deletion.data?.items.length > 0) {
    return (
      <RestoredTripsSheet manifests={deletion.data.items} datesText={datesText} onClose={onClose} />
    );
  }
  const footer = (
    <>
      <ErrorBanner error={deletion.error} onRetry={reopenDates} />
      <PillButton
        label="Reopen and restore trips"
        isBusy={deletion.isPending}
        onPress={reopenDates}
      />
    </>
  );
  return (
    <ModalSheet
      title="Reopen"
      subtitle={joinDetails([period.note, datesText])}
      footer={footer}
      onClose={onClose}
    >
      <ScrollContent>
        <AppText tone="neutral">
          Cancelled and skipped trips are scheduled again, and their drivers, guardians and riders
          get an alert. A trip that now has a conflict becomes a draft.
        </AppText>
        {options.length > 1 && (
          <Column gap="none">
            {options.map((option) => (
              <OptionRow
                key={option.label}
                title={option.label}
                isSelected={option.label === selectedOption.label}
                disabled={deletion.isPending}
                onPress={() => setSelectedOption(option)}
              />
            ))}
          </Column>
        )}
      </ScrollContent>
    </ModalSheet>
  );
}
