import { useState, type ReactElement } from 'react';

import type { Credentials } from '@/data/account';

import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import { SignInLayout } from './SignInLayout';

interface SignInScreenProps {
  /** From the link in the sign-in e-mail. */
  linkCredentials?: Credentials;
}

export function SignInScreen({ linkCredentials }: SignInScreenProps): ReactElement {
  const [step, setStep] = useState<'email' | 'code'>(linkCredentials ? 'code' : 'email');
  const [{ email, code }, setCredentials] = useState(linkCredentials ?? { email: '', code: '' });

  function handleCodeSent(recipient: string): void {
    setCredentials({ email: recipient, code: '' });
    setStep('code');
  }

  return (
    <SignInLayout>
      {step === 'email' ? (
        <EmailForm initialEmail={email} onCodeSent={handleCodeSent} />
      ) : (
        <CodeForm email={email} initialCode={code} onChangeEmail={() => setStep('email')} />
      )}
    </SignInLayout>
  );
}
