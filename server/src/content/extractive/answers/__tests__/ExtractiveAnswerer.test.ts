import { describe, expect, it } from 'vitest';
import { createAnswerRequest } from '../../../../../test/mocks/sampleLesson.ts';
import { extractDocument } from '../../../../extraction/extractDocument.ts';
import type { AnswerRequest } from '../../../types.ts';
import { ExtractiveAnswerer } from '../ExtractiveAnswerer.ts';

const NOTES = `# Heparin

- Antidote: protamine sulfate
- Monitor the aPTT

# Warfarin

- Antidote: vitamin K
- Monitor the INR

# Hearing

Ménière disease causes vertigo. Attacks last for hours. A low-salt diet helps. Caffeine makes it worse. Surgery is rare.

Signs of an ear infection include:

- Pain
- Fever
- Discharge

# Insulin

| Product | Onset |
| --- | --- |
| Lispro | 15 minutes |
| Glargine | 2 hours |
`;

function askAboutSample(question: string, overrides: Partial<AnswerRequest> = {}) {
  return new ExtractiveAnswerer().answerQuestion(createAnswerRequest(question, overrides));
}

async function askAboutNotes(question: string, history: AnswerRequest['history'] = []) {
  const { blocks } = await extractDocument({ kind: 'text', text: NOTES });
  return askAboutSample(question, { loadBlocks: async () => blocks, history });
}

describe('ExtractiveAnswerer', () => {
  it('quotes the matching passage with its heading and page', async () => {
    expect(await askAboutSample('At what pulse should I hold it?')).toEqual({
      text: 'Under “Cardiol for adults over 65”, your document says:\n“Hold the dose when the pulse is below 60 bpm.”',
      citations: [{ blockIndex: 2, pageNumber: 2, quote: 'Hold the dose when the pulse is below 60 bpm.' }],
    });
  });

  it.each(['Who won the World Cup?', 'What dose of radiation do astronauts absorb?', '???'])(
    'refuses %j',
    async (question) => {
      expect(await askAboutSample(question)).toEqual({
        text: 'I couldn’t find that in this document.',
        citations: [],
      });
    },
  );

  it('quotes three sentences in source order and marks the gap', async () => {
    const { text } = await askAboutNotes('Do vertigo attacks need surgery?');

    expect(text).toContain('“Ménière disease causes vertigo. Attacks last for hours. … Surgery is rare.”');
  });

  it.each([
    ['a bullet by its heading', 'What is the antidote for warfarin?', 'vitamin K'],
    ['a table row', 'What is the onset of glargine?', '2 hours'],
    ['a word without its case and accents', 'what is MENIERE?', 'Ménière disease'],
    ['a misspelled word', 'Is cafeine bad?', 'Caffeine makes it worse.'],
  ])('finds %s', async (_name, question, expected) => {
    const { citations } = await askAboutNotes(question);

    expect(citations[0]?.quote).toContain(expected);
  });

  it.each([
    ['lead-in', 'What are the signs of an ear infection?', 'include:”\n• Pain\n• Fever\n• Discharge'],
    ['heading', 'Tell me about heparin', '\n• Antidote: protamine sulfate\n• Monitor the aPTT'],
  ])('quotes the list under a matching %s', async (_name, question, expected) => {
    const { text } = await askAboutNotes(question);

    expect(text).toContain(expected);
  });

  it('takes the subject of a follow-up from the earlier question', async () => {
    const { citations } = await askAboutNotes('And its antidote?', [
      { role: 'user', text: 'What is warfarin?' },
    ]);

    expect(citations[0]?.quote).toBe('Antidote: vitamin K');
  });

  it('summarizes the course', async () => {
    const { text } = await askAboutSample('Summarize this');

    expect(text.split('\n')).toEqual([
      'This course has 2 lessons:',
      '• Giving Cardiol',
      '• Storing Renalix',
      '',
      'Key points:',
      '• The starting dose is 0.5 mg.',
      '• Store each 5 mg vial in the refrigerator.',
    ]);
  });

  it('describes a lesson and cites its takeaway', async () => {
    expect(await askAboutSample('What is lesson 2 about?')).toEqual({
      text: 'Lesson 2 is about “Storing Renalix”. It covers storage.\n\nKey points:\n• Store each 5 mg vial in the refrigerator.',
      citations: [{ blockIndex: 4, pageNumber: 3, quote: 'Store each 5 mg vial in the refrigerator.' }],
    });
  });

  it('searches only the lesson that the question names', async () => {
    const { citations } = await askAboutSample('What does lesson 2 say about the pulse?');

    expect(citations).toEqual([]);
  });

  it('says when the named lesson does not exist', async () => {
    const { text } = await askAboutSample('What is lesson 9 about?');

    expect(text).toBe('There is no lesson 9. This course ends with lesson 2.');
  });
});
