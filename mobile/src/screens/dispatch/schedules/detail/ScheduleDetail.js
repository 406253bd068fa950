import { getExtensionRange, getScheduleState, summarizeSchedule } from '@ridebell/domain';
import { useState } from 'react';
import IconButton from '../../../../components/controls/IconButton';
import PillButton from '../../../../components/controls/PillButton';
import UnderlineTabs from '../../../../components/controls/UnderlineTabs';
import Column from '../../../../components/layout/Column';
import Row from '../../../../components/layout/Row';
import Screen from '../../../../components/layout/Screen';
import { useOrganization } from '../../../../context/SessionProvider';
import { useToday } from '../../../../hooks/useClock';
import { formatScheduleName } from '../scheduleText';
import EditScheduleSheet from './EditScheduleSheet';
import EndScheduleSheet from './EndScheduleSheet';
import ExtendScheduleSheet from './ExtendScheduleSheet';
import ScheduleDateList from './ScheduleDateList';
import ScheduleMenuSheet from './ScheduleMenuSheet';
import ScheduleStopList from './ScheduleStopList';
import ScheduleSummaryCard from './ScheduleSummaryCard';

const TABS = [
  { value: 'dates', label: 'Dates' },
  { value: 'stops', label: 'Stops' },
];

/** The screen of a schedule whose `query` has loaded. */
export default function ScheduleDetail({ query }) {
  const schedule = query.data;
  const organization = useOrganization();
  const today = useToday(organization.timeZone);
  const [tab, setTab] = useState('dates');
  const [openSheet, setOpenSheet] = useState(null);
  const summary = summarizeSchedule(schedule);
  const name = formatScheduleName(summary, organization);
  const state = getScheduleState(schedule, today);
  const needsExtension = state === 'ending' || state === 'ended';
  const sheetProps = { schedule, today, onClose: () => setOpenSheet(null) };

  const header = (
    <Column gap="tinyGap">
      <ScheduleSummaryCard summary={summary} today={today} />
      <UnderlineTabs options={TABS} value={tab} onChange={setTab} />
    </Column>
  );
  const footer = (
    <Row>
      {getExtensionRange(schedule, today) !== null && (
        <PillButton
          label="Extend"
          variant={needsExtension ? 'primary' : 'secondary'}
          fillsRow
          onPress={() => setOpenSheet('extend')}
        />
      )}
      {state !== 'ended' && (
        <PillButton
          label="Edit"
          variant={needsExtension ? 'secondary' : 'primary'}
          fillsRow
          onPress={() => setOpenSheet('edit')}
        />
      )}
    </Row>
  );

  return (
    <Screen
      title={name}
      overline="Schedule"
      actions={
        <IconButton
          icon="ellipsis-horizontal"
          label="More actions"
          onPress={() => setOpenSheet('menu')}
        />
      }
      footer={footer}
    >
      {tab === 'dates' ? (
        <ScheduleDateList schedule={schedule} today={today} header={header} />
      ) : (
        <ScheduleStopList query={query} header={header} />
      )}
      {openSheet === 'menu' && (
        <ScheduleMenuSheet name={name} onEnd={() => setOpenSheet('end')} {...sheetProps} />
      )}
      {openSheet === 'edit' && <EditScheduleSheet {...sheetProps} />}
      {openSheet === 'extend' && <ExtendScheduleSheet {...sheetProps} />}
      {openSheet === 'end' && <EndScheduleSheet {...sheetProps} />}
    </Screen>
  );
}
