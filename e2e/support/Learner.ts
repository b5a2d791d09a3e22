import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';
import createClient from 'openapi-fetch';

import { unwrapResponse, type ApiClient } from '@/data/apiClient';
import type { StudyWrite, User } from '@/data/types';
import { getStorageKey } from '@/storage/storageKeys';

import { TOKEN_KEY } from '../../dev/browser/BrowserTokenStore';
import { callControlApi } from './controlApi';
import { GENERATION_TIMEOUT_MS } from './samples';
import { apiUrl, previewUrl } from './servers';

/** A lesson that the e2e server generates with its stubs. */
interface ScriptedLesson {
  title: string;
  estMinutes?: number;
  durationSec?: number;
  /** The number of attempts that fail before one succeeds. */
  failureCount?: number;
  delayMs?: number;
}

interface ScriptedCourse {
  title?: string;
  lessons?: ScriptedLesson[];
}

const DEFAULT_LESSONS = [{ title: 'Beta blockers' }, { title: 'ACE inhibitors' }, { title: 'Diuretics' }];

export function createUniqueEmail() {
  return `sam.${randomUUID().slice(0, 8)}@example.com`;
}

/** An account on the e2e server, with the methods that set its state up through the API. */
export class Learner {
  readonly api: ApiClient;

  private constructor(
    readonly user: User,
    private readonly token: string,
  ) {
    this.api = createClient({ baseUrl: apiUrl, headers: { Authorization: `Bearer ${token}` } });
  }

  static async create(email = createUniqueEmail()) {
    const { user, token } = await callControlApi('/sessions', { email });
    const learner = new Learner(user, token);
    await unwrapResponse(learner.api.PATCH('/account', { body: { isOnboarded: true } }));
    return learner;
  }

  /** The browser storage of a device on which this learner is signed in. */
  getStorageState() {
    const localStorage = [
      { name: TOKEN_KEY, value: this.token },
      { name: getStorageKey('session'), value: JSON.stringify({ userId: this.user.id, isOnboarded: true }) },
    ];
    return { cookies: [], origins: [{ origin: previewUrl, localStorage }] };
  }

  getAccount() {
    return unwrapResponse(this.api.GET('/account'));
  }

  async listCourses() {
    return (await unwrapResponse(this.api.GET('/courses'))).courses;
  }

  getCourse(id: string) {
    return unwrapResponse(this.api.GET('/courses/{id}', { params: { path: { id } } }));
  }

  getLesson(id: string) {
    return unwrapResponse(this.api.GET('/lessons/{id}', { params: { path: { id } } }));
  }

  /** Sends `writes` as another device would, and resolves to all of the account's study records. */
  syncStudyRecords(writes: StudyWrite[] = []) {
    return unwrapResponse(this.api.POST('/study/sync', { body: { writes } }));
  }

  async askQuestions(documentId: string, questions: string[]) {
    for (const question of questions) {
      await unwrapResponse(
        this.api.POST('/documents/{id}/ask', { params: { path: { id: documentId } }, body: { question } }),
      );
    }
  }

  async grantPro(subscriptionCredits = 240) {
    await callControlApi('/pro', { userId: this.user.id, subscriptionCredits });
  }

  async createOutlinedCourse({
    title = 'Cardiac Pharmacology',
    lessons = DEFAULT_LESSONS,
  }: ScriptedCourse = {}) {
    const { id } = await callControlApi('/courses', { userId: this.user.id, title, lessons });
    return this.getCourse(id);
  }

  /** Every lesson after the free one needs `grantPro` first. */
  async createReadyCourse(scriptedCourse: ScriptedCourse = {}) {
    const course = await this.createOutlinedCourse(scriptedCourse);
    const lessonIds = course.lessons.map(({ id }) => id);
    // The free lesson must be a job of its own.
    await this.generateLessons(course.id, lessonIds.slice(0, 1));
    if (lessonIds.length > 1) {
      await this.generateLessons(course.id, lessonIds.slice(1));
    }
    return this.getCourse(course.id);
  }

  async startJob(courseId: string, lessonIds: string[]) {
    const { estimatedCredits } = await unwrapResponse(
      this.api.POST('/courses/{id}/estimate', { params: { path: { id: courseId } }, body: { lessonIds } }),
    );
    return unwrapResponse(
      this.api.POST('/jobs', { body: { lessonIds, confirmedCredits: estimatedCredits } }),
    );
  }

  /** Starts a job and waits until it has settled or failed. */
  async generateLessons(courseId: string, lessonIds: string[]) {
    const { id } = await this.startJob(courseId, lessonIds);
    const getJobState = async () =>
      (await unwrapResponse(this.api.GET('/jobs/{id}', { params: { path: { id } } }))).state;
    await expect
      .poll(getJobState, { intervals: [100], timeout: GENERATION_TIMEOUT_MS })
      .toMatch(/settled|failed/);
  }
}
