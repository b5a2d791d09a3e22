import { expect, it } from 'vitest';
import { LessonUsage } from '../LessonUsage.ts';
import { createFact, createFacts } from './fixtures.ts';

const usage = new LessonUsage(
  createFacts([
    'A bill needs the consent of Congress.',
    'The value of the Reynolds number is low in thick fluids.',
    'Nurses follow Contact Precautions in every ward.',
    'Most scripts are written in Python.',
    'A tool that logs every key is a keylogger.',
  ]),
);

it.each([
  ['Night Flights', 'night flights'],
  ['Powers of Congress', 'the Powers of Congress'],
  ['Contact Precautions', 'Contact Precautions'],
  ['Reynolds number', 'the Reynolds number'],
  ['Three Kinds of Drag', 'the three kinds of drag'],
  ['Landing Procedure', 'the landing procedure'],
  ['Keylogger', 'a keylogger'],
  ['Hand Hygiene', 'hand hygiene'],
])('formats %j as %j', (name, expected) => {
  expect(usage.formatPhrase(name)).toBe(expected);
});

it.each([
  ['Python is a language.', 'What is python?', 'What is Python?'],
  ['Keylogger is a kind of spyware.', 'What is Keylogger?', 'What is keylogger?'],
  ['Lift is a force.', 'What is lift?', 'What is lift?'],
])('writes the first word of %j as the lesson does', (line, question, expected) => {
  expect(usage.matchFirstWord(question, createFact(line))).toBe(expected);
});
