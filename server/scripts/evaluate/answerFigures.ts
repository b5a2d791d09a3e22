import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { ExtractiveAnswerer } from '../../src/content/extractive/answers/ExtractiveAnswerer.ts';
import { splitWords } from '../../src/content/retrieval/extractTerms.ts';
import type { Answer } from '../../src/content/types.ts';
import { extractDocument } from '../../src/extraction/extractDocument.ts';
import type { SourceBlock } from '../../src/extraction/types.ts';
import { formatRate } from './formatRate.ts';

const OPENING_WORD_COUNT = 6;

const articleSchema = z.object({
  title: z.string(),
  paragraphs: z.array(z.string()),
  questions: z.array(
    z.object({ question: z.string(), paragraphIndex: z.int(), answers: z.array(z.string()) }),
  ),
});

type Article = z.infer<typeof articleSchema>;

/** Measures the built-in Ask AI on the JSON articles of `directory` and returns one line for each figure. */
export async function measureAnswerFigures(directory: string): Promise<string[]> {
  const articles = await readArticles(directory);
  const answerer = new ExtractiveAnswerer();
  const citationResults: boolean[] = [];
  const goldAnswerResults: boolean[] = [];
  const refusalResults: boolean[] = [];

  for (const article of articles) {
    const { blocks } = await extractDocument({ kind: 'text', text: article.paragraphs.join('\n\n') });
    for (const { question, paragraphIndex, answers } of article.questions) {
      const { text, citations } = await askQuestion(answerer, article.title, blocks, question);
      const [citedBlock] = citations.map(({ blockIndex }) => blocks[blockIndex]);
      citationResults.push(isBlockFromParagraph(citedBlock, article.paragraphs[paragraphIndex]));
      goldAnswerResults.push(citations.length > 0 && answers.some((goldAnswer) => text.includes(goldAnswer)));
    }
    for (const { question } of articles
      .filter((other) => other !== article)
      .flatMap((other) => other.questions)) {
      const { citations } = await askQuestion(answerer, article.title, blocks, question);
      refusalResults.push(citations.length === 0);
    }
  }

  return [
    formatRate('First citation is the right paragraph', citationResults),
    formatRate('Answer holds a gold answer', goldAnswerResults),
    formatRate('Another article’s question is refused', refusalResults),
  ];
}

async function readArticles(directory: string): Promise<Article[]> {
  const fileNames = (await readdir(directory)).filter((fileName) => fileName.endsWith('.json'));
  const files = await Promise.all(fileNames.map((fileName) => readFile(join(directory, fileName), 'utf8')));
  return files.map((file) => articleSchema.parse(JSON.parse(file)));
}

function askQuestion(
  answerer: ExtractiveAnswerer,
  documentId: string,
  blocks: SourceBlock[],
  question: string,
): Promise<Answer> {
  const loadBlocks = (): Promise<SourceBlock[]> => Promise.resolve(blocks);
  return answerer.answerQuestion({
    documentId,
    loadBlocks,
    lessons: [],
    history: [],
    question,
    examName: null,
  });
}

/** Extraction removes citation markers and the like, so a block is matched to a paragraph by its opening words. */
function isBlockFromParagraph(block: SourceBlock | undefined, paragraph = ''): boolean {
  if (!block) return false;
  const openingWords = splitWords(block.text).slice(0, OPENING_WORD_COUNT);
  return splitWords(paragraph).join(' ').includes(openingWords.join(' '));
}
