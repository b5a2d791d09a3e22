import { describe, expect, it } from 'vitest';
import { createAnswerRequest } from '../../../../test/mocks/sampleLesson.ts';
import { parseQuestion } from '../parseQuestion.ts';

describe('parseQuestion', () => {
  it.each([
    ['Summarize this', true, null],
    ['Can you give me a quick summary of my notes?', true, null],
    ['What’s this document about?', true, null],
    ['What are the key points?', true, null],
    ['TL;DR', true, null],
    ['What is lesson 2 about?', true, 2],
    ['summarise LESSON TWO', true, 2],
    ['What does the first lesson cover?', true, 1],
    ['Recap the last lesson', true, 2],
    ['What does lesson 2 say about vials?', false, 2],
    ['Summarize the storage rules', false, null],
    ['What is the boiling point?', false, null],
    ['Why?', false, null],
  ])('reads %j as isOverview %s and lesson %s', (question, isOverview, lessonNumber) => {
    expect(parseQuestion(createAnswerRequest(question))).toMatchObject({ isOverview, lessonNumber });
  });
});
