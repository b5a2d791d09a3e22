import { buildDocument } from '@test/builders';
import { createTestApp } from '@test/createTestApp';
import { renderDataHook } from '@test/renderDataHook';
import { advanceTime } from '@test/renderScreen';

import { useDocument } from '../documents';

it.each([
  ['extracting', 3],
  ['failed', 1],
] as const)('requests a document in status %s %i times in 2 seconds', async (status, expectedCount) => {
  const app = createTestApp();
  app.api.setResponse('GET /documents/{id}', buildDocument({ status }));
  await renderDataHook(() => useDocument('document-1'), app);

  await advanceTime(2_000);

  expect(app.api.getRequests('GET /documents/{id}')).toHaveLength(expectedCount);
});

it('stops polling a document that was deleted', async () => {
  const app = createTestApp();
  app.api.setError('GET /documents/{id}', 404, 'notFound');
  await renderDataHook(() => useDocument('document-1'), app);

  await advanceTime(2_000);

  expect(app.api.getRequests('GET /documents/{id}')).toHaveLength(1);
});
