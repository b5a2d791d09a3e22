import { takeWhile } from 'es-toolkit';
import type { DraftBlock } from '../draftBlock.ts';
import { stripListMarker, stripNumbering } from '../prose/markers.ts';
import { hasAddress } from './cleanText.ts';

const FRONT_MATTER_TITLES = [
  /^(?:acknowledge?ments?|preface|notes? to (?:the )?readers?|foreword|dedication|about the authors?|(?:copyright|legal) notices?|colophon|.{0,40}feedback form)$/i,
  // The document's own history.
  /^(?:errata|(?:revision|document|version) history|change ?log|record of changes|update information)$/i,
  // The document's readers and layout.
  /^(?:(?:target|intended) audience|who is it for\?|document (?:structure|organization)|requests? for information|(?:finding|for) more information.{0,40})$/i,
  /^(?:about|how to use|(?:organization|structure) of|where (?:you can|to) find) this \w+(?: \w+)?$|^what this \w+ (?:cancels|replaces)$/i,
  // A course's administration.
  /^(?:(?:course|class|some) logistics|announcements|administrivia|office hours|learning (?:objectives|outcomes|goals))$/i,
  // A drug's packaging.
  /^(?:(?:package label\W)?principal display panel.*|NDC [\d-]+)$/i,
];
const FRONT_MATTER_NOTICE =
  /^(?:keywords:|acknowledge?ments\b)|^(?:copyright )?(?:©|\(c\) \d{4})|^copyright \d{4}|\ball rights reserved\b|^ISBN\b|\bintentionally (?:left )?blank\b|^(?:written|edited|photo(?:graph)?s?) by |^revised: |\btrademarks of their respective\b|\b(?:NDC|UNII)[: -]{1,2}[\dA-Z]{4}/i;
const REFERENCES_TITLE =
  /^(?:reference list|bibliography|works cited|footnotes|endnotes|notes and references|source documents|(?:further|suggested|recommended|related) readings?|external links|see also|(?:.{0,50} and )?(?:additional|other|online) resources|related (?:articles|links|posts))$/i;
/** These are also topics, in programming and in writing, so the section must hold dated or linked sources too. */
const AMBIGUOUS_REFERENCES_TITLE = /^(?:references?|citations|resources)(?: [IV]{1,3})?$/i;
const YEAR = /\b(?:19|20)\d\d\b/;
const REFERENCE_LABEL =
  /^(?:references?|main articles?|further (?:reading|information)): |^(?:see also|also see)\b/i;
const JOURNAL_CITATION =
  /\b(?:19|20)\d\d ?; ?\d{1,4}(?: ?\(\d{1,3}\))? ?: ?\d|\bdoi: ?10\.|^\p{Lu}\p{L}{1,30}, \p{Lu}\..{0,200}\((?:19|20)\d\d\)\. /u;
const SAMPLE_BLOCK_COUNT = 10;
const MAX_NOTICE_LENGTH = 500;

export function removeFrontMatter(blocks: DraftBlock[]): DraftBlock[] {
  return removeSections(blocks, (title) => FRONT_MATTER_TITLES.some((pattern) => pattern.test(title))).filter(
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
export function removeSections(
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
  return (
    YEAR.test(text) ||
    /^\[\d+\] /.test(text) ||
    hasAddress(text) ||
    (kind === 'listItem' && !text.endsWith('.'))
  );
}
