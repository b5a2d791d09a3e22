import { NOT_FOUND_ANSWER } from '../../retrieval/notFoundAnswer.ts';
import { parseQuestion } from '../../retrieval/parseQuestion.ts';
import { PassageIndexCache } from '../../retrieval/PassageIndexCache.ts';
import { searchPassages } from '../../retrieval/searchPassages.ts';
import type { Answer, AnswerRequest } from '../../types.ts';
import { describeMissingLesson, summarizeCourse, summarizeLesson } from './overviews.ts';
import { quotePassage } from './quotePassage.ts';

// A passage that holds less of the question's term weight than this is about something else.
const MIN_COVERAGE = 1 / 3;

/** Answers by quoting the document, so it can miss an answer but cannot invent one. */
export class ExtractiveAnswerer {
  private readonly indexCache = new PassageIndexCache();

  async answerQuestion(request: AnswerRequest): Promise<Answer> {
    const { lessons } = request;
    const { isOverview, lessonNumber, lesson, searchText, subjectText } = parseQuestion(request);
    if (lessonNumber !== null && !lesson) return describeMissingLesson(lessonNumber, lessons.length);

    const index = await this.indexCache.getIndex(request);
    if (isOverview)
      return lesson
        ? summarizeLesson(index, lesson, `Lesson ${lessonNumber}`)
        : summarizeCourse(index, lessons);

    const matches = searchPassages(index, searchText, { range: lesson, subjectText });
    const bestMatch = matches.find((match) => match.coverage >= MIN_COVERAGE);
    return bestMatch ? quotePassage(bestMatch) : NOT_FOUND_ANSWER;
  }
}
