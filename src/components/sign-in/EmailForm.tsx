import { useState, type ReactElement } from 'react';
import { z } from 'zod';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useRequestSignInCode } from '@/data/account';
import { getErrorCodeMessage, getErrorMessage } from '@/data/errorMessages';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useSessionState } from '@/hooks/useSessionState';

const emailSchema = z.string().trim().toLowerCase().pipe(z.email());

interface EmailFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps): ReactElement {
  const session = useSessionState();
  const isOffline = useIsOffline();
  const requestCode = useRequestSignInCode();
  const [text, setText] = useState(initialEmail);
  const [errorMessage, setErrorMessage] = useState<string>();

  function changeText(nextText: string): void {
    setText(nextText);
    setErrorMessage(undefined);
  }

  function sendCode(): void {
    const email = emailSchema.safeParse(text).data;
    if (email === undefined) {
      setErrorMessage('Enter an e-mail address, like sam@example.com.');
      return;
    }
    setErrorMessage(undefined);
    requestCode.mutate(email, {
      onSuccess: () => onCodeSent(email),
      onError: (error) => setErrorMessage(getErrorMessage(error)),
    });
  }

  return (
    <>
      {session.status === 'expired' && (
        <Banner tone="primary" message={getErrorCodeMessage('unauthorized')} />
      )}
      <TextField
        label="E-mail address"
        placeholder="you@example.com"
        value={text}
        hint={isOffline ? 'You’re offline. Signing in needs a connection.' : undefined}
        errorMessage={errorMessage}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={changeText}
        onSubmitEditing={requestCode.isPending ? undefined : sendCode}
      />
      <Button label="Send me a code" loading={requestCode.isPending} onPress={sendCode} />
      <Text variant="caption" color="textSecondary" centered>
        Rehear is independent of every exam body.
      </Text>
    </>
  );
}
