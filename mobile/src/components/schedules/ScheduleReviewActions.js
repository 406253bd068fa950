import PillButton from '../controls/PillButton';

export default function ScheduleReviewActions({ saving, preview }) {
  const { isPending, pendingInput, saveSchedule } = saving;
  const conflictDates = preview.conflicts.map((conflict) => conflict.date);
  if (conflictDates.length === 0) {
    return <PillButton label="Save schedule" isBusy={isPending} onPress={() => saveSchedule({})} />;
  }

  const isSingleDate = conflictDates.length === 1;
  const isSavingDrafts = pendingInput?.conflictPolicy === 'draft';
  return (
    <>
      {conflictDates.length < preview.dates.length && (
        <PillButton
          label={isSingleDate ? 'Exclude this date and save' : 'Exclude these dates and save'}
          isBusy={isPending && !isSavingDrafts}
          disabled={isPending}
          onPress={() =>
            saveSchedule({ excludedDates: [...preview.excludedDates, ...conflictDates] })
          }
        />
      )}
      <PillButton
        label={isSingleDate ? 'Save it as a draft' : 'Save them as drafts'}
        variant="secondary"
        isBusy={isSavingDrafts}
        disabled={isPending}
        onPress={() => saveSchedule({ conflictPolicy: 'draft' })}
      />
    </>
  );
}
