import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabBar } from '../components/navigation/TabBar.js';
import { TabScene } from '../components/navigation/TabScene.js';
import { TimeZoneReloader } from '../components/navigation/TimeZoneReloader.js';
import { ReminderScheduler } from '../components/reminders/ReminderScheduler.js';
import { TreatDayScheduler } from '../components/treatDay/TreatDayScheduler.js';
import { useTranslation } from '../hooks/useTranslation.js';
import { AheadScreen } from '../screens/AheadScreen.js';
import { DiaryScreen } from '../screens/DiaryScreen.js';
import { HomeScreen } from '../screens/HomeScreen.js';
import { ProgressScreen } from '../screens/ProgressScreen.js';
import { useModulePreload } from './useModulePreload.js';

const Tab = createBottomTabNavigator();

const TABS = [
  { name: 'Home', titleKey: 'navigation.home', icon: 'home', getScreen: () => HomeScreen },
  { name: 'Ahead', titleKey: 'navigation.ahead', icon: 'calendar', getScreen: () => AheadScreen },
  { name: 'Diary', titleKey: 'navigation.diary', icon: 'reader', getScreen: () => DiaryScreen },
  {
    name: 'Progress',
    titleKey: 'navigation.progress',
    icon: 'stats-chart',
    getScreen: () => ProgressScreen,
  },
];

export function TabNavigator() {
  const { t } = useTranslation();
  useModulePreload();
  return (
    <>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <TabScene>{children}</TabScene>}
        tabBar={(props) => <TabBar {...props} />}
      >
        {TABS.map(({ name, titleKey, icon, getScreen }) => (
          <Tab.Screen
            key={name}
            name={name}
            getComponent={getScreen}
            options={{ title: t(titleKey), icon }}
          />
        ))}
      </Tab.Navigator>
      <TimeZoneReloader />
      <ReminderScheduler />
      <TreatDayScheduler />
    </>
  );
}
