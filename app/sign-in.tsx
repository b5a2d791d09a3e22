import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SignInScreen } from '@/components/sign-in/SignInScreen';

export default function SignInRoute(): ReactElement {
  const { email, code } = useLocalSearchParams<{ email?: string; code?: string }>();
  // The key restarts the screen when a link arrives while it is open.
  return <SignInScreen key={code} linkCredentials={email && code ? { email, code } : undefined} />;
}
