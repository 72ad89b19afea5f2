import { BlurCard } from '../components/common/BlurCard.js';
import { Button } from '../components/common/Button.js';
import { EmptyState } from '../components/common/EmptyState.js';
import { Screen } from '../components/common/Screen.js';
import { useTranslation } from '../hooks/useTranslation.js';

/** The fallback of the root error boundary. Retrying reopens the stored diary. */
export function ErrorScreen({ error, resetErrorBoundary }) {
  const { t, describeError } = useTranslation();
  return (
    <Screen isCentered>
      <BlurCard>
        <EmptyState
          icon="refresh"
          accent="orange"
          title={t('errors.crash.title')}
          message={describeError(error, 'errors.crash.message')}
        >
          <Button label={t('common.retry')} onPress={resetErrorBoundary} />
        </EmptyState>
      </BlurCard>
    </Screen>
  );
}
