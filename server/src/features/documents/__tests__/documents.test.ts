import { describe, expect, vi } from 'vitest';
import { countConcurrentStatuses } from '../../../../test/support/concurrency.ts';
import { it } from '../../../../test/support/fixtures.ts';
import { SAMPLE_BLOCKS, SAMPLE_TEXT } from '../../../../dev/stubs/sampleLesson.ts';
import { MaterialError } from '../../../extraction/MaterialError.ts';

const PASTE = { kind: 'paste', text: SAMPLE_TEXT };
const PDF_DATA = Buffer.from('%PDF-1.7');

function mockExtractor(server, overrides = {}) {
  const extracted = { title: null, pageCount: 3, blocks: SAMPLE_BLOCKS, skippedPages: [], isEnglish: true };
  return vi
    .spyOn(server.context.documentExtractor, 'extractDocument')
    .mockResolvedValue({ ...extracted, ...overrides });
}

function postDocument(user, body) {
  return user.api.post('/documents').send(body);
}

function postPdf(user, data = PDF_DATA, fileName = 'notes.pdf') {
  return user.api.post('/documents').attach('file', data, fileName);
}

async function getProcessedDocument(server, user, request) {
  const { body } = await request.expect(201);
  await server.runAllTasks();
  return user.getBody(`/documents/${body.id}`);
}

describe('POST /documents', () => {
  it.for([
    { name: '199 characters', text: 'a'.repeat(199), expected: 'textTooShort' },
    { name: '199 characters and blank lines', text: `\n\n${'a'.repeat(199)}\n\n`, expected: 'textTooShort' },
    { name: '200,001 characters', text: 'a'.repeat(200_001), expected: 'textTooLong' },
    { name: '3 million characters', text: 'a'.repeat(3_000_000), expected: 'requestTooLarge' },
  ])('refuses a paste of $name', async ({ text, expected }, { user }) => {
    const response = await postDocument(user, { kind: 'paste', text });

    expect(response.body.code).toBe(expected);
  });

  it('does not count a BOM or carriage returns toward the length limit', async ({ user }) => {
    const response = await postDocument(user, { kind: 'paste', text: `\uFEFF${'ééé\r\n'.repeat(50_000)}` });

    expect(response.status).toBe(201);
  });

  it('refuses a file over 50 MB', async ({ user }) => {
    const response = await postPdf(user, Buffer.alloc(50 * 1024 * 1024 + 1));

    expect(response).toMatchObject({ status: 413, body: { code: 'fileTooLarge' } });
  });

  it('accepts a file of exactly 50 MB', async ({ user }) => {
    const response = await postPdf(user, Buffer.alloc(50 * 1024 * 1024));

    expect(response.status).toBe(201);
  });

  it('keeps the accents of a file name', async ({ user }) => {
    const response = await postPdf(user, PDF_DATA, 'Résumé élève.PDF');

    expect(response.body.title).toBe('Résumé élève');
  });

  it.for(['notes', 'file:///notes.html'])('returns 400 for the URL %s', async (url, { user }) => {
    const response = await postDocument(user, { kind: 'url', url });

    expect(response.status).toBe(400);
  });

  it('returns 400 for malformed JSON', async ({ user }) => {
    const response = await user.api.post('/documents').type('json').send('{"kind":');

    expect(response.body.code).toBe('invalidRequest');
  });

  it('allows 100 uploads a day', async ({ user }) => {
    const statusCounts = await countConcurrentStatuses(101, () => postDocument(user, PASTE));

    expect(statusCounts).toEqual({ 201: 100, 429: 1 });
  });
});

describe('processing', () => {
  it('turns a paste into an outlined course', async ({ server, user }) => {
    const { courseId } = await getProcessedDocument(server, user, postDocument(user, PASTE));

    expect(await user.getBody(`/courses/${courseId}`)).toMatchObject({
      status: 'outlined',
      lessons: [{ index: 0, title: 'Beta blockers' }],
    });
  });

  it('reports the reason and the details of a refusal', async ({ server, user }) => {
    mockExtractor(server).mockRejectedValue(
      new MaterialError('tooManyPages', 'Too long', { pageCount: 417 }),
    );

    const document = await getProcessedDocument(server, user, postPdf(user));

    expect(document).toMatchObject({ status: 'failed', failureReason: 'tooManyPages', pageCount: 417 });
  });

  it('deletes a refused file', async ({ server, user }) => {
    mockExtractor(server).mockRejectedValue(new MaterialError('pdfScanned', 'No text'));

    await getProcessedDocument(server, user, postPdf(user));

    expect(server.mediaStore.objects.size).toBe(0);
  });

  it('refuses an article at a loopback address', async ({ server, user }) => {
    const request = postDocument(user, { kind: 'url', url: `${server.url}/health` });

    const document = await getProcessedDocument(server, user, request);

    expect(document.failureReason).toBe('pageUnreadable');
  });

  it.for([
    { endpoints: {}, expected: 'unsupportedLanguage' },
    { endpoints: { LLM_BASE_URL: 'https://llm.invalid' }, expected: 'unsupportedLanguage' },
    {
      endpoints: { LLM_BASE_URL: 'https://llm.invalid', TTS_BASE_URL: 'https://tts.invalid' },
      expected: null,
    },
  ])(
    'gives failureReason $expected for another language with $endpoints',
    async ({ endpoints, expected }, { server, user }) => {
      Object.assign(server.context.config, endpoints);
      mockExtractor(server, { isEnglish: false });

      const document = await getProcessedDocument(server, user, postPdf(user));

      expect(document.failureReason).toBe(expected);
    },
  );

  it('retries a failed outline', async ({ server, user }) => {
    mockExtractor(server);
    vi.spyOn(server.contentGenerator, 'generateOutline').mockRejectedValueOnce(new Error('timeout'));

    const document = await getProcessedDocument(server, user, postPdf(user));

    expect(document.status).toBe('ready');
  });

  it('fails the document and leaves no course after three failed outlines', async ({ server, user }) => {
    mockExtractor(server);
    vi.spyOn(server.contentGenerator, 'generateOutline').mockRejectedValue(new Error('timeout'));

    const document = await getProcessedDocument(server, user, postPdf(user));

    expect(document).toMatchObject({ failureReason: 'processingFailed', courseId: null });
  });

  it('creates no course for a cancelled document', async ({ server, user }) => {
    const { body } = await postDocument(user, PASTE);

    await user.api.delete(`/documents/${body.id}`).expect(204);
    await server.runAllTasks();

    expect(await user.getBody('/courses')).toEqual({ courses: [] });
  });
});

describe('GET /documents/:id/source', () => {
  it('links to the uploaded PDF', async ({ user }) => {
    const { body } = await postPdf(user);

    const { file } = await user.getBody(`/documents/${body.id}/source`);

    expect(await (await fetch(file.url)).text()).toBe('%PDF-1.7');
  });

  it('returns the blocks of a paste', async ({ user }) => {
    const { documentId } = await user.insertCourse();

    const preview = await user.getBody(`/documents/${documentId}/source`);

    expect(preview).toEqual({ format: 'text', blocks: SAMPLE_BLOCKS });
  });
});
