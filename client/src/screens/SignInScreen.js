import { useState } from 'react';
import { Brand } from '../components/auth/Brand.js';
import { CodeForm } from '../components/auth/CodeForm.js';
import { EmailForm } from '../components/auth/EmailForm.js';
import { SignInLinks } from '../components/auth/SignInLinks.js';
import { BlurCard } from '../components/common/BlurCard.js';
import { Notice } from '../components/common/Notice.js';
import { Screen } from '../components/common/Screen.js';
import { useSession } from '../hooks/useSession.js';
import { useTranslation } from '../hooks/useTranslation.js';

export function SignInScreen() {
  const { t } = useTranslation();
  const { endReason } = useSession();
  const [{ email, isCodeSent }, setStep] = useState({ email: '', isCodeSent: false });

  return (
    <Screen isCentered>
      <Brand />
      <BlurCard>
        {Boolean(endReason) && !isCodeSent && (
          <Notice accent="blue" message={t(`errors.code.${endReason}`)} />
        )}
        {isCodeSent ? (
          <CodeForm email={email} onChangeEmail={() => setStep({ email, isCodeSent: false })} />
        ) : (
          <EmailForm
            initialEmail={email}
            onSent={(sentEmail) => setStep({ email: sentEmail, isCodeSent: true })}
          />
        )}
      </BlurCard>
      <SignInLinks />
    </Screen>
  );
}
