import { ROLES, sanitizeText } from '@tsugimeshi/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { AppText } from '../components/common/AppText.js';
import { BlurCard } from '../components/common/BlurCard.js';
import { Button } from '../components/common/Button.js';
import { FieldFrame } from '../components/common/FieldFrame.js';
import { FormTextField } from '../components/common/FormTextField.js';
import { OptionList } from '../components/common/OptionList.js';
import { Screen } from '../components/common/Screen.js';
import { useErrorToast } from '../hooks/useErrorToast.js';
import { useRuntime } from '../hooks/useRuntime.js';
import { useUser } from '../hooks/useSession.js';
import { useTranslation } from '../hooks/useTranslation.js';
import { useValidators } from '../hooks/useValidators.js';

const ROLE_ICONS = { dieter: 'restaurant', pro: 'people' };

/** Asks a new user for a display name and a role. */
export function AccountSetupScreen() {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const { validateName } = useValidators();
  const showError = useErrorToast();
  const [role, setRole] = useState(useUser().role);
  const { control, formState, handleSubmit } = useForm({ defaultValues: { displayName: '' } });

  const handleContinue = handleSubmit(({ displayName }) =>
    session.updateAccount({ role, displayName: sanitizeText(displayName) }).catch(showError),
  );

  return (
    <Screen
      isCentered
      footer={
        <Button
          label={t('common.continue')}
          isLoading={formState.isSubmitting}
          onPress={handleContinue}
        />
      }
    >
      <BlurCard>
        <AppText role="heading" variant="title">
          {t('auth.setup.title')}
        </AppText>
        <FormTextField
          control={control}
          name="displayName"
          label={t('auth.setup.name')}
          hint={t('auth.setup.nameHint')}
          autoComplete="name"
          validate={validateName}
        />
        <FieldFrame label={t('auth.setup.role')}>
          <OptionList
            label={t('auth.setup.role')}
            options={ROLES.map((value) => ({
              value,
              icon: ROLE_ICONS[value],
              title: t(`auth.role.${value}`),
              subtitle: t(`auth.roleHint.${value}`),
            }))}
            value={role}
            onChange={setRole}
          />
        </FieldFrame>
        <Button variant="plain" isCompact label={t('auth.signOut')} onPress={session.signOut} />
      </BlurCard>
    </Screen>
  );
}
