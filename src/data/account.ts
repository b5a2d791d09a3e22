import {
  useMutation,
  useQuery,
  type QueryClient,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '@/services/ServicesContext';

import { unwrapResponse, type ApiClient } from './apiClient';
import { ledgerQueryKey } from './ledger';
import type { Account, AccountUpdate } from './types';

export interface Credentials {
  email: string;
  code: string;
}

export const accountQueryKey = ['account'];

export function getAccountQueryOptions(api: ApiClient): UseQueryOptions<Account> {
  return { queryKey: accountQueryKey, queryFn: () => unwrapResponse(api.GET('/account')) };
}

export function invalidateCredits(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: accountQueryKey });
  void queryClient.invalidateQueries({ queryKey: ledgerQueryKey });
}

export function useAccount(): UseQueryResult<Account> {
  return useQuery(getAccountQueryOptions(useServices().api));
}

export function useCompleteOnboarding(): UseMutationResult<void, Error, AccountUpdate> {
  const { api, queryClient, session } = useServices();

  return useMutation({
    mutationFn: async (update) => {
      const account = await unwrapResponse(api.PATCH('/account', { body: { ...update, isOnboarded: true } }));
      queryClient.setQueryData(accountQueryKey, account);
      await session.completeOnboarding();
    },
  });
}

export function useRequestSignInCode(): UseMutationResult<void, Error, string> {
  const { api } = useServices();

  return useMutation({
    mutationFn: (email) => unwrapResponse(api.POST('/auth/request', { body: { email } })),
  });
}

export function useSignIn(): UseMutationResult<void, Error, Credentials> {
  const { api, session } = useServices();

  return useMutation({
    mutationFn: async (body) => {
      const { token, user } = await unwrapResponse(api.POST('/auth/verify', { body }));
      await session.signIn(token, { userId: user.id, isOnboarded: user.isOnboarded });
    },
  });
}

/** The device signs out even when the server cannot be reached to revoke the token. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const { api, connectivity, session } = useServices();

  return useMutation({
    mutationFn: async () => {
      if (!connectivity.isOffline()) {
        await unwrapResponse(api.DELETE('/auth/session'));
      }
    },
    onSettled: () => session.signOut(),
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { api, session } = useServices();

  return useMutation({
    mutationFn: () => unwrapResponse(api.DELETE('/account')),
    onSuccess: () => session.signOut(),
  });
}
