import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';
import { Background } from './components/common/Background.js';
import { useAppFonts } from './hooks/useAppFonts.js';
import { useRuntime } from './hooks/useRuntime.js';
import { DiaryContext, SessionContext } from './hooks/useSession.js';

/** Restores the session while the fonts load, then replaces the splash screen with `children`. */
export function SessionProvider({ children }) {
  const runtime = useRuntime();
  const { showBoundary } = useErrorBoundary();
  const session = useStore(runtime.session.store);
  useEffect(() => runtime.start(showBoundary), [runtime, showBoundary]);
  const areFontsReady = useAppFonts();

  const isLoading = session.status === 'restoring' || !areFontsReady;
  // As a cleanup, this runs after the first screen is committed, and also if that is the error screen.
  useEffect(() => (isLoading ? SplashScreen.hide : undefined), [isLoading]);

  if (isLoading) return <Background />;
  return (
    <SessionContext value={session}>
      <DiaryContext value={session.diary}>{children}</DiaryContext>
    </SessionContext>
  );
}
