interface FactBase {
  /** One self-contained statement as a host says it: one or more whole sentences. */
  text: string;
  /** The blocks that `text` draws on, the main one first. */
  blockIndexes: number[];
  /** The headings and parent list labels above the fact, outermost first, without numbering. */
  headingPath: string[];
}

export type StatementKind = 'rule' | 'cause' | 'contrast' | 'example' | 'statement';

export interface StatementFact extends FactBase {
  kind: StatementKind;
  /** Set when `text` opens with a label that it does not define, as in "Calcium: 9 mg/dL". */
  label?: string;
}

export interface DefinitionFact extends FactBase {
  kind: 'definition';
  term: string;
  /** What the source says of `term`, without the term and the linking verb. */
  definition: string;
}

export interface ListFact extends FactBase {
  kind: 'list';
  /** The sentence, parent item or heading that introduces the items, without a final colon. */
  leadIn: string;
  items: string[];
  /** The part of `text` that speaks the items. */
  spokenItems: string;
  isOrdered: boolean;
}

export interface TableRowFact extends FactBase {
  kind: 'tableRow';
  /** The first cell names the row. */
  cells: { header: string; value: string }[];
}

/** A question that the source itself answers. `text` holds the prompt followed by the answer. */
export interface KeyedQuestionFact extends FactBase {
  kind: 'keyedQuestion';
  prompt: string;
  answer: string;
  distractors: string[];
}

export type Fact = StatementFact | DefinitionFact | ListFact | TableRowFact | KeyedQuestionFact;

/** What a fact inherits from the headings and list items above it. */
export type FactScope = Omit<FactBase, 'text'>;
