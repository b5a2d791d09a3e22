import { takeWhile } from 'es-toolkit';
import type { DraftBlock } from '../draftBlock.ts';
import { stripListMarker, stripNumbering } from '../prose/markers.ts';
import { hasAddress } from './cleanText.ts';

const FRONT_MATTER_TITLE =
  /^(?:acknowledge?ments?|preface|notes? to (?:the )?readers?|foreword|dedication|about the authors?|(?:copyright|legal) notices?|errata|(?:revision|document|version) history|colophon|.{0,40}feedback form|(?:package label\W)?principal display panel.*)$/i;
const FRONT_MATTER_NOTICE =
  /^(?:keywords:|acknowledge?ments\b)|^(?:copyright )?(?:©|\(c\) \d{4})|^copyright \d{4}|\ball rights reserved\b|^ISBN\b|\bintentionally (?:left )?blank\b|^(?:written|edited|photo(?:graph)?s?) by /i;
const REFERENCES_TITLE =
  /^(?:reference list|bibliography|works cited|footnotes|endnotes|notes and references|source documents|(?:further|suggested|recommended|related) readings?|external links|see also|(?:.{0,50} and )?(?:additional|other|online) resources|related (?:articles|links|posts))$/i;
/** These are also topics, in programming and in writing, so the section must hold dated or linked sources too. */
const AMBIGUOUS_REFERENCES_TITLE = /^(?:references?|citations)$/i;
const YEAR = /\b(?:19|20)\d\d\b/;
const REFERENCE_LABEL =
  /^(?:references?|main articles?|further (?:reading|information)): |^(?:see also|also see)\b/i;
const JOURNAL_CITATION =
  /\b(?:19|20)\d\d ?; ?\d{1,4}(?: ?\(\d{1,3}\))? ?: ?\d|\bdoi: ?10\.|^\p{Lu}\p{L}{1,30}, \p{Lu}\..{0,200}\((?:19|20)\d\d\)\. /u;
const SAMPLE_BLOCK_COUNT = 10;
const MAX_NOTICE_LENGTH = 500;

export function removeFrontMatter(blocks: DraftBlock[]): DraftBlock[] {
  return removeSections(blocks, (title) => FRONT_MATTER_TITLE.test(title)).filter(
    (block) => !isNotice(block, FRONT_MATTER_NOTICE),
  );
}

export function removeReferences(blocks: DraftBlock[]): DraftBlock[] {
  return removeSections(blocks, isReferenceSection).filter(
    (block) => !REFERENCE_LABEL.test(block.text) && !isNotice(block, JOURNAL_CITATION),
  );
}

function isNotice({ text }: DraftBlock, pattern: RegExp): boolean {
  return text.length <= MAX_NOTICE_LENGTH && pattern.test(stripListMarker(text));
}

function isReferenceSection(title: string, firstBlocks: DraftBlock[]): boolean {
  if (REFERENCES_TITLE.test(title)) return true;
  return AMBIGUOUS_REFERENCES_TITLE.test(title) && firstBlocks.some(isSourceEntry);
}

/** Removes each heading that `isRemoved` selects, with everything under it. */
function removeSections(
  blocks: DraftBlock[],
  isRemoved: (title: string, firstBlocks: DraftBlock[]) => boolean,
): DraftBlock[] {
  let removedLevel = Infinity;
  return blocks.filter((block, index) => {
    if (block.kind === 'heading' && block.level <= removedLevel) {
      const title = stripNumbering(block.text).replace(/:$/, '');
      const firstBlocks = takeWhile(
        blocks.slice(index + 1, index + 1 + SAMPLE_BLOCK_COUNT),
        (next) => next.kind !== 'heading' || next.level > block.level,
      );
      removedLevel = isRemoved(title, firstBlocks) ? block.level : Infinity;
    }
    return removedLevel === Infinity;
  });
}

/** A link's text is a title, so it has no closing period. */
function isSourceEntry({ kind, text }: DraftBlock): boolean {
  return YEAR.test(text) || hasAddress(text) || (kind === 'listItem' && !text.endsWith('.'));
}
