import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { ExtractiveAnswerer } from '../../src/content/extractive/answers/ExtractiveAnswerer.ts';
import type { Answer } from '../../src/content/types.ts';
import type { SourceBlock } from '../../src/extraction/types.ts';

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
    for (const { question, paragraphIndex, answers } of article.questions) {
      const { text, citations } = await askQuestion(answerer, article, question);
      citationResults.push(citations[0]?.blockIndex === paragraphIndex);
      goldAnswerResults.push(citations.length > 0 && answers.some((goldAnswer) => text.includes(goldAnswer)));
    }
    for (const { question } of articles
      .filter((other) => other !== article)
      .flatMap((other) => other.questions)) {
      const { citations } = await askQuestion(answerer, article, question);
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

function askQuestion(answerer: ExtractiveAnswerer, article: Article, question: string): Promise<Answer> {
  const loadBlocks = async (): Promise<SourceBlock[]> =>
    article.paragraphs.map((text, index) => ({ kind: 'paragraph', index, pageNumber: null, text }));
  return answerer.answerQuestion({
    documentId: article.title,
    loadBlocks,
    lessons: [],
    history: [],
    question,
    examName: null,
  });
}

function formatRate(label: string, results: boolean[]): string {
  const passCount = results.filter(Boolean).length;
  const percentage = results.length === 0 ? 0 : (100 * passCount) / results.length;
  return `${label}: ${percentage.toFixed(1)}% (${passCount} of ${results.length})`;
}
