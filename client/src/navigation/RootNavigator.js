import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { OverlayHost } from '../components/overlay/OverlayHost.js';
import { useAppPhase } from '../hooks/useAppPhase.js';
import { useTheme } from '../hooks/useTheme.js';
import { ROUTES_BY_PHASE } from './routes.js';

const Stack = createNativeStackNavigator();
// Each screen draws its own top bar.
const SCREEN_OPTIONS = { headerShown: false };
const DOCUMENT_TITLE_OPTIONS = { enabled: false };

export function RootNavigator() {
  const phase = useAppPhase();
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer key={phase} theme={navigationTheme} documentTitle={DOCUMENT_TITLE_OPTIONS}>
      <OverlayHost>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          {Object.entries(ROUTES_BY_PHASE[phase]).map(([name, getComponent]) => (
            <Stack.Screen key={name} name={name} getComponent={getComponent} />
          ))}
        </Stack.Navigator>
      </OverlayHost>
    </NavigationContainer>
  );
}
