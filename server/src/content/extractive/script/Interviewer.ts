import { NUMERIC_VALUE } from '../facts/describeRow.ts';
import type { Fact } from '../facts/types.ts';
import { mentionsTopic } from '../language/mentionsTopic.ts';
import { splitSentences } from '../language/splitSentences.ts';
import { capitalizeSentence, formatSentence, removeParentheticals } from '../language/words.ts';
import { askAboutFact } from '../questions/askAboutFact.ts';
import { findInstructionObject, findTopicSubject } from '../questions/findTopicSubject.ts';
import type { HostQuestion } from '../questions/types.ts';
import { removeArticle } from '../terms/articles.ts';
import { formatTopic } from './describeTopic.ts';
import type { TopicChange } from './findTopicChange.ts';
import type { PhraseBook } from './PhraseBook.ts';
import * as phrases from './phrases.ts';
import { readHeading, type Topic } from './readHeading.ts';
import { getFactName, splitOffLabel } from './splitOffLabel.ts';

export interface Question {
  text: string;
  /** 'label' asks about the fact's term, and 'open' about its subject or heading. */
  technique: HostQuestion['technique'] | 'label' | 'open';
}

const TOPIC_TEMPLATES = {
  first: phrases.FIRST_TOPIC,
  next: phrases.NEXT_TOPIC,
  resumed: phrases.RESUMED_TOPIC,
};
const REPEATABLE_QUESTION = /^What (?!is |are |was |were |happen)/;
const OBLIGATION = /^[^,;]*\b(?:must|shall|should)\b/;
const MEANING_QUESTION = /^What does .* mean\?$/;

/** Formats the asking host's turns for one lesson, and never repeats a question. */
export class Interviewer {
  private readonly usedKeys = new Set<string>();

  constructor(
    private readonly lessonTitle: string,
    private readonly phraseBook: PhraseBook,
  ) {}

  /** Returns a question made from the fact's own words, or one about the term that it explains. */
  askSpecificQuestion(fact: Fact, previous: Fact | undefined): Question | undefined {
    const questions = askAboutFact(fact);
    const question = questions.find(({ technique, text }) => technique === 'keyed' || this.reserveText(text));
    if (!question) return this.askAboutLabel(fact) ?? this.askAgain(questions);
    const text = question.term
      ? this.varyDefinitionQuestion(question.text, question.term, previous)
      : question.text;
    return text
      ? { technique: question.technique, text: this.phraseBook.usage.matchFirstWord(text, fact) }
      : undefined;
  }

  /** Returns an open question about what the fact's first sentence is about, so the fact always answers it. */
  askOpenQuestion(fact: Fact): Question | undefined {
    const [sentence = fact.text] = splitSentences(fact.text);
    if (splitOffLabel(fact)) return undefined;
    const object = findInstructionObject(sentence);
    const subject = object ?? findTopicSubject(sentence);
    if (!subject || mentionsTopic(this.lessonTitle, subject) || !this.reserveText(subject)) return undefined;
    const statementTemplates = OBLIGATION.test(sentence) ? phrases.RULE_QUESTIONS : phrases.TOPIC_QUESTIONS;
    const text = this.phraseBook.takePhrase(object ? phrases.ADVICE_QUESTIONS : statementTemplates, subject);
    return text ? { technique: 'open', text: this.phraseBook.usage.matchFirstWord(text, fact) } : undefined;
  }

  /** Returns a heading that is a question, or an open question about any other heading. */
  askAboutTopic(topic: Topic): Question | undefined {
    if (topic.form === 'title' || !this.reserveText(`${topic.name} ${topic.owner ?? ''}`.trim()))
      return undefined;
    const text =
      topic.form === 'question'
        ? capitalizeSentence(topic.name)
        : this.phraseBook.takePhrase(phrases.TOPIC_QUESTIONS, formatTopic(topic, this.phraseBook));
    return text ? { technique: 'open', text } : undefined;
  }

  askForMoreItems(): Question | undefined {
    return this.askStockQuestion(phrases.LIST_CONTINUATION_QUESTIONS);
  }

  /** Names no subject, so that any fact of the current section answers it. */
  askFollowUp(): Question | undefined {
    return this.askStockQuestion(phrases.FOLLOW_UP_QUESTIONS);
  }

  /** Announces the topics that `question` does not name itself. Returns '' when there are none. */
  announceTopics({ kind, topic, parent }: TopicChange, question = ''): string {
    const parentSentence = parent && this.announceTopic(parent, TOPIC_TEMPLATES[kind]);
    const isNamed = mentionsTopic(question, `${topic.name} ${topic.owner ?? ''}`);
    // Before a question, a heading that is a question or a list of topics only distracts.
    const isDistracting = question !== '' && (topic.form === 'question' || topic.name.includes(';'));
    const isSkipped = isNamed || isDistracting || (kind === 'resumed' && topic.form !== 'phrase');
    const topicSentence =
      !isSkipped && this.announceTopic(topic, parent ? phrases.FIRST_SUBTOPIC : TOPIC_TEMPLATES[kind]);
    return [parentSentence, topicSentence].filter(Boolean).join(' ');
  }

  private askStockQuestion(templates: string[]): Question | undefined {
    const text = this.phraseBook.takePhrase(templates);
    return text ? { technique: 'open', text } : undefined;
  }

  private announceTopic(topic: Topic, templates: string[]): string {
    const sentence =
      topic.form === 'phrase'
        ? this.phraseBook.takePhrase(templates, formatTopic(topic, this.phraseBook))
        : this.phraseBook.takePhrase(phrases.SECTION_TITLES, this.formatTitle(topic));
    return sentence ?? formatSentence(topic.name);
  }

  private formatTitle({ name }: Topic): string {
    const title = this.phraseBook.usage.matchCase(name);
    return title.endsWith('?') ? title : `${title}.`;
  }

  /** "What does … mean?" is a stock phrase too, and a run of "What is …?" is repetitive. */
  private varyDefinitionQuestion(
    question: string,
    term: string,
    previous: Fact | undefined,
  ): string | undefined {
    const phrase = this.phraseBook.usage.matchCase(term);
    if (MEANING_QUESTION.test(question))
      return this.phraseBook.takePhrase(phrases.DEFINITION_QUESTIONS, phrase);
    const variation =
      previous?.kind === 'definition' && this.phraseBook.takePhrase(phrases.DEFINITION_QUESTIONS, phrase);
    return variation || question.replace(term, () => phrase);
  }

  private askAboutLabel(fact: Fact): Question | undefined {
    const name = getFactName(fact);
    // A bare figure, such as "5 mg", is no subject to ask about.
    const topic = name === undefined || NUMERIC_VALUE.test(name) ? undefined : readHeading(name);
    if (
      !name ||
      topic?.form !== 'phrase' ||
      topic.name !== removeParentheticals(name) ||
      !this.reserveText(name)
    )
      return undefined;
    const phrase = this.phraseBook.usage.formatPhrase(topic.name);
    const hasFigures =
      fact.kind === 'tableRow' && fact.cells.slice(1).every(({ value }) => NUMERIC_VALUE.test(value));
    const text =
      this.phraseBook.takePhrase(hasFigures ? phrases.FIGURE_QUESTIONS : [], phrase) ??
      this.phraseBook.takePhrase(phrases.TERM_QUESTIONS, phrase) ??
      this.phraseBook.takePhrase(phrases.TOPIC_QUESTIONS, phrase);
    return text ? { technique: 'label', text } : undefined;
  }

  /** A second fact that answers "What can ice cause?" follows "What else can ice cause?". */
  private askAgain(questions: HostQuestion[]): Question | undefined {
    const question = questions.find(
      ({ technique, text }) => ['object', 'action'].includes(technique) && REPEATABLE_QUESTION.test(text),
    );
    const text = question?.text.replace('What ', 'What else ');
    return question && text && this.reserveText(text) ? { technique: question.technique, text } : undefined;
  }

  /** Records `text` as used. Returns false when it was used before. */
  private reserveText(text: string): boolean {
    const key = removeArticle(text).toLowerCase();
    const isNew = !this.usedKeys.has(key);
    this.usedKeys.add(key);
    return isNew;
  }
}
