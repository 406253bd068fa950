import AccountScreen from '../screens/account/AccountScreen';
import AlertsScreen from '../screens/alerts/AlertsScreen';
import TodayScreen from '../screens/driver/TodayScreen';
import RoleTabs from './RoleTabs';

const TABS = [
  { name: 'Today', icon: 'today', component: TodayScreen },
  { name: 'Alerts', icon: 'notifications', component: AlertsScreen },
  { name: 'Profile', icon: 'person', component: AccountScreen },
];

export default function DriverTabs() {
  return <RoleTabs tabs={TABS} />;
}
