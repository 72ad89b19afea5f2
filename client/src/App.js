import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { AppProviders } from './AppProviders.js';
import { RootNavigator } from './navigation/RootNavigator.js';
import { ErrorScreen } from './screens/ErrorScreen.js';
import { SessionProvider } from './SessionProvider.js';
import { createRuntime } from './store/runtime.js';

/** The whole app. The entry point builds `services`; see `createDeviceServices`. */
export function App({ services }) {
  const [runtime] = useState(() => createRuntime(services));
  return (
    <AppProviders runtime={runtime}>
      <ErrorBoundary FallbackComponent={ErrorScreen}>
        <SessionProvider>
          <RootNavigator />
        </SessionProvider>
      </ErrorBoundary>
    </AppProviders>
  );
}
