import { useState } from 'react';
import { useErrorToast } from '../../hooks/useErrorToast.js';
import { useLinkActions } from '../../hooks/useLinks.js';
import { useIsOnline, useOverlay } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { IssuedCodeSheet } from './IssuedCodeSheet.js';
import { PendingCode } from './PendingCode.js';
import { useConsent } from './useConsent.js';

/** Issues a code for the other role to redeem, and lists the user's `pendingCodes`. */
export function IssueCodeCard({ description, pendingCodes = [] }) {
  const { t } = useTranslation();
  const { openSheet } = useOverlay();
  const { issueCode } = useLinkActions();
  const runWithConsent = useConsent();
  const showError = useErrorToast();
  const isOnline = useIsOnline();
  const [isIssuing, setIsIssuing] = useState(false);

  async function handleIssue() {
    setIsIssuing(true);
    await issueCode().then(
      (pendingCode) => openSheet(IssuedCodeSheet, { pendingCode, description }),
      showError,
    );
    setIsIssuing(false);
  }

  return (
    <Card title={t('links.issue.title')}>
      <AppText variant="caption" color="textSecondary">
        {description}
      </AppText>
      <Button
        variant="secondary"
        icon="add"
        label={t('links.issue.submit')}
        isLoading={isIssuing}
        isDisabled={!isOnline}
        onPress={() => runWithConsent(handleIssue)}
      />
      {pendingCodes.map((pendingCode) => (
        <PendingCode key={pendingCode.id} pendingCode={pendingCode} />
      ))}
    </Card>
  );
}
