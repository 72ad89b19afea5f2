import { useEffect } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';
import { Background } from './components/common/Background.js';
import { useRuntime } from './hooks/useRuntime.js';
import { DiaryContext, SessionContext } from './hooks/useSession.js';

/** Starts the runtime, and renders `children` once the saved session is restored. */
export function SessionProvider({ children }) {
  const runtime = useRuntime();
  const { showBoundary } = useErrorBoundary();
  const session = useStore(runtime.session.store);
  useEffect(() => runtime.start(showBoundary), [runtime, showBoundary]);

  if (session.status === 'restoring') return <Background />;
  return (
    <SessionContext value={session}>
      <DiaryContext value={session.diary}>{children}</DiaryContext>
    </SessionContext>
  );
}
