import { useIsOnline, useOverlay } from '../../hooks/useRuntime.js';
import { useUser } from '../../hooks/useSession.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { IconBadge } from '../common/IconBadge.js';
import { DeletionSheet } from './DeletionSheet.js';

/** Describes the account's deletion and opens its confirmation. */
export function DeletionCard() {
  const { t } = useTranslation();
  const { openSheet } = useOverlay();
  const description = t(`account.delete.description.${useUser().role}`);
  return (
    <Card title={t('account.delete.title')} trailing={<IconBadge icon="trash" accent="orange" />}>
      <AppText color="textSecondary">{description}</AppText>
      <Button
        variant="caution"
        label={t('account.delete.action')}
        isDisabled={!useIsOnline()}
        onPress={() => openSheet(DeletionSheet, { description })}
      />
    </Card>
  );
}
