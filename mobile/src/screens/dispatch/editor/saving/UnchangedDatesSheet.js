import PillButton from '../../../../components/controls/PillButton';
import ScrollContent from '../../../../components/layout/ScrollContent';
import DateListBanner from '../../../../components/schedules/DateListBanner';
import ModalSheet from '../../../../components/sheets/ModalSheet';

/** After an onward edit, names the dates that kept their own stops. Closing it leaves the editor. */
export default function UnchangedDatesSheet({ saving, schedule }) {
  const showSchedule = () => saving.showSchedule(schedule);
  return (
    <ModalSheet
      title="Schedule saved"
      subtitle="A date whose stops were edited on their own keeps them. Open it to make the same change."
      footer={<PillButton label="Done" onPress={showSchedule} />}
      onClose={showSchedule}
    >
      <ScrollContent>
        <DateListBanner tone="accent" title="Left unchanged" dates={schedule.unchangedDates} />
      </ScrollContent>
    </ModalSheet>
  );
}
