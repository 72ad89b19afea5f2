import { StyleSheet } from 'react-native';
import { useErrorToast } from '../../hooks/useErrorToast.js';
import { useOverlay, useRuntime } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { DeletionSheet } from '../account/DeletionSheet.js';
import { Button } from '../common/Button.js';
import { Row } from '../common/Row.js';

/** The exits from onboarding, for a user who chose the wrong role or account, or wants none. */
export function AccountActions() {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const { openSheet } = useOverlay();
  const showError = useErrorToast();
  return (
    <Row isWrapping gap="xs" style={styles.actions}>
      <Button
        variant="plain"
        isCompact
        label={t('onboarding.switchRole')}
        onPress={() => session.updateAccount({ role: 'pro' }).catch(showError)}
      />
      <Button variant="plain" isCompact label={t('auth.signOut')} onPress={session.signOut} />
      <Button
        variant="plain"
        isCompact
        label={t('account.delete.title')}
        onPress={() => openSheet(DeletionSheet, { description: t('account.delete.withoutDiary') })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ actions: { justifyContent: 'center' } });
