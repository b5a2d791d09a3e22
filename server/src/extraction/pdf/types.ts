export type FontStyle = 'regular' | 'bold' | 'italic' | 'monospace' | 'math' | 'dingbat';

export interface Font {
  fontFamily: string;
  fontStyle: FontStyle;
}

/** A stretch of text in one font. Coordinates are in points from the page's top left corner. */
export interface TextRun extends Font {
  text: string;
  left: number;
  right: number;
  baseline: number;
  fontSize: number;
}

/** The bounding box of a small drawn path, such as a bullet or a fraction bar. */
export interface Shape {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface RunPage {
  pageNumber: number;

  height: number;
  /** In content stream order. */
  runs: TextRun[];
  shapes: Shape[];
}

export interface PdfContent {
  kind: 'pdf';
  metadataTitle: string | null;
  pages: RunPage[];
}

/**
 * Adjacent runs on one baseline: a line of prose, or one line of a table cell. The size and family are those of
 * most characters; the style is 'regular' for a mixture.
 */
export interface Segment extends TextRun {
  /** Position of the first run in the page's content stream. */
  streamIndex: number;
  /** The bold or italic words with which `text` starts after any list marker. */
  emphasizedPrefix: string;
  hasMath: boolean;
}

export interface SegmentPage extends Omit<RunPage, 'runs' | 'shapes'> {
  segments: Segment[];
}

/** All segments on one baseline of one column. */
export interface Line extends Segment {
  pageNumber: number;
  /** More than one suggests a table row. */
  segments: Segment[];
  /** The edges of the text in the line's column. */
  columnLeft: number;
  columnRight: number;
}

/** Consecutive lines that form a paragraph, a list item or a heading. */
export interface Paragraph {
  text: string;
  lines: Line[];
  firstLine: Line;
  lastLine: Line;
}

/** The font of most of a document's text. */
export interface BodyFont {
  fontFamily: string;
  fontSize: number;
}
