import { useStore } from 'zustand';
import { Brand } from '../components/auth/Brand.js';
import { BlurCard } from '../components/common/BlurCard.js';
import { Button } from '../components/common/Button.js';
import { LoadingState } from '../components/common/LoadingState.js';
import { Notice } from '../components/common/Notice.js';
import { Screen } from '../components/common/Screen.js';
import { useIsOnline, useRuntime } from '../hooks/useRuntime.js';
import { useDiary, useReplicaState } from '../hooks/useSession.js';
import { useTranslation } from '../hooks/useTranslation.js';

/** Shown until a new phone has received the account's records. */
export function FirstPullScreen() {
  const { t, describeError } = useTranslation();
  const { session } = useRuntime();
  const { syncScheduler } = useDiary();
  const isOnline = useIsOnline();
  const error = useStore(syncScheduler.store, (state) => (state.isRunning ? null : state.error));
  const count = useReplicaState((state) => state.pulledCount);

  return (
    <Screen isCentered>
      <Brand />
      <BlurCard>
        {isOnline && !error ? (
          <LoadingState
            message={
              count > 0 ? t('sync.firstPull.progress', { count }) : t('sync.firstPull.start')
            }
          />
        ) : (
          <>
            <Notice
              message={
                isOnline ? describeError(error, 'errors.saveFailed') : t('sync.firstPull.offline')
              }
            />
            <Button
              label={t('common.retry')}
              isDisabled={!isOnline}
              onPress={syncScheduler.runNow}
            />
            <Button variant="plain" label={t('auth.signOut')} onPress={session.signOut} />
          </>
        )}
      </BlurCard>
    </Screen>
  );
}
