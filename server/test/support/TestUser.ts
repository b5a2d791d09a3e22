import supertest from 'supertest';
import { createFakeTransactionId } from '../../dev/FakePurchaseVerifier.ts';
import { insertSampleCourse } from '../../dev/stubs/fixtures.ts';
import type { LessonBehavior } from '../../dev/stubs/StubContentGenerator.ts';
import type { Session } from '../../src/features/auth/schemas.ts';
import type { TestServer } from './TestServer.ts';

/** A signed-in learner, with the API calls that many tests make. */
export class TestUser {
  readonly id: string;
  readonly email: string;
  readonly token: string;

  constructor(
    private readonly server: TestServer,
    { user, token }: Session,
  ) {
    this.id = user.id;
    this.email = user.email;
    this.token = token;
  }

  get api() {
    return this.createClient(this.server.url);
  }

  createClient(serverUrl: string) {
    return supertest.agent(serverUrl).auth(this.token, { type: 'bearer' });
  }

  async getBody(path: string) {
    return (await this.api.get(path).expect(200)).body;
  }

  getAccount() {
    return this.getBody('/account');
  }

  /** Oldest first, each entry as text such as "reserve -30". */
  async getLedger() {
    const { entries } = await this.getBody('/account/ledger');
    return entries.map(({ type, amount }) => `${type} ${amount}`).reverse();
  }

  async getLessonStates(course) {
    const { lessons } = await this.getBody(`/courses/${course.id}`);
    return lessons.map((lesson) => lesson.state);
  }

  async insertCourse(lessons: (LessonBehavior & { estMinutes?: number })[] = [{}]) {
    const outlines = lessons.map(({ estMinutes = 6 }) => ({ estMinutes }));
    const course = await insertSampleCourse(this.server.context, this.id, 'Cardiac Pharmacology', outlines);
    for (const { id, index } of course.lessons)
      this.server.contentGenerator.setLessonBehavior(id, lessons[index]);
    return course;
  }

  postEstimate(lessons) {
    const lessonIds = lessons.map((lesson) => lesson.id);
    return this.api.post(`/courses/${lessons[0].courseId}/estimate`).send({ lessonIds });
  }

  postJob(lessons, confirmedCredits: number) {
    return this.api.post('/jobs').send({ lessonIds: lessons.map((lesson) => lesson.id), confirmedCredits });
  }

  /** Confirms the server's own estimate, and resolves with the queued job. */
  async startJob(lessons) {
    const { estimatedCredits } = (await this.postEstimate(lessons).expect(200)).body;
    return (await this.postJob(lessons, estimatedCredits).expect(201)).body;
  }

  /** Resolves with the detail of the one lesson of a new course. */
  async createReadyLesson() {
    const { lessons } = await this.insertCourse();
    await this.startJob(lessons);
    await this.server.runAllTasks();
    return this.getBody(`/lessons/${lessons[0].id}`);
  }

  verifyTransaction(storeTransactionId: string) {
    return this.api.post('/entitlements/verify').send({ storeTransactionId });
  }

  /** Resolves with the store transaction id. */
  async purchaseProduct(productId) {
    const storeTransactionId = createFakeTransactionId(productId, this.server.clock.now());
    await this.verifyTransaction(storeTransactionId).expect(200);
    return storeTransactionId;
  }
}
