import { isAspectTitle } from '../../partition/titleText.ts';
import type { Fact } from '../facts/types.ts';
import { mentionsTopic } from '../language/mentionsTopic.ts';
import { parseClause } from '../language/parseClause.ts';
import { isNounPhrase } from '../language/phraseShape.ts';
import { countWords, formatSentence, removeParentheticals } from '../language/words.ts';
import { askAboutFact } from '../questions/askAboutFact.ts';
import { findNamedSubject } from '../questions/findNamedSubject.ts';
import { describeTopic, getFactName } from './describeTopic.ts';
import type { TopicChange } from './findTopicChange.ts';
import type { PhraseBook } from './PhraseBook.ts';
import * as phrases from './phrases.ts';

const MAX_REPEATED_TOPIC_WORD_COUNT = 5;
const OPENING_WHAT = /^What /;

/** Words the asking host's turns for one lesson, and never repeats a question. */
export class Interviewer {
  private readonly usedKeys = new Set<string>();

  constructor(
    private readonly facts: Fact[],
    private readonly phraseBook: PhraseBook,
  ) {}

  /** Returns a question made from the fact's own words, or one about the term that it explains. */
  askSpecificQuestion(fact: Fact, previous: Fact | undefined): string | undefined {
    const question = askAboutFact(fact).find(
      ({ technique, text }) => technique === 'keyed' || this.claim(text),
    );
    if (question?.term && previous?.kind === 'definition') {
      return this.fillTemplate(phrases.DEFINITION_QUESTIONS, question.term) ?? question.text;
    }
    if (question?.technique === 'action' && this.hasEarlierFactOnSubject(fact)) {
      return question.text.replace(OPENING_WHAT, 'What else ');
    }
    const name = getFactName(fact);
    if (question || name === undefined || !isNounPhrase(name) || !this.claim(name)) return question?.text;
    return this.fillTemplate(phrases.TERM_QUESTIONS, removeParentheticals(name));
  }

  /** Returns an open question about the fact's grammatical subject, if other facts mention it too. */
  askAboutSubject(fact: Fact): string | undefined {
    const subject = findNamedSubject(fact.text);
    if (!subject) return undefined;
    const recurs = this.facts.some(
      (other) => other !== fact && other.text.toLowerCase().includes(subject.toLowerCase()),
    );
    return recurs && this.claim(subject) ? this.fillTemplate(phrases.TOPIC_QUESTIONS, subject) : undefined;
  }

  askFollowUp(fact: Fact): string | undefined {
    const topic = describeTopic(fact.headingPath);
    const isRepeatable = topic !== undefined && countWords(topic) <= MAX_REPEATED_TOPIC_WORD_COUNT;
    const question =
      isRepeatable && isNounPhrase(topic) && this.fillTemplate(phrases.FOLLOW_UP_QUESTIONS, topic);
    return question || this.phraseBook.takePhrase(phrases.CONTINUATION_QUESTIONS);
  }

  askForMoreItems(): string | undefined {
    return this.phraseBook.takePhrase(phrases.LIST_CONTINUATION_QUESTIONS);
  }

  /** Announces a topic, unless `question` already names it, and asks about it when there is no `question`. */
  openTopic({ kind, topic, parent }: TopicChange, question: string | undefined): string {
    const parentTransition =
      parent && this.announce(kind === 'first' ? phrases.FIRST_TOPIC : phrases.NEXT_TOPIC, parent);
    const topicQuestion = question ?? this.askAboutTopic(topic, kind);

    if (topicQuestion && (topicQuestion === topic || mentionsTopic(topicQuestion, topic)))
      return joinSentences(parentTransition, topicQuestion);
    const templates = {
      first: phrases.FIRST_TOPIC,
      next: phrases.NEXT_TOPIC,
      resumed: phrases.RESUMED_TOPIC,
    }[kind];
    const transition = this.announce(parent ? phrases.FIRST_SUBTOPIC : templates, topic);
    return joinSentences(parentTransition, transition, topicQuestion);
  }

  private askAboutTopic(topic: string, kind: TopicChange['kind']): string | undefined {
    const isNew = this.claim(topic);
    if (topic.endsWith('?')) return isNew && kind !== 'resumed' ? topic : undefined;
    if (!isNounPhrase(topic) || isAspectTitle(topic) || topic.includes(':'))
      return this.phraseBook.takePhrase(phrases.OPENING_QUESTIONS);
    return this.fillTemplate(
      kind === 'resumed' && !isNew ? phrases.FOLLOW_UP_QUESTIONS : phrases.TOPIC_QUESTIONS,
      topic,
    );
  }

  private hasEarlierFactOnSubject(fact: Fact): boolean {
    const subject = parseClause(fact.text)?.subject;
    const earlierFacts = this.facts.slice(0, this.facts.indexOf(fact));
    return (
      subject !== undefined &&
      earlierFacts.some(
        ({ text }) => text.startsWith(`${subject} `) && parseClause(text)?.verb.lemma !== 'be',
      )
    );
  }

  private announce(templates: string[], topic: string): string {
    return formatSentence(this.fillTemplate(templates, topic) ?? topic);
  }

  private fillTemplate(templates: string[], subject: string): string | undefined {
    return this.phraseBook.takePhrase(templates, this.phraseBook.matchCase(subject));
  }

  /** Returns false when `text` has been used before. */
  private claim(text: string): boolean {
    const isNew = !this.usedKeys.has(text.toLowerCase());
    this.usedKeys.add(text.toLowerCase());
    return isNew;
  }
}

function joinSentences(...sentences: (string | undefined)[]): string {
  return sentences.filter(Boolean).join(' ');
}
