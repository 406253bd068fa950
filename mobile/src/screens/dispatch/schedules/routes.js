import ClosuresScreen from './closures/ClosuresScreen';
import ScheduleDetailScreen from './detail/ScheduleDetailScreen';
import SchedulesScreen from './SchedulesScreen';
import SubstitutionScreen from './substitution/SubstitutionScreen';

export const SCHEDULE_ROUTES = {
  Schedules: SchedulesScreen,
  ScheduleDetail: ScheduleDetailScreen,
  Closures: ClosuresScreen,
  Substitution: SubstitutionScreen,
};
