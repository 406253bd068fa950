import { useState } from 'react';
import { StyleSheet } from 'react-native';
import IconButton from '../../../components/controls/IconButton';
import TimeZoneNotice from '../../../components/display/TimeZoneNotice';
import EmptyState from '../../../components/feedback/EmptyState';
import SearchField from '../../../components/forms/SearchField';
import Column from '../../../components/layout/Column';
import Screen from '../../../components/layout/Screen';
import QueryList from '../../../components/lists/QueryList';
import { useOrganization } from '../../../context/SessionProvider';
import { useToday } from '../../../hooks/useClock';
import { useScheduleList } from '../../../hooks/useSchedules';
import { spacing } from '../../../styles/tokens';
import ScheduleCard from './ScheduleCard';

export default function SchedulesScreen({ navigation }) {
  const { timeZone } = useOrganization();
  const today = useToday(timeZone);
  const [search, setSearch] = useState('');
  const query = useScheduleList(search);
  const openEditor = () =>
    navigation.navigate('ManifestEditor', { date: today, isRepeating: true });

  const actions = (
    <>
      <IconButton
        icon="snow"
        label="Closure dates"
        onPress={() => navigation.navigate('Closures')}
      />
      <IconButton icon="add" label="New schedule" onPress={openEditor} />
    </>
  );
  const emptyState =
    search === '' ? (
      <EmptyState
        icon="repeat"
        title="No schedules yet"
        message="Plan a trip once, and repeat it every week for up to a year."
        action={{ label: 'Add a schedule', onPress: openEditor }}
      />
    ) : (
      <EmptyState icon="search" tone="neutral" title={`No schedule matches “${search}”`} />
    );

  return (
    <Screen title="Schedules" actions={actions}>
      <Column gap="smallGap" hasScreenPadding style={styles.search}>
        <SearchField label="Schedule, driver or vehicle" onSearch={setSearch} />
        <TimeZoneNotice timeZone={timeZone} />
      </Column>
      <QueryList
        query={query}
        emptyState={query.isPlaceholderData ? null : emptyState}
        renderRow={(schedule) => (
          <ScheduleCard
            schedule={schedule}
            today={today}
            onPress={() => navigation.navigate('ScheduleDetail', { scheduleId: schedule.id })}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingTop: spacing.gap },
});
