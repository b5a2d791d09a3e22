import type {
  Account,
  Course,
  CreditBalance,
  Entitlement,
  Lesson,
  LessonDetail,
  QuizQuestion,
  SourceDocument,
  User,
} from '@/data/types';

const CREATED_AT = '2027-01-08T09:00:00.000Z';

interface AccountOverrides {
  user?: Partial<User>;
  entitlement?: Partial<Entitlement>;
  balance?: Partial<CreditBalance>;
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-1',
    email: 'sam@example.com',
    createdAt: CREATED_AT,
    freeLessonUsed: false,
    isOnboarded: true,
    examName: null,
    examDate: null,
    notifyTime: '19:30',
    ...overrides,
  };
}

/** A free account. `availableCredits` follows from the rest of the balance. */
export function buildAccount({ user, entitlement, balance = {} }: AccountOverrides = {}): Account {
  const { subscriptionCredits = 0, purchasedCredits = 0, reservedCredits = 0 } = balance;
  const availableCredits = subscriptionCredits + purchasedCredits - reservedCredits;
  return {
    user: buildUser(user),
    entitlement: {
      plan: 'none',
      active: false,
      periodStart: null,
      periodEnd: null,
      nextGrantAt: null,
      ...entitlement,
    },
    balance: { subscriptionCredits, purchasedCredits, reservedCredits, availableCredits, ...balance },
  };
}

/** Monthly Pro with 240 credits and the free lesson used. */
export function buildProAccount({ user, entitlement, balance }: AccountOverrides = {}): Account {
  const periodEnd = '2027-02-08T09:00:00.000Z';
  return buildAccount({
    user: { freeLessonUsed: true, ...user },
    entitlement: {
      plan: 'monthly',
      active: true,
      periodStart: CREATED_AT,
      periodEnd,
      nextGrantAt: periodEnd,
      ...entitlement,
    },
    balance: { subscriptionCredits: 240, ...balance },
  });
}

/** A ready lesson with the id `lesson-<index>`. In any other state it has no audio. */
export function buildLesson(overrides: Partial<Lesson> = {}): Lesson {
  const { index = 0, state = 'ready' } = overrides;
  return {
    id: `lesson-${index}`,
    courseId: 'course-1',
    index,
    title: 'Beta blockers',
    state,
    estMinutes: 6,
    durationSec: state === 'ready' ? 360 : null,
    audioByteCount: state === 'ready' ? 2_200_000 : null,
    topics: ['Heart rate', 'Hold parameters'],
    examples: [],
    takeaways: ['Check the apical pulse before each dose.'],
    firstPageNumber: 1,
    lastPageNumber: 3,
    isFree: false,
    jobId: null,
    ...overrides,
  };
}

/** A Course is also a valid CourseSummary. */
export function buildCourse(overrides: Partial<Course> = {}): Course {
  const { id = 'course-1' } = overrides;
  return {
    id,
    documentId: 'document-1',
    documentKind: 'pdf',
    title: 'Cardiac Pharmacology',
    status: 'ready',
    paletteIndex: 0,
    createdAt: CREATED_AT,
    pageCount: 10,
    skippedPages: [],
    lessons: [buildLesson({ courseId: id })],
    ...overrides,
  };
}

export function buildQuestion(overrides: Partial<QuizQuestion> = {}): QuizQuestion {
  return {
    id: 'question-0',
    lessonId: 'lesson-0',
    conceptId: 'concept-0',
    conceptName: 'When to hold a beta blocker',
    prompt: 'Which finding means that a beta blocker is held?',
    options: ['A pulse of 54', 'A pulse of 72', 'A pulse of 88', 'A pulse of 96'],
    correctIndex: 0,
    explanation: 'The dose is held when the pulse is under 60.',
    blockIndex: 4,
    segmentIndex: 1,
    clipDurationSec: 15,
    clipByteCount: 90_000,
    ...overrides,
  };
}

export function buildLessonDetail(overrides: Partial<LessonDetail> = {}): LessonDetail {
  const lesson = buildLesson(overrides);
  return {
    documentId: 'document-1',
    transcript: [
      { speaker: 'hostB', startSec: 0, text: 'What do I check before a dose?', blockIndex: null },
      { speaker: 'hostA', startSec: 10, text: 'Count the apical pulse for a full minute.', blockIndex: 4 },
    ],
    questions: [0, 1, 2, 3].map((index) =>
      buildQuestion({
        id: `${lesson.id}-question-${index}`,
        conceptId: `${lesson.id}-concept-${index}`,
        lessonId: lesson.id,
      }),
    ),
    passages: [{ blockIndex: 4, pageNumber: 2, text: 'Hold the dose when the apical pulse is under 60.' }],
    ...lesson,
  };
}

export function buildDocument(overrides: Partial<SourceDocument> = {}): SourceDocument {
  return {
    id: 'document-1',
    kind: 'pdf',
    title: 'Cardiac Pharmacology',
    sourceUrl: null,
    status: 'ready',
    failureReason: null,
    pageCount: 10,
    textLength: 24_000,
    askCount: 0,
    courseId: 'course-1',
    ...overrides,
  };
}
