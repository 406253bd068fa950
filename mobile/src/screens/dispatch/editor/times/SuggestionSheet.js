import {
  formatDuration,
  getFirstStopDate,
  getMinutesBetween,
  isRepeatingPlan,
} from '@ridebell/domain';
import PillButton from '../../../../components/controls/PillButton';
import UnderlineTabs from '../../../../components/controls/UnderlineTabs';
import TimeZoneNotice from '../../../../components/display/TimeZoneNotice';
import Column from '../../../../components/layout/Column';
import Section from '../../../../components/layout/Section';
import PaddedList from '../../../../components/lists/PaddedList';
import ModalSheet from '../../../../components/sheets/ModalSheet';
import StopRow from '../../../../components/stops/StopRow';
import { listStopRows } from '../../../../components/stops/stopRows';
import SuggestionSettings from './SuggestionSettings';
import { useSuggestion } from './useSuggestion';

const ANCHOR_OPTIONS = [
  { value: 'arrive_by', label: 'Arrive by' },
  { value: 'leave_at', label: 'Leave at' },
];

export default function SuggestionSheet({ editor, onClose }) {
  const { plan, organization, changePlan } = editor;
  const suggestion = useSuggestion(editor);
  const { stops } = suggestion;
  const rows = listStopRows({ stops });
  const firstStopDate = getFirstStopDate(stops, organization.timeZone);
  const durationMinutes = getMinutesBetween(stops[0].scheduledAt, stops.at(-1).scheduledAt);

  function acceptSuggestion() {
    changePlan({ stops });
    onClose();
  }

  return (
    <ModalSheet
      isTall
      title="Order and times"
      subtitle="An estimate that you can edit afterwards"
      footer={<PillButton label="Use these times" onPress={acceptSuggestion} />}
      onClose={onClose}
    >
      <UnderlineTabs
        options={ANCHOR_OPTIONS}
        value={suggestion.anchor}
        onChange={(anchor) => suggestion.changeSettings({ anchor })}
      />
      <PaddedList
        items={rows}
        header={
          <Column>
            <SuggestionSettings suggestion={suggestion} timeFormat={organization.timeFormat} />
            <TimeZoneNotice timeZone={organization.timeZone} />
            <Section title={`Suggested · ${formatDuration(durationMinutes)}`} />
          </Column>
        }
        renderRow={(row) => (
          <StopRow
            row={row}
            organization={organization}
            firstStopDate={firstStopDate}
            isRepeating={isRepeatingPlan(plan)}
            isLast={row === rows.at(-1)}
          />
        )}
      />
    </ModalSheet>
  );
}
