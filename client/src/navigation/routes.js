import { AccountSetupScreen } from '../screens/AccountSetupScreen.js';
import { FirstPullScreen } from '../screens/FirstPullScreen.js';
import { MealDetailScreen } from '../screens/MealDetailScreen.js';
import { MealDraftScreen } from '../screens/MealDraftScreen.js';
import { OnboardingScreen } from '../screens/OnboardingScreen.js';
import { SignInScreen } from '../screens/SignInScreen.js';
import { AI_ROUTES } from './aiRoutes.js';
import { DIETER_LINK_ROUTES, PRO_ROUTES } from './linkRoutes.js';
import { PHOTO_ROUTES } from './photoRoutes.js';
import { PLANNING_ROUTES } from './planningRoutes.js';
import { PROGRESS_ROUTES } from './progressRoutes.js';
import {
  COMMON_SETTINGS_ROUTES,
  DIETER_SETTINGS_ROUTES,
  SIGNED_OUT_ROUTES,
} from './settingsRoutes.js';
import { TabNavigator } from './TabNavigator.js';

/**
 * The stack screens of each result of `useAppPhase`; the first one is the initial screen. Each is
 * a getter, so that its module runs only when the screen first opens.
 */
export const ROUTES_BY_PHASE = {
  signIn: { SignIn: () => SignInScreen, ...SIGNED_OUT_ROUTES },
  accountSetup: { AccountSetup: () => AccountSetupScreen },
  firstPull: { FirstPull: () => FirstPullScreen },
  onboarding: { Onboarding: () => OnboardingScreen },
  pro: { ...PRO_ROUTES, ...COMMON_SETTINGS_ROUTES },
  dieter: {
    Tabs: () => TabNavigator,
    MealDetail: () => MealDetailScreen,
    MealDraft: () => MealDraftScreen,
    ...PLANNING_ROUTES,
    ...PHOTO_ROUTES,
    ...PROGRESS_ROUTES,
    ...AI_ROUTES,
    ...DIETER_LINK_ROUTES,
    ...DIETER_SETTINGS_ROUTES,
    ...COMMON_SETTINGS_ROUTES,
  },
};
