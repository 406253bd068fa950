import AlertSettingsScreen from './AlertSettingsScreen';

export const ALERT_ROUTES = { AlertSettings: AlertSettingsScreen };
