import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useRequestSignInCode, useSignIn } from '@/data/account';
import { getErrorMessage } from '@/data/errorMessages';
import { fontFamilies } from '@/theme/typography';

const CODE_LENGTH = 6;
const NON_DIGITS = /\D/g;

interface CodeFormProps {
  email: string;
  initialCode: string;
  onChangeEmail: () => void;
}

/** The field has no maxLength, which would cut a pasted "123 456" before its space is removed. */
function extractCode(text: string): string {
  return text.replace(NON_DIGITS, '').slice(0, CODE_LENGTH);
}

export function CodeForm({ email, initialCode, onChangeEmail }: CodeFormProps): ReactElement {
  const { mutate: signIn, reset: resetSignIn, error: signInError, isPending: isSigningIn } = useSignIn();
  const resendCode = useRequestSignInCode();
  const [code, setCode] = useState(extractCode(initialCode));

  const isComplete = code.length === CODE_LENGTH;
  const error = signInError ?? resendCode.error;
  const sentMessage = `We sent a ${resendCode.isSuccess ? 'new' : 'six-digit'} code to ${email}.`;
  useAnnouncement(sentMessage);

  // A complete code is sent at once, whether it was typed, autofilled or taken from the link.
  useEffect(() => {
    if (isComplete) {
      signIn({ email, code });
    } else {
      resetSignIn();
    }
  }, [isComplete, email, code, signIn, resetSignIn]);

  function sendNewCode(): void {
    setCode('');
    resendCode.mutate(email);
  }

  return (
    <>
      <Text role="heading" variant="heading">
        Check your e-mail
      </Text>
      <Text color="textSecondary">{sentMessage}</Text>
      <TextField
        label="Six-digit code"
        labelHidden
        placeholder="••••••"
        value={code}
        errorMessage={error ? getErrorMessage(error) : undefined}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus={!isComplete}
        onChangeText={(text) => setCode(extractCode(text))}
        style={styles.codeInput}
      />
      <Button
        label="Sign in"
        disabled={!isComplete}
        loading={isSigningIn}
        onPress={() => signIn({ email, code })}
      />
      <Row wrap spaceBetween>
        <Button pill variant="text" label="Change address" onPress={onChangeEmail} />
        <Button
          pill
          variant="text"
          label="Send a new code"
          disabled={resendCode.isPending}
          onPress={sendNewCode}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  codeInput: { fontFamily: fontFamilies.bold, fontSize: 26, letterSpacing: 10, textAlign: 'center' },
});
