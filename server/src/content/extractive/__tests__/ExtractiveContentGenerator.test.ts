import { afterAll, expect, it } from 'vitest';
import { createDocument } from '../../partition/__tests__/fixtures.ts';
import { ExtractiveContentGenerator } from '../ExtractiveContentGenerator.ts';
import { createLessonRequests, SHORT_NOTES } from './fixtures.ts';

const generator = new ExtractiveContentGenerator();
const document = createDocument(SHORT_NOTES, { title: 'Flight notes' });

afterAll(() => generator.close());

async function generateFirstLesson() {
  const outline = await generator.generateOutline({ document, fallbackTitle: null, examName: null });
  const [request] = createLessonRequests(document, outline);
  return { lesson: request.lesson, ...(await generator.generateLesson(request)) };
}

it('outlines 200 characters of notes as one lesson', async () => {
  const outline = await generator.generateOutline({ document, fallbackTitle: null, examName: null });

  expect(outline).toMatchObject({
    title: 'Flight notes',
    lessons: [{ title: 'Flight notes', firstBlockIndex: 0, lastBlockIndex: 4 }],
  });
});

it('names an untitled course after its only lesson', async () => {
  const untitled = createDocument(['# Aerodynamics', ...SHORT_NOTES]);

  const outline = await generator.generateOutline({
    document: untitled,
    fallbackTitle: null,
    examName: null,
  });

  expect(outline.title).toBe('Aerodynamics');
});

it('points each of four questions to a turn that cites its block', async () => {
  const { turns, questions } = await generateFirstLesson();

  const areTaught = questions.map(({ turnIndex, blockIndexes }) =>
    turns[turnIndex].blockIndexes.includes(blockIndexes[0]),
  );

  expect(areTaught).toEqual([true, true, true, true]);
});

it('closes the script with the takeaways of the outline', async () => {
  const { lesson, turns } = await generateFirstLesson();

  expect(turns.filter((turn) => turn.role === 'recap').map((turn) => turn.text)).toEqual(lesson.takeaways);
});

it('refuses a document with nothing to teach', async () => {
  const links = createDocument(['See https://example.com for the slides.', 'Any questions?']);

  const outline = generator.generateOutline({ document: links, fallbackTitle: null, examName: null });

  await expect(outline).rejects.toMatchObject({ name: 'MaterialError', code: 'nothingToTeach' });
});

it('answers a question from the document', async () => {
  const answer = await generator.answerQuestion({
    documentId: 'notes',
    loadBlocks: async () => document.blocks,
    lessons: [],
    history: [],
    question: 'What is a stall?',
    examName: null,
  });

  expect(answer.citations).toMatchObject([{ blockIndex: 0 }]);
});
