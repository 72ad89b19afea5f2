import { AvoidTermForm } from '../components/avoidTerms/AvoidTermForm.js';
import { AvoidTermRow } from '../components/avoidTerms/AvoidTermRow.js';
import { Card } from '../components/common/Card.js';
import { DoubleTapGuard } from '../components/common/DoubleTapGuard.js';
import { EmptyState } from '../components/common/EmptyState.js';
import { Notice } from '../components/common/Notice.js';
import { Screen } from '../components/common/Screen.js';
import { useAvoidTerms } from '../hooks/useAvoidTerms.js';
import { useTranslation } from '../hooks/useTranslation.js';

/** Foods to avoid: the terms whose dishes are never suggested. */
export function AvoidTermsScreen() {
  const { t } = useTranslation();
  const { avoidTerms, hasTerm, addTerms, removeTerm } = useAvoidTerms();
  return (
    <Screen title={t('avoidTerms.title')}>
      <Card>
        <AvoidTermForm hasTerm={hasTerm} onAdd={addTerms} />
      </Card>
      <Notice message={t('avoidTerms.allergyNotice')} />
      <Card>
        {avoidTerms.map((term) => (
          <AvoidTermRow key={term.id} term={term} onRemove={removeTerm} />
        ))}
        {avoidTerms.length === 0 && (
          <EmptyState
            icon="eye-off"
            title={t('avoidTerms.emptyTitle')}
            message={t('avoidTerms.emptyMessage')}
          />
        )}
        <DoubleTapGuard contentKey={avoidTerms.length} />
      </Card>
    </Screen>
  );
}
