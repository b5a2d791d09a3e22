import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useDeleteAccount, useSignOut } from '@/data/account';
import { getErrorMessage } from '@/data/errorMessages';
import type { Account } from '@/data/types';
import { useDependencies } from '@/dependencies/DependenciesContext';
import { useIsOffline } from '@/hooks/useIsOffline';

import { createDeletionConfirmation, createSignOutConfirmation } from './confirmations';

export function SessionActions({ account }: { account: Account | undefined }): ReactElement {
  const { dialogs } = useDependencies();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();
  const isOffline = useIsOffline();
  const unsentWriteCount = 0;

  async function confirmSignOut(): Promise<void> {
    if (await dialogs.confirm(createSignOutConfirmation(unsentWriteCount))) {
      signOut.mutate();
    }
  }

  async function confirmDeletion(): Promise<void> {
    if (await dialogs.confirm(createDeletionConfirmation(account?.entitlement))) {
      deleteAccount.mutate(undefined, {
        onError: (error) =>
          dialogs.showMessage({ title: 'We couldn’t delete your account', message: getErrorMessage(error) }),
      });
    }
  }

  return (
    <Card list>
      <ListRow
        icon="logout"
        title="Sign out"
        subtitle={account?.user.email}
        loading={signOut.isPending}
        onPress={confirmSignOut}
      />
      <ListRow
        destructive
        icon="trash-can-outline"
        title="Delete account"
        disabled={isOffline}
        loading={deleteAccount.isPending}
        onPress={confirmDeletion}
      />
    </Card>
  );
}
