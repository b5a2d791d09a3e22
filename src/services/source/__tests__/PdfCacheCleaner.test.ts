import { buildCourse } from '@test/builders';
import { course, deleteCourse, runAndSettle, startListeningApp } from '@test/listeningApp';

async function startAppWithCachedPdfs() {
  const app = await startListeningApp();
  app.pdfCache.hasViewedPdf = true;
  app.pdfCache.hasPickedPdfs = true;
  return app;
}

it('deletes every cached PDF on sign-out', async () => {
  const app = await startAppWithCachedPdfs();

  await runAndSettle(() => app.services.session.signOut());

  expect(app.pdfCache).toEqual({ hasViewedPdf: false, hasPickedPdfs: false });
});

it('deletes every cached PDF at launch', async () => {
  const app = await startAppWithCachedPdfs();

  await app.restart();

  expect(app.pdfCache).toEqual({ hasViewedPdf: false, hasPickedPdfs: false });
});

it('deletes only the viewed PDF when a course is deleted', async () => {
  const app = await startAppWithCachedPdfs();

  await deleteCourse(app);

  expect(app.pdfCache).toEqual({ hasViewedPdf: false, hasPickedPdfs: true });
});

it('keeps the viewed PDF when a course is added', async () => {
  const app = await startAppWithCachedPdfs();
  app.api.setResponse('GET /courses', { courses: [buildCourse({ id: 'course-2', lessons: [] }), course] });

  await runAndSettle(() => app.services.catalog.refetchCourses());

  expect(app.pdfCache.hasViewedPdf).toBe(true);
});
