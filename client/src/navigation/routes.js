import { AboutScreen } from '../screens/AboutScreen.js';
import { AccountScreen } from '../screens/AccountScreen.js';
import { AccountSetupScreen } from '../screens/AccountSetupScreen.js';
import { AddClientScreen } from '../screens/AddClientScreen.js';
import { AddPhotosScreen } from '../screens/AddPhotosScreen.js';
import { AiPlanScreen } from '../screens/AiPlanScreen.js';
import { AlbumScreen } from '../screens/AlbumScreen.js';
import { AvoidTermsScreen } from '../screens/AvoidTermsScreen.js';
import { BodyPhotosScreen } from '../screens/BodyPhotosScreen.js';
import { ClientScreen } from '../screens/ClientScreen.js';
import { ClientsScreen } from '../screens/ClientsScreen.js';
import { ExerciseScreen } from '../screens/ExerciseScreen.js';
import { FirstPullScreen } from '../screens/FirstPullScreen.js';
import { FridgeScreen } from '../screens/FridgeScreen.js';
import { GoalScreen } from '../screens/GoalScreen.js';
import { LinksScreen } from '../screens/LinksScreen.js';
import { MealDetailScreen } from '../screens/MealDetailScreen.js';
import { MealDraftScreen } from '../screens/MealDraftScreen.js';
import { MyMenuScreen } from '../screens/MyMenuScreen.js';
import { OnboardingScreen } from '../screens/OnboardingScreen.js';
import { PhotoViewerScreen } from '../screens/PhotoViewerScreen.js';
import { PrivacyScreen } from '../screens/PrivacyScreen.js';
import { RemindersScreen } from '../screens/RemindersScreen.js';
import { SettingsScreen } from '../screens/SettingsScreen.js';
import { ShoppingListScreen } from '../screens/ShoppingListScreen.js';
import { SignInScreen } from '../screens/SignInScreen.js';
import { SubscriptionScreen } from '../screens/SubscriptionScreen.js';
import { TreatDayScreen } from '../screens/TreatDayScreen.js';
import { WeightHistoryScreen } from '../screens/WeightHistoryScreen.js';
import { TabNavigator } from './TabNavigator.js';

const SETTINGS_ROUTES = {
  Settings: () => SettingsScreen,
  Account: () => AccountScreen,
  About: () => AboutScreen,
  Privacy: () => PrivacyScreen,
};

/**
 * The stack screens of each result of `useAppPhase`; the first one is the initial screen. Each is
 * a getter, so that its module runs only when the screen first opens.
 */
export const ROUTES_BY_PHASE = {
  signIn: { SignIn: () => SignInScreen, Privacy: () => PrivacyScreen },
  accountSetup: { AccountSetup: () => AccountSetupScreen },
  firstPull: { FirstPull: () => FirstPullScreen },
  onboarding: { Onboarding: () => OnboardingScreen },
  pro: {
    Clients: () => ClientsScreen,
    Client: () => ClientScreen,
    AddClient: () => AddClientScreen,
    ...SETTINGS_ROUTES,
  },
  dieter: {
    Tabs: () => TabNavigator,
    MealDetail: () => MealDetailScreen,
    MealDraft: () => MealDraftScreen,
    MyMenu: () => MyMenuScreen,
    AvoidTerms: () => AvoidTermsScreen,
    TreatDay: () => TreatDayScreen,
    ShoppingList: () => ShoppingListScreen,
    AddPhotos: () => AddPhotosScreen,
    Album: () => AlbumScreen,
    PhotoViewer: () => PhotoViewerScreen,
    BodyPhotos: () => BodyPhotosScreen,
    Goal: () => GoalScreen,
    Exercise: () => ExerciseScreen,
    WeightHistory: () => WeightHistoryScreen,
    AiPlan: () => AiPlanScreen,
    Fridge: () => FridgeScreen,
    Subscription: () => SubscriptionScreen,
    Links: () => LinksScreen,
    Reminders: () => RemindersScreen,
    ...SETTINGS_ROUTES,
  },
};
