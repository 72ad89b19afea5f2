import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';
import { Background } from './components/common/Background.js';
import { useRuntime } from './hooks/useRuntime.js';
import { DiaryContext, SessionContext } from './hooks/useSession.js';

/** Starts the runtime, and replaces the splash screen with `children` once the session is restored. */
export function SessionProvider({ children }) {
  const runtime = useRuntime();
  const { showBoundary } = useErrorBoundary();
  const session = useStore(runtime.session.store);
  useEffect(() => runtime.start(showBoundary), [runtime, showBoundary]);

  const isRestoring = session.status === 'restoring';
  // As a cleanup, this runs after the first screen is committed, and also if that is the error screen.
  useEffect(() => (isRestoring ? SplashScreen.hide : undefined), [isRestoring]);

  if (isRestoring) return <Background />;
  return (
    <SessionContext value={session}>
      <DiaryContext value={session.diary}>{children}</DiaryContext>
    </SessionContext>
  );
}
