import type { SourceBlock } from '../../extraction/types.ts';
import { createLesson } from './createLesson.ts';
import { createOutline } from './createOutline.ts';

// V8 compiles a regular expression once for Latin-1 text and again for other text, so both kinds are here.
const SENTENCES = [
  'A glacier is a mass of ice that moves under its own weight.',
  'A moraine is a ridge of rock that a glacier leaves behind.',
  'Glacier ice has a density of about 900 kg per cubic meter.',
  'Ice covers about 10% of the world’s land.',
  'A valley glacier’s ice usually moves less than 2 meters per day.',
];

/** Writes a small lesson, which loads the tagger and WordNet and compiles the patterns that a real one needs. */
export function warmUpThread(): void {
  const blocks = SENTENCES.map((text, index): SourceBlock => ({
    kind: 'paragraph',
    index,
    pageNumber: null,
    text,
  }));
  const document = { title: null, pageCount: null, blocks, skippedPages: [], isEnglish: true };
  const lesson = createOutline({ document, fallbackTitle: null, examName: null })?.lessons[0];
  if (!lesson) throw new Error('SENTENCES gave no lesson');
  createLesson({ blocks, courseTitle: lesson.title, lesson, lessonIndex: 0, lessonCount: 1, examName: null });
}
