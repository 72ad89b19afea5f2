import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { OverlayHost } from '../components/overlay/OverlayHost.js';
import { useAppPhase } from '../hooks/useAppPhase.js';
import { useOverlay } from '../hooks/useRuntime.js';
import { useTheme } from '../hooks/useTheme.js';
import { ROUTES_BY_PHASE } from './routes.js';

const Stack = createNativeStackNavigator();
// Each screen draws its own top bar.
const SCREEN_OPTIONS = { headerShown: false };
const REDUCED_MOTION_SCREEN_OPTIONS = { ...SCREEN_OPTIONS, animation: 'none' };
const DOCUMENT_TITLE_OPTIONS = { enabled: false };

export function RootNavigator() {
  const phase = useAppPhase();
  const { colors, isDark } = useTheme();
  const { hideSuccessToast } = useOverlay();
  const screenOptions = useReducedMotion() ? REDUCED_MOTION_SCREEN_OPTIONS : SCREEN_OPTIONS;
  const stackIndexRef = useRef(0);
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );

  function handleStateChange({ index = 0 } = {}) {
    if (index > stackIndexRef.current) hideSuccessToast();
    stackIndexRef.current = index;
  }

  return (
    <NavigationContainer
      key={phase}
      theme={navigationTheme}
      documentTitle={DOCUMENT_TITLE_OPTIONS}
      onStateChange={handleStateChange}
    >
      <OverlayHost>
        <Stack.Navigator screenOptions={screenOptions}>
          {Object.entries(ROUTES_BY_PHASE[phase]).map(([name, getComponent]) => (
            <Stack.Screen key={name} name={name} getComponent={getComponent} />
          ))}
        </Stack.Navigator>
      </OverlayHost>
    </NavigationContainer>
  );
}
