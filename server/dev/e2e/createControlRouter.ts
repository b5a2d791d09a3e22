import { json, Router } from 'express';
import { pick } from 'es-toolkit';
import { z } from 'zod';
import type { MailMessage } from '../../src/adapters/SmtpMailer.ts';
import type { AppContext } from '../../src/context.ts';
import { requestCodeSchema } from '../../src/features/auth/schemas.ts';
import { createSession } from '../../src/features/auth/sessions.ts';
import { refreshDueEntitlements } from '../../src/features/entitlements/tasks.ts';
import { idSchema, timestampSchema } from '../../src/http/schemas.ts';
import type { FakeClock } from '../stubs/FakeClock.ts';
import { insertProEntitlement, insertSampleCourse } from '../stubs/fixtures.ts';
import type { StubContentGenerator } from '../stubs/StubContentGenerator.ts';

const proSchema = z.object({ userId: idSchema, subscriptionCredits: z.int() });
const clockSchema = z.object({ time: timestampSchema.nullable() });
const lessonSchema = z.object({
  title: z.string(),
  estMinutes: z.number().default(6),
  durationSec: z.number().optional(),
  failureCount: z.int().optional(),
  delayMs: z.int().optional(),
});
const courseSchema = z.object({ userId: idSchema, title: z.string(), lessons: z.array(lessonSchema) });

interface TestControls {
  clock: FakeClock;
  stubGenerator: StubContentGenerator;
  sentMessages: MailMessage[];
}

/** Lets a browser test set up the state that the public API cannot. */
export function createControlRouter(
  context: AppContext,
  { clock, stubGenerator, sentMessages }: TestControls,
): Router {
  const router = Router().use(json());

  router.post('/sessions', async (req, res) => {
    res.json(await createSession(context, requestCodeSchema.parse(req.body).email));
  });

  router.get('/messages', (req, res) => {
    const { email } = requestCodeSchema.parse(req.query);
    res.json(sentMessages.filter((message) => message.to === email));
  });

  router.post('/pro', async (req, res) => {
    const { userId, subscriptionCredits } = proSchema.parse(req.body);
    await insertProEntitlement(context, userId, subscriptionCredits);
    res.status(204).end();
  });

  router.post('/courses', async (req, res) => {
    const { userId, title, lessons } = courseSchema.parse(req.body);
    const outlines = lessons.map((lesson) => pick(lesson, ['title', 'estMinutes']));
    const course = await insertSampleCourse(context, userId, title, outlines);
    for (const { id, index } of course.lessons) stubGenerator.setLessonBehavior(id, lessons[index] ?? {});
    res.json(course);
  });

  router.post('/clock', async (req, res) => {
    clock.setTime(clockSchema.parse(req.body).time);
    await refreshDueEntitlements(context);
    res.status(204).end();
  });

  return router;
}
