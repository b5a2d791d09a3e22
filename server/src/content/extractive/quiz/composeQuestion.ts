import { capitalizeSentence, trimPunctuation } from '../language/words.ts';
import { chooseIndefiniteArticle } from '../terms/articles.ts';
import { narrowsOptions, type QuizWording } from './guards/questionGuards.ts';
import { formatDescriptionPrompt } from './text/descriptionPrompt.ts';
import { listStems } from './text/stems.ts';
import { findNamedSubject } from './text/subjects.ts';
import { prependNeededTopic, prependTopic, isScopeHeading } from './text/topic.ts';
import { BLANK, TERM_TECHNIQUES, type FactQuestion, type Proposal, type Technique } from './types.ts';

const MIN_DESCRIPTION_STEM_COUNT = 4;
const MIN_UNNAMED_STEM_COUNT = 10;
const ASIDE = / \((?:e\.g\.|i\.e\.)[^()_]*\)/g;
const BLANK_LABEL = new RegExp(`^${BLANK}: ([^_]+)\\.$`);
const TITLE_CASE = /^(?:an? )?\p{Lu}\S*(?: (?:of|for|or|and|\p{Lu}\S*))* \p{Lu}\p{Ll}+$/u;
const LOWER_CASE_WORD = /(?<= )\p{Ll}{4}\S*/gu;
const ARTICLE_AND_BLANK = new RegExp(String.raw`\b(?:an?|^An?) ${BLANK}`);

/** `topics` are the headings that could scope the question, innermost first. */
export function composeQuestion(proposal: Proposal, distractors: string[], topics: string[]): FactQuestion {
  const { technique, fact, conceptName, prompt, correctOption, explanation } = proposal;
  const wording = moveArticleIntoOptions({
    prompt: prompt
      .replace(ASIDE, '')
      .replace(BLANK_LABEL, (_, description: string) => formatDescriptionPrompt(correctOption, description)),
    correctOption,
    distractors,
  });
  const promptTopic = listNeededTopics(proposal, topics).find(
    (topic) => !narrowsOptions({ ...wording, prompt: topic }),
  );
  const definesAnswer = technique === 'definition' || BLANK_LABEL.test(prompt);
  const formatOption = createOptionFormatter(technique, [wording.correctOption, ...wording.distractors]);
  return {
    technique,
    fact,
    conceptName,
    prompt: prependTopic(wording.prompt, promptTopic),
    correctOption: formatOption(wording.correctOption),
    distractors: wording.distractors.map(formatOption),
    explanation: definesAnswer ? explanation : prependNeededTopic(explanation, topics[0]),
    blockIndexes: fact.blockIndexes,
  };
}

/** A short prompt needs any topic. A longer one needs only a heading that names its subject or limits it. */
function listNeededTopics({ technique, prompt, explanation }: Proposal, topics: string[]): string[] {
  if (technique === 'fullName') return [];
  const stemCount = listStems(prompt).length;
  if (TERM_TECHNIQUES.includes(technique) || BLANK_LABEL.test(prompt))
    return stemCount < MIN_DESCRIPTION_STEM_COUNT ? topics : [];
  const minStemCount = findNamedSubject(explanation) ? MIN_DESCRIPTION_STEM_COUNT : MIN_UNNAMED_STEM_COUNT;
  return stemCount < minStemCount ? topics : topics.slice(0, 1).filter(isScopeHeading);
}

/** "An ____" would rule out every option that starts with a consonant. */
function moveArticleIntoOptions(wording: QuizWording): QuizWording {
  const { prompt, correctOption, distractors } = wording;
  const articles = new Set([correctOption, ...distractors].map(chooseIndefiniteArticle));
  const hasOneBlank = prompt.indexOf(BLANK) === prompt.lastIndexOf(BLANK);
  if (articles.size === 1 || !hasOneBlank || !ARTICLE_AND_BLANK.test(prompt)) return wording;
  const addArticle = (option: string): string => `${chooseIndefiniteArticle(option)} ${option}`;
  return {
    prompt: prompt.replace(ARTICLE_AND_BLANK, BLANK),
    correctOption: addArticle(correctOption),
    distractors: distractors.map(addArticle),
  };
}

/** One name in title case among others in lower case would stand out, so all then get title case. */
function createOptionFormatter(technique: Technique, options: string[]): (option: string) => string {
  const areNames = technique === 'tableCell' || TERM_TECHNIQUES.includes(technique);
  const usesTitleCase = areNames && options.some((option) => TITLE_CASE.test(option));
  return (option) => {
    const text = capitalizeSentence(trimPunctuation(option));
    return usesTitleCase ? text.replace(LOWER_CASE_WORD, capitalizeSentence) : text;
  };
}
