import { existsSync } from 'node:fs';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { extname, join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { ExtractiveContentGenerator } from '../../src/content/extractive/ExtractiveContentGenerator.ts';
import { MaterialError } from '../../src/extraction/MaterialError.ts';
import { measureAnswerFigures } from './answerFigures.ts';
import { drawSample } from './drawSample.ts';
import { measureDurationFigures } from './durationFigures.ts';
import { formatCourse } from './formatCourse.ts';
import { formatQuestionSample, formatTurnSample } from './formatSamples.ts';
import { generateCourse, SOURCE_EXTENSIONS } from './generateCourse.ts';
import { measureQuizFigures } from './quizFigures.ts';
import { measureScriptFigures } from './scriptFigures.ts';
import type { EvaluatedCourse } from './types.ts';

const USAGE = 'Usage: npm run evaluate -- <directory> [--seed <text>] [--synthesize <lesson count>]';
const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../artifacts/evaluation', import.meta.url));
const OPTIONS = {
  seed: { type: 'string', default: '1' },
  synthesize: { type: 'string', default: '10' },
} as const;

async function evaluateDirectory(directory: string, seed: string, synthesisCount: number): Promise<void> {
  const courses = await generateCourses(directory);
  const lessons = courses.flatMap((course) => course.lessons);
  await writeReports(courses, seed);
  console.log(`\nWrote each course and the samples for seed ${seed} to ${OUTPUT_DIRECTORY}`);

  printFigures('Outlines and scripts', measureScriptFigures(courses));
  printFigures('Quizzes', measureQuizFigures(lessons.flatMap((lesson) => lesson.content.questions)));
  printFigures('Duration', await measureDurationFigures(drawSample(lessons, synthesisCount, seed)));
  const questionDirectory = join(directory, 'qa');
  if (existsSync(questionDirectory)) printFigures('Ask AI', await measureAnswerFigures(questionDirectory));
}

async function generateCourses(directory: string): Promise<EvaluatedCourse[]> {
  const generator = new ExtractiveContentGenerator();
  const courses: EvaluatedCourse[] = [];
  for (const path of (await readdir(directory, { recursive: true })).filter(isStudyMaterial).sort()) {
    try {
      const course = await generateCourse(join(directory, path), generator);
      console.log(`${path}: lessonCount ${course.lessons.length}`);
      courses.push(course);
    } catch (error) {
      if (!(error instanceof MaterialError)) throw error;
      console.log(`${path}: refused (${error.code})`);
    }
  }
  await generator.close();
  return courses;
}

function isStudyMaterial(path: string): boolean {
  return path !== 'README.md' && SOURCE_EXTENSIONS.includes(extname(path).toLowerCase());
}

async function writeReports(courses: EvaluatedCourse[], seed: string): Promise<void> {
  const lessons = courses.flatMap((course) => course.lessons);
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const course of courses)
    await writeFile(join(OUTPUT_DIRECTORY, `${course.fileName}.txt`), formatCourse(course));
  await writeFile(join(OUTPUT_DIRECTORY, 'sample-turns.txt'), formatTurnSample(lessons, seed));
  await writeFile(join(OUTPUT_DIRECTORY, 'sample-questions.txt'), formatQuestionSample(lessons, seed));
}

function printFigures(title: string, lines: string[]): void {
  if (lines.length > 0) console.log([`\n${title}`, ...lines].join('\n  '));
}

const { positionals, values } = parseArgs({ options: OPTIONS, allowPositionals: true });
const [directory] = positionals;
const synthesisCount = Number(values.synthesize);
if (directory && existsSync(directory) && Number.isInteger(synthesisCount) && synthesisCount >= 0) {
  await evaluateDirectory(resolve(directory), values.seed, synthesisCount);
} else {
  console.error(`${USAGE}\n<directory> must exist, and <lesson count> must be a non-negative integer.`);
  process.exitCode = 1;
}
