export const NotificationSettingsScreen = () => null;
