import AlertsScreen from '../screens/alerts/AlertsScreen';
import BoardScreen from '../screens/dispatch/board/BoardScreen';
import ManifestsScreen from '../screens/dispatch/manifests/ManifestsScreen';
import SettingsScreen from '../screens/dispatch/settings/SettingsScreen';
import RecordsScreen from '../screens/records/RecordsScreen';
import RoleTabs from './RoleTabs';

const TABS = [
  { name: 'Board', icon: 'map', component: BoardScreen },
  { name: 'Manifests', icon: 'calendar', component: ManifestsScreen },
  { name: 'Records', icon: 'folder', component: RecordsScreen },
  { name: 'Alerts', icon: 'notifications', component: AlertsScreen },
  { name: 'Settings', icon: 'settings', component: SettingsScreen },
];

export default function DispatchTabs() {
  return <RoleTabs tabs={TABS} />;
}
