import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect } from 'vitest';
import { it } from '../../../../test/support/fixtures.ts';
import { generateLesson } from '../../generation/generateLesson.ts';

const LAST_ATTEMPT_NUMBER = 3;

async function selectLesson({ server, user }, state, seed) {
  const lessons = await server.queryRows(
    `select lessons.id, course_id, job_id from lessons join courses on courses.id = course_id
     where user_id = $1 and state = $2 order by palette_index, index`,
    [user.id, state],
  );
  return lessons[seed % lessons.length];
}

async function runQueuedLesson(scenario, seed, behavior) {
  const lesson = await selectLesson(scenario, 'queued', seed);
  if (!lesson) return;
  scenario.server.contentGenerator.setLessonBehavior(lesson.id, behavior);
  await generateLesson(scenario.server.context, { lessonId: lesson.id }, LAST_ATTEMPT_NUMBER);
}

/** Each action derives its arguments from a random `seed`, and does nothing if it has no target. */
const ACTIONS = {
  async subscribe({ user, transactionIds }, seed) {
    transactionIds.push(await user.purchaseProduct(['weekly', 'monthly', 'annual'][seed % 3]));
  },
  async purchasePack({ user }) {
    await user.purchaseProduct('pack');
  },
  async cancelSubscriptions({ server, transactionIds }) {
    for (const id of transactionIds.splice(0))
      server.purchaseVerifier.cancelSubscription(id, server.clock.now());
  },
  async advanceTime({ server }, seed) {
    await server.advanceTime({ days: seed % 35 });
  },
  async reserveCredits({ user }, seed) {
    const { lessons } = await user.insertCourse([{ estMinutes: 0.5 + seed / 10 }, { estMinutes: 4.4 }]);
    const { estimatedCredits } = (await user.postEstimate(lessons)).body;
    expect([201, 402]).toContain((await user.postJob(lessons, estimatedCredits)).status);
  },
  finishLesson: (scenario, seed) => runQueuedLesson(scenario, seed, { durationSec: 1 + (seed % 600) }),
  failLesson: (scenario, seed) => runQueuedLesson(scenario, seed, { failureCount: 1 }),
  async retryJob(scenario, seed) {
    const lesson = await selectLesson(scenario, 'failed', seed);
    if (lesson)
      expect([200, 402]).toContain((await scenario.user.api.post(`/jobs/${lesson.job_id}/retry`)).status);
  },
  async deleteCourse(scenario, seed) {
    const lesson = await selectLesson(scenario, 'queued', seed);
    if (lesson) await scenario.user.api.delete(`/courses/${lesson.course_id}`).expect(204);
  },
};

const GENERATION_ACTION_NAMES = ['reserveCredits', 'finishLesson', 'failLesson', 'retryJob'];

const stepArbitrary = fc.record({
  // Generation actions are listed twice, so that most sequences finish some jobs.
  actionName: fc.constantFrom(...Object.keys(ACTIONS), ...GENERATION_ACTION_NAMES),
  seed: fc.nat(2000),
});

async function expectInvariants({ server, user }) {
  const { balance } = await user.getAccount();
  const entries = await server.queryRows('select type, amount from credit_ledger where user_id = $1', [
    user.id,
  ]);
  const openJobs = await server.queryRows(
    'select reserved_credits from generation_jobs where user_id = $1 and settled_credits is null',
    [user.id],
  );
  const sumExcept = (types) => sumBy(entries, ({ type, amount }) => (types.includes(type) ? 0 : amount));

  expect(balance.subscriptionCredits + balance.purchasedCredits).toBe(sumExcept(['reserve', 'release']));
  expect(balance.availableCredits).toBe(sumExcept(['settle']));
  expect(balance.availableCredits).toBeGreaterThanOrEqual(0);
  expect(balance.reservedCredits).toBe(sumBy(openJobs, (job) => job.reserved_credits));
}

it(
  'keeps the balance equal to the ledger over random sequences of actions',
  { timeout: 180_000 },
  async ({ server }) => {
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 25, maxLength: 35 }),
      async (steps) => {
        const scenario = {
          server,
          user: await server.createProUser({ subscriptionCredits: 200 }),
          transactionIds: [],
        };
        for (const { actionName, seed } of steps) {
          await ACTIONS[actionName](scenario, seed);
          await expectInvariants(scenario);
        }
        await scenario.user.api.delete('/account').expect(204);
      },
    );

    await fc.assert(property, { seed: 20_270_108, numRuns: 20 });
  },
);
