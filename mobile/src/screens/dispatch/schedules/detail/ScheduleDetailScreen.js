import QueryStatus, { getVisibleData } from '../../../../components/feedback/QueryStatus';
import Screen from '../../../../components/layout/Screen';
import ScrollContent from '../../../../components/layout/ScrollContent';
import { useSchedule } from '../../../../hooks/useSchedules';
import ScheduleDetail from './ScheduleDetail';

export default function ScheduleDetailScreen({ route }) {
  const query = useSchedule(route.params.scheduleId);
  if (getVisibleData(query)) return <ScheduleDetail query={query} />;
  return (
    <Screen title="Schedule">
      <ScrollContent>
        <QueryStatus query={query} />
      </ScrollContent>
    </Screen>
  );
}
