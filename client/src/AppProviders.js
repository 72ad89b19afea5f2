import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { THEMES } from './constants/theme.js';
import { RuntimeContext } from './hooks/useRuntime.js';
import { ThemeContext } from './hooks/useTheme.js';
import { TranslatorContext } from './hooks/useTranslation.js';
import { getTranslator } from './i18n/translator.js';

// `SessionProvider` hides the splash screen.
preventAutoHideAsync();

/** Provides the `runtime`, theme, translator, gestures and safe areas. */
export function AppProviders({ runtime, children }) {
  const { language, appearance } = useStore(runtime.preferences.store);
  const systemScheme = useColorScheme();
  const theme = THEMES[appearance === 'system' ? systemScheme : appearance] ?? THEMES.light;

  useEffect(() => {
    // The keyboard and the system's dialogs follow this setting. A browser has no such call.
    Appearance.setColorScheme?.(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);
  useEffect(() => {
    // The native root view is white by default, and shows behind screen transitions.
    setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <RuntimeContext value={runtime}>
      <ThemeContext value={theme}>
        <TranslatorContext value={getTranslator(language)}>
          <GestureHandlerRootView lang={language}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <StatusBar style={theme.isDark ? 'light' : 'dark'} />
              {children}
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </TranslatorContext>
      </ThemeContext>
    </RuntimeContext>
  );
}
