import { readFile } from 'node:fs/promises';
import { basename, extname } from 'node:path';
import type { ContentGenerator } from '../../src/content/types.ts';
import { extractDocument } from '../../src/extraction/extractDocument.ts';
import { MaterialError } from '../../src/extraction/MaterialError.ts';
import type { Source } from '../../src/extraction/types.ts';
import { findRunningLines } from './findRunningLines.ts';
import type { EvaluatedCourse } from './types.ts';

export const SOURCE_EXTENSIONS = ['.pdf', '.html', '.md', '.txt'];

/** Runs the pipeline on one file, up to but not including synthesis. Rejects with a MaterialError on refusal. */
export async function generateCourse(
  filePath: string,
  generator: ContentGenerator,
): Promise<EvaluatedCourse> {
  const fileName = basename(filePath);
  const source = await readSource(filePath);
  const document = await extractDocument(source);
  if (!document.isEnglish) throw new MaterialError('unsupportedLanguage', `${fileName} is not in English`);
  const outline = await generator.generateOutline({ document, fallbackTitle: fileName, examName: null });
  const lessons = await Promise.all(
    outline.lessons.map(async (lesson, lessonIndex) => {
      const request = {
        blocks: document.blocks,
        courseTitle: outline.title,
        lesson,
        lessonIndex,
        lessonCount: outline.lessons.length,
        examName: null,
      };
      return { fileName, request, content: await generator.generateLesson(request) };
    }),
  );
  const runningLines = source.kind === 'pdf' ? await findRunningLines(source.data) : [];
  return { fileName, document, outline, lessons, runningLines };
}

async function readSource(filePath: string): Promise<Source> {
  const data = await readFile(filePath);
  const extension = extname(filePath).toLowerCase();
  if (extension === '.pdf') return { kind: 'pdf', data };
  const text = data.toString('utf8');
  return extension === '.html'
    ? { kind: 'html', html: text, url: 'https://example.com/' }
    : { kind: 'text', text };
}
