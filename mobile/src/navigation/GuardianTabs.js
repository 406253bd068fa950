import AlertsScreen from '../screens/alerts/AlertsScreen';
import GuardianHomeScreen from '../screens/guardian/GuardianHomeScreen';
import GuardianMapScreen from '../screens/guardian/GuardianMapScreen';
import RoleTabs from './RoleTabs';

const TABS = [
  { name: 'Home', icon: 'home', component: GuardianHomeScreen },
  { name: 'Map', icon: 'map', component: GuardianMapScreen },
  { name: 'Alerts', icon: 'notifications', component: AlertsScreen },
];

export default function GuardianTabs() {
  return <RoleTabs tabs={TABS} />;
}
