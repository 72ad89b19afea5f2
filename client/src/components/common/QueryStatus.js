import { useIsOnline } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from './Button.js';
import { EmptyState } from './EmptyState.js';
import { LoadingState } from './LoadingState.js';
import { Notice } from './Notice.js';

/**
 * The loading, offline or error state of a react-query `query`, or nothing. While the query has
 * earlier data, it is a notice to show above that data.
 */
export function QueryStatus({ query: { data, error, isFetching, refetch } }) {
  const { t, describeError } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline) {
    const icon = 'cloud-offline-outline';
    return data ? (
      <Notice accent="blue" icon={icon} message={t('links.offline.notice')} />
    ) : (
      <EmptyState
        accent="blue"
        icon={icon}
        title={t('links.offline.title')}
        message={t('links.offline.message')}
      />
    );
  }
  if (!error) return data ? null : <LoadingState />;

  const retryButton = (
    <Button
      variant="secondary"
      isCompact
      label={t('common.retry')}
      isLoading={isFetching}
      onPress={refetch}
    />
  );
  return data ? (
    <Notice message={describeError(error)}>{retryButton}</Notice>
  ) : (
    <EmptyState
      accent="orange"
      icon="alert-circle-outline"
      title={t('links.loadFailed')}
      message={describeError(error)}
    >
      {retryButton}
    </EmptyState>
  );
}
