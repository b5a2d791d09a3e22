import { act, fireEvent, screen } from '@testing-library/react-native';

import type { SourceDocument } from '@/data/types';
import { buildCourse, buildDocument } from '@test/builders';
import { createTestApp } from '@test/createTestApp';
import { advanceTime, pressButton, renderScreen } from '@test/renderScreen';

import { CreateCourseScreen } from '../CreateCourseScreen';

const NOTES = 'Beta blockers slow the heart. '.repeat(10).trim();
const EXTRACTING = { status: 'extracting', courseId: null, pageCount: null } as const;

async function renderCreateScreen(document: Partial<SourceDocument> = EXTRACTING) {
  const app = createTestApp();
  app.api.setResponse('POST /documents', buildDocument(EXTRACTING));
  app.api.setResponse('GET /documents/{id}', buildDocument(document));
  app.api.setResponse('DELETE /documents/{id}');
  app.api.setResponse('GET /courses/{id}', buildCourse());
  return { app, ...(await renderScreen(<CreateCourseScreen />, app)) };
}

function pasteNotes(text = NOTES) {
  fireEvent.press(screen.getByRole('tab', { name: 'Paste' }));
  fireEvent.changeText(screen.getByLabelText('Your notes'), text);
}

async function confirmAndSubmit() {
  fireEvent.press(screen.getByRole('checkbox'));
  await pressButton('Submit');
  await advanceTime();
}

async function submitPdf() {
  await pressButton(/^Choose a PDF/);
  await confirmAndSubmit();
}

describe('the form', () => {
  it('sends nothing until ownership is confirmed', async () => {
    await renderCreateScreen();
    pasteNotes();

    await pressButton('Submit');

    expect(screen.getByRole('alert', { name: /^Tick the box/ })).toBeVisible();
    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  it('shows why the material is refused', async () => {
    await renderCreateScreen();
    pasteNotes('Too little.');

    await confirmAndSubmit();

    expect(screen.getByRole('alert', { name: /^This text is too short/ })).toBeVisible();
  });

  it('keeps the chosen PDF when the picker is cancelled', async () => {
    const { app } = await renderCreateScreen();
    await pressButton(/^Choose a PDF/);
    app.pdfPicker.file = null;

    await pressButton('Change PDF');

    expect(screen.getByText('notes.pdf')).toBeVisible();
  });

  it('sends only the material of the selected tab', async () => {
    const { app } = await renderCreateScreen();
    pasteNotes();
    fireEvent.press(screen.getByRole('tab', { name: 'Web article' }));
    fireEvent.changeText(screen.getByLabelText('Article address'), 'example.com/heart');

    await confirmAndSubmit();

    expect(app.api.getRequests('POST /documents')[0].body).toEqual({
      kind: 'url',
      url: 'https://example.com/heart',
    });
  });

  it('disables Submit offline', async () => {
    const { app } = await renderCreateScreen();

    act(() => app.networkMonitor.setConnected(false));

    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  });
});

describe('a PDF upload', () => {
  it('shows its progress', async () => {
    const { app } = await renderCreateScreen();
    await submitPdf();

    act(() => app.fileUploader.uploads[0].onProgress(0.4));

    expect(screen.getByText('40%')).toBeVisible();
  });

  it('is aborted by Cancel', async () => {
    const { app } = await renderCreateScreen();
    await submitPdf();

    await pressButton('Cancel');

    expect(app.fileUploader.uploads[0].signal.aborted).toBe(true);
  });

  it('shows no error after Cancel', async () => {
    await renderCreateScreen();
    await submitPdf();

    await pressButton('Cancel');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('fails after 30 seconds without progress', async () => {
    await renderCreateScreen();
    await submitPdf();

    await advanceTime(30_000);

    expect(screen.getByRole('alert', { name: /^We can’t reach Rehear/ })).toBeVisible();
  });

  it('keeps the file when the connection fails', async () => {
    const { app } = await renderCreateScreen();
    await submitPdf();

    app.fileUploader.uploads[0].dropConnection();
    await advanceTime();

    expect(screen.getByRole('button', { name: 'Change PDF' })).toBeVisible();
  });

  it('shows the refusal of the server', async () => {
    const { app } = await renderCreateScreen();
    await submitPdf();

    app.fileUploader.uploads[0].sendResponse(413, { code: 'fileTooLarge', message: '', details: {} });
    await advanceTime();

    expect(screen.getByRole('alert', { name: 'This PDF is too large. The limit is 50 MB.' })).toBeVisible();
  });
});

describe('processing', () => {
  it.each([
    [EXTRACTING, 'Extracting the text…'],
    [{ ...EXTRACTING, courseId: 'course-1' }, 'Outlining your lessons…'],
  ])('shows the stage of %j', async (document, expectedLabel) => {
    await renderCreateScreen(document);
    pasteNotes();

    await confirmAndSubmit();

    expect(screen.getByText(expectedLabel)).toBeVisible();
  });

  it('opens the outline when a poll finds the document ready', async () => {
    const { app, getPathname } = await renderCreateScreen();
    pasteNotes();
    await confirmAndSubmit();

    app.api.setResponse('GET /documents/{id}', buildDocument({ status: 'ready' }));
    await advanceTime(1_000);

    expect(getPathname()).toBe('/courses/course-1/outline');
  });

  it('asks for no confirmation when it leaves for the outline', async () => {
    const { app } = await renderCreateScreen();
    pasteNotes();
    await confirmAndSubmit();

    app.api.setResponse('GET /documents/{id}', buildDocument({ status: 'ready' }));
    await advanceTime(1_000);

    expect(app.dialogs.confirmations).toEqual([]);
  });

  it('says why the material is refused', async () => {
    await renderCreateScreen({ status: 'failed', failureReason: 'unsupportedLanguage' });
    pasteNotes();

    await confirmAndSubmit();

    expect(screen.getByRole('alert', { name: /written in English/ })).toBeVisible();
  });

  it('keeps the text when the material is refused', async () => {
    await renderCreateScreen({ status: 'failed', failureReason: 'unsupportedLanguage' });
    pasteNotes();

    await confirmAndSubmit();

    expect(screen.getByLabelText('Your notes')).toHaveDisplayValue(NOTES);
  });

  it('deletes the document on Cancel', async () => {
    const { app } = await renderCreateScreen();
    pasteNotes();
    await confirmAndSubmit();

    await pressButton('Cancel');

    expect(app.api.getRequests('DELETE /documents/document-1')).toHaveLength(1);
  });
});

describe('closing the screen', () => {
  it('asks nothing while the form is empty', async () => {
    const { app } = await renderCreateScreen();

    await pressButton('Close');

    expect(app.dialogs.confirmations).toEqual([]);
  });

  it.each([
    [false, '/screen'],
    [true, '/'],
  ])(
    'with typed text and the answer %p to "Discard", ends at %s',
    async (shouldConfirm, expectedPathname) => {
      const { app, getPathname } = await renderCreateScreen();
      app.dialogs.shouldConfirm = shouldConfirm;
      pasteNotes();

      await pressButton('Close');

      expect(getPathname()).toBe(expectedPathname);
    },
  );

  it('aborts an upload in progress', async () => {
    const { app } = await renderCreateScreen();
    await submitPdf();

    await pressButton('Close');

    expect(app.fileUploader.uploads[0].signal.aborted).toBe(true);
  });
});
