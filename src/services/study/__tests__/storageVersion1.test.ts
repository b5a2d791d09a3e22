import AsyncStorage from '@react-native-async-storage/async-storage';

import { StudyStore } from '../StudyStore';

// Phones hold records of exactly these shapes. A change that breaks this test needs a migration, not new values.
const TIME = '2027-01-08T12:00:00.000Z';
const STORED_WRITES = [
  {
    key: 'rehear.v1.study.playbackStates.1',
    recordId: 'lesson-1',
    type: 'playbackState',
    record: { lessonId: 'lesson-1', positionSec: 250, speed: 1.5, completedAt: null, updatedAt: TIME },
  },
  {
    key: 'rehear.v1.study.quizAttempts.1',
    recordId: 'attempt-1',
    type: 'quizAttempt',
    record: { id: 'attempt-1', lessonId: 'lesson-1', answers: [0, 1, 2, 3], score: 2, at: TIME },
  },
  {
    key: 'rehear.v1.study.reviewCards.1',
    recordId: 'concept-1',
    type: 'reviewCard',
    record: {
      conceptId: 'concept-1',
      lessonId: 'lesson-1',
      front: 'What reverses heparin?',
      back: 'Protamine',
      ease: 2.5,
      intervalDays: 1,
      dueAt: TIME,
      reps: 0,
      lapses: 0,
      deletedAt: null,
      updatedAt: TIME,
    },
  },
];

it.each(STORED_WRITES)(
  'reads an unsent $type of storage version 1',
  async ({ key, recordId, type, record }) => {
    await AsyncStorage.setItem(key, JSON.stringify({ [recordId]: { record, writeId: 'write-1' } }));
    const study = new StudyStore();

    await study.start();

    expect(study.getUnsentWrites()).toEqual([{ id: 'write-1', type, record }]);
  },
);
