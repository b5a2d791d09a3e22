import {
  useMutation,
  useQuery,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '@/services/ServicesContext';

import { accountQueryKey } from './account';
import { unwrapResponse } from './apiClient';
import { hasErrorCode } from './errors';
import type { AskMessage, AskResponse, Chat } from './types';

function getChatQueryKey(documentId: string): QueryKey {
  return ['documents', documentId, 'chat'];
}

function appendExchange(
  chat: Chat,
  question: string,
  { remainingQuestionCount, ...answer }: AskResponse,
): Chat {
  // A refetch during the request can already hold the exchange.
  if (chat.messages.some(({ id }) => id === answer.id)) {
    return chat;
  }
  const questionMessage: AskMessage = {
    id: `question-${answer.id}`,
    role: 'user',
    text: question,
    citations: [],
    at: answer.at,
  };
  return { messages: [...chat.messages, questionMessage, answer], remainingQuestionCount };
}

export function useChat(documentId: string): UseQueryResult<Chat> {
  const { api } = useServices();

  return useQuery({
    queryKey: getChatQueryKey(documentId),
    queryFn: () =>
      unwrapResponse(api.GET('/documents/{id}/messages', { params: { path: { id: documentId } } })),
  });
}

export function useAskQuestion(documentId: string): UseMutationResult<AskResponse, Error, string> {
  const { api, queryClient } = useServices();

  function updateChat(update: (chat: Chat) => Chat): void {
    queryClient.setQueryData<Chat>(getChatQueryKey(documentId), (chat) => chat && update(chat));
  }

  return useMutation({
    mutationFn: (question) =>
      unwrapResponse(
        api.POST('/documents/{id}/ask', { params: { path: { id: documentId } }, body: { question } }),
      ),
    onSuccess: (response, question) => updateChat((chat) => appendExchange(chat, question, response)),
    onError: (error) => {
      // The questions were used on another device, or Pro has ended.
      if (hasErrorCode(error, 'askLimitReached')) {
        updateChat((chat) => ({ ...chat, remainingQuestionCount: 0 }));
        void queryClient.invalidateQueries({ queryKey: accountQueryKey });
      }
    },
  });
}
