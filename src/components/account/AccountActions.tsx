import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useDeleteAccount, useSignOut } from '@/data/account';
import { getErrorMessage } from '@/data/errorMessages';
import type { Account } from '@/data/types';
import { useDependencies } from '@/dependencies/DependenciesContext';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useServices } from '@/services/ServicesContext';

import { createDeletionConfirmation, createSignOutConfirmation } from './confirmations';

export function AccountActions({ account }: { account: Account | undefined }): ReactElement {
  const { dialogs } = useDependencies();
  const { studySync } = useServices();
  const syncRecords = useMutation({ mutationFn: () => studySync.syncRecords() });
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();
  const isOffline = useIsOffline();

  async function confirmSignOut(): Promise<void> {
    if (!isOffline && studySync.getUnsentWriteCount() > 0) {
      await syncRecords.mutateAsync();
    }
    if (await dialogs.showConfirmation(createSignOutConfirmation(studySync.getUnsentWriteCount()))) {
      signOut.mutate();
    }
  }

  async function confirmDeletion(): Promise<void> {
    if (await dialogs.showConfirmation(createDeletionConfirmation(account?.entitlement))) {
      deleteAccount.mutate(undefined, {
        onError: (error) =>
          dialogs.showMessage({ title: 'Couldn’t delete your account', message: getErrorMessage(error) }),
      });
    }
  }

  return (
    <Card list>
      <ListRow
        icon="logout"
        title="Sign out"
        subtitle={account?.user.email}
        loading={syncRecords.isPending || signOut.isPending}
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
