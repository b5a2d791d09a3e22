import { NUMERIC_VALUE } from '../facts/describeRow.ts';
import type { Fact } from '../facts/types.ts';
import { mentionsTopic } from '../language/mentionsTopic.ts';
import { splitSentences } from '../language/splitSentences.ts';
import { capitalizeSentence, formatSentence, removeParentheticals } from '../language/words.ts';
import { askAboutFact } from '../questions/askAboutFact.ts';
import { findInstructionObject, findNamedSubject } from '../questions/findNamedSubject.ts';
import type { HostQuestion } from '../questions/types.ts';
import { getFactName, wordTopic } from './describeTopic.ts';
import type { TopicChange } from './findTopicChange.ts';
import type { PhraseBook } from './PhraseBook.ts';
import * as phrases from './phrases.ts';
import { readHeading, type Topic } from './readHeading.ts';
import { splitOffLabel } from './splitOffLabel.ts';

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
const LEADING_ARTICLE = /^(?:an?|the) /;
const MEANING_QUESTION = /^What does .* mean\?$/;

/** Words the asking host's turns for one lesson, and never repeats a question. */
export class Interviewer {
  private readonly usedKeys = new Set<string>();

  constructor(
    private readonly lessonTitle: string,
    private readonly phraseBook: PhraseBook,
  ) {}

  /** Returns a question made from the fact's own words, or one about the term that it explains. */
  askSpecificQuestion(fact: Fact, previous: Fact | undefined): Question | undefined {
    const questions = askAboutFact(fact);
    const question = questions.find(({ technique, text }) => technique === 'keyed' || this.claim(text));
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
    const subject = object ?? findNamedSubject(sentence);
    if (!subject || mentionsTopic(this.lessonTitle, subject) || !this.claim(subject)) return undefined;
    const statementTemplates = OBLIGATION.test(sentence) ? phrases.RULE_QUESTIONS : phrases.TOPIC_QUESTIONS;
    const text = this.phraseBook.takePhrase(object ? phrases.ADVICE_QUESTIONS : statementTemplates, subject);
    return text ? { technique: 'open', text: this.phraseBook.usage.matchFirstWord(text, fact) } : undefined;
  }

  /** Returns a heading that is a question, or an open question about any other heading. */
  askAboutTopic(topic: Topic): Question | undefined {
    if (topic.form === 'title' || !this.claim(`${topic.name} ${topic.owner ?? ''}`.trim())) return undefined;
    const text =
      topic.form === 'question'
        ? capitalizeSentence(topic.name)
        : this.phraseBook.takePhrase(phrases.TOPIC_QUESTIONS, wordTopic(topic, this.phraseBook));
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
    const parentSentence = parent && this.announce(parent, TOPIC_TEMPLATES[kind]);
    const isNamed = mentionsTopic(question, `${topic.name} ${topic.owner ?? ''}`);
    // Before a question, a heading that is a question or a list of topics only distracts.
    const isDistracting = question !== '' && (topic.form === 'question' || topic.name.includes(';'));
    const isSkipped = isNamed || isDistracting || (kind === 'resumed' && topic.form !== 'phrase');
    const topicSentence =
      !isSkipped && this.announce(topic, parent ? phrases.FIRST_SUBTOPIC : TOPIC_TEMPLATES[kind]);
    return [parentSentence, topicSentence].filter(Boolean).join(' ');
  }

  private askStockQuestion(templates: string[]): Question | undefined {
    const text = this.phraseBook.takePhrase(templates);
    return text ? { technique: 'open', text } : undefined;
  }

  private announce(topic: Topic, templates: string[]): string {
    const sentence =
      topic.form === 'phrase'
        ? this.phraseBook.takePhrase(templates, wordTopic(topic, this.phraseBook))
        : this.phraseBook.takePhrase(phrases.SECTION_TITLES, this.wordTitle(topic));
    return sentence ?? formatSentence(topic.name);
  }

  private wordTitle({ name }: Topic): string {
    const title = this.phraseBook.usage.matchCase(name);
    return title.endsWith('?') ? title : `${title}.`;
  }

  /** "What does … mean?" is a stock phrase too, and a run of "What is …?" is dull. */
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
    if (!name || topic?.form !== 'phrase' || topic.name !== removeParentheticals(name) || !this.claim(name))
      return undefined;
    const phrase = this.phraseBook.usage.wordPhrase(topic.name);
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
    return question && text && this.claim(text) ? { technique: question.technique, text } : undefined;
  }

  /** Returns false when `text` has been used before. */
  private claim(text: string): boolean {
    const key = text.toLowerCase().replace(LEADING_ARTICLE, '');
    const isNew = !this.usedKeys.has(key);
    this.usedKeys.add(key);
    return isNew;
  }
}
