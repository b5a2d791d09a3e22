import { countBy, range } from 'es-toolkit';

/** Sends the requests at the same time, and resolves with the number of responses for each status. */
export async function countConcurrentStatuses(
  requestCount: number,
  sendRequest: (index: number) => Promise<{ status: number }>,
) {
  const responses = await Promise.all(range(requestCount).map(sendRequest));
  return countBy(responses, (response) => response.status);
}
