import SchedulesScreen from './SchedulesScreen';

export const SCHEDULE_ROUTES = { Schedules: SchedulesScreen };
