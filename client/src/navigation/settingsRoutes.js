import { AboutScreen } from '../screens/AboutScreen.js';
import { PrivacyScreen } from '../screens/PrivacyScreen.js';
import { RemindersScreen } from '../screens/RemindersScreen.js';
import { SettingsScreen } from '../screens/SettingsScreen.js';

export const SIGNED_OUT_ROUTES = { Privacy: () => PrivacyScreen };

export const COMMON_SETTINGS_ROUTES = {
  Settings: () => SettingsScreen,
  About: () => AboutScreen,
  ...SIGNED_OUT_ROUTES,
};

export const DIETER_SETTINGS_ROUTES = { Reminders: () => RemindersScreen };
