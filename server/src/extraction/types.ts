interface BlockBase {
  /** Position in the document's block array. Turns, questions and answers cite a block by this index. */
  index: number;
  /** The 1-based physical page on which the block starts; null for pasted text and web articles. */
  pageNumber: number | null;
  /** Set when the block continues onto a later page. */
  lastPageNumber?: number;
  /** The block's readable content, without markup. */
  text: string;
}

export interface HeadingBlock extends BlockBase {
  kind: 'heading';
  /** 1 is the outermost level. */
  level: number;
}

export interface ParagraphBlock extends BlockBase {
  kind: 'paragraph';
  /** The emphasized term or run-in heading with which `text` starts, if any. */
  label?: string;
}

export interface ListItemBlock extends BlockBase {
  kind: 'listItem';
  /** 0 is a top-level item. */
  depth: number;
  isOrdered: boolean;
  /** The emphasized term or run-in heading with which `text` starts, if any. */
  label?: string;
}

export interface TableRowBlock extends BlockBase {
  kind: 'tableRow';
  cells: { header: string; value: string }[];
}

/** A question whose answer the source gives. `text` holds the prompt and the answer, never a distractor. */
export interface QuestionBlock extends BlockBase {
  kind: 'question';
  prompt: string;
  answer: string;
  distractors: string[];
}

export type SourceBlock = HeadingBlock | ParagraphBlock | ListItemBlock | TableRowBlock | QuestionBlock;

export const SKIP_REASONS = [
  'frontMatter',
  'contents',
  'references',
  'noText',
  'duplicate',
  'unansweredQuestions',
  'nothingToTeach',
] as const;

export type SkipReason = (typeof SKIP_REASONS)[number];

export interface SkippedPage {
  pageNumber: number;
  reason: SkipReason;
}

export interface ExtractedDocument {
  /** The title that the source gives itself, if any. */
  title: string | null;
  pageCount: number | null;
  blocks: SourceBlock[];
  skippedPages: SkippedPage[];
  isEnglish: boolean;
}

export type Source =
  | { kind: 'pdf'; data: Uint8Array }
  | { kind: 'text'; text: string }
  | { kind: 'html'; html: string; url: string };

export interface DocumentExtractor {
  /** Rejects with a MaterialError when the source is refused. */
  extractDocument(source: Source): Promise<ExtractedDocument>;
  /** Loads in advance what the first call would otherwise wait for. */
  warmUp?(): Promise<void>;
  close(): Promise<void>;
}
