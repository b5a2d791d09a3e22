import { describe, expect, vi } from 'vitest';
import { it } from '../../../../test/support/fixtures.ts';
import { SAMPLE_TEXT } from '../../../../dev/stubs/sampleLesson.ts';
import {
  createAttemptWrite,
  createCardWrite,
  createPlaybackWrite,
  syncWrites,
} from '../../../../test/support/studyRecords.ts';

describe('PATCH /account', () => {
  it('changes only the fields that are sent', async ({ user }) => {
    await user.api.patch('/account').send({ examName: 'NCLEX-RN', examDate: '2030-02-05' });

    const response = await user.api.patch('/account').send({ notifyTime: '07:15' });

    expect(response.body.user).toMatchObject({
      examName: 'NCLEX-RN',
      examDate: '2030-02-05',
      notifyTime: '07:15',
    });
  });

  it('clears the exam name when it is blank', async ({ user }) => {
    await user.api.patch('/account').send({ examName: 'NCLEX-RN' });

    const response = await user.api.patch('/account').send({ examName: '  ' });

    expect(response.body.user.examName).toBeNull();
  });

  it.for([{ examDate: '2030-02-30' }, { examDate: '0000-01-01' }, { notifyTime: '24:00' }])(
    'returns 400 for %j',
    async (update, { user }) => {
      const response = await user.api.patch('/account').send(update);

      expect(response.status).toBe(400);
    },
  );
});

describe('GET /account/ledger', () => {
  it('continues after the cursor', async ({ user }) => {
    for (let index = 0; index < 52; index += 1) await user.purchaseProduct('pack');
    const { nextCursor } = await user.getBody('/account/ledger');

    const page = await user.getBody(`/account/ledger?cursor=${nextCursor}`);

    expect(page).toMatchObject({ entries: [{ amount: 100 }, { amount: 100 }], nextCursor: null });
  });

  it('names the course of a reservation', async ({ server }) => {
    const user = await server.createProUser();
    await user.startJob((await user.insertCourse()).lessons);

    const { entries } = await user.getBody('/account/ledger');

    expect(entries[0]).toMatchObject({ type: 'reserve', courseTitle: 'Cardiac Pharmacology' });
  });
});

describe('DELETE /account', () => {
  /** Gives the user a record of every kind, and deletes the account while a lesson is being generated. */
  async function deleteAccountDuringJob(server, user, lesson) {
    await user.purchaseProduct('monthly');
    await server.api.post('/auth/request').send({ email: user.email }).expect(204);
    await user.api.post('/documents').send({ kind: 'paste', text: SAMPLE_TEXT }).expect(201);
    await user.api.post(`/documents/${lesson.documentId}/ask`).send({ question: 'Why?' }).expect(200);
    await syncWrites(user, [
      createPlaybackWrite(lesson),
      createCardWrite(lesson),
      createAttemptWrite(lesson),
    ]);
    await user.startJob((await user.insertCourse([{}, {}])).lessons);
    vi.spyOn(server.contentGenerator, 'generateLesson').mockImplementationOnce(async (request) => {
      await user.api.delete('/account').expect(204);
      return server.contentGenerator.generateLesson(request);
    });
    await server.runAllTasks();
  }

  it('leaves no row with the id, address or material of the user', async ({ server, user, lesson }) => {
    await deleteAccountDuringJob(server, user, lesson);

    expect(await server.dumpDatabase()).not.toMatch(new RegExp(`${user.id}|${user.email}|beta blocker`, 'i'));
  });

  it('leaves no media object', async ({ server, user, lesson }) => {
    await deleteAccountDuringJob(server, user, lesson);

    expect(server.mediaStore.objects.size).toBe(0);
  });

  it("keeps another user's audio", async ({ server, user, lesson }) => {
    const otherUser = await server.createUser();
    await otherUser.createReadyLesson();

    await otherUser.api.delete('/account').expect(204);
    await server.runAllTasks();

    const { url } = await user.getBody(`/lessons/${lesson.id}/audio`);
    expect((await fetch(url, { method: 'HEAD' })).status).toBe(200);
  });
});
