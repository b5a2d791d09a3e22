import type { DraftBlock } from '../draftBlock.ts';
import { stripListMarker, stripNumbering } from '../prose/markers.ts';

const FRONT_MATTER_TITLE =
  /^(?:acknowledge?ments?|preface|notes? to (?:the )?readers?|foreword|dedication|about the authors?|(?:copyright|legal) notices?|disclaimer|errata|keywords|(?:revision|document|version) history|colophon|.{0,40}feedback form|(?:package label\W)?principal display panel.*)$/i;
const FRONT_MATTER_NOTICE =
  /^(?:keywords:|acknowledge?ments\b)|^(?:copyright )?(?:©|\(c\) \d{4})|^copyright \d{4}|\ball rights reserved\b|^ISBN\b|\bintentionally (?:left )?blank\b|^(?:written|edited|photo(?:graph)?s?) by /i;
const REFERENCES_TITLE =
  /^(?:references?(?: list)?|bibliography|works cited|citations|footnotes|endnotes|notes and references|source documents|(?:further|suggested|recommended|related) readings?|external links|see also|(?:.{0,50} and )?(?:additional|other|online) resources|related (?:articles|links|posts))$/i;
const REFERENCE_LABEL =
  /^(?:references?|main articles?|further (?:reading|information)): |^(?:see also|also see)\b/i;
const JOURNAL_CITATION =
  /\b(?:19|20)\d\d ?; ?\d{1,4}(?: ?\(\d{1,3}\))? ?: ?\d|\bdoi: ?10\.|^\p{Lu}\p{L}{1,30}, \p{Lu}\..{0,200}\((?:19|20)\d\d\)\. /u;
const MAX_NOTICE_LENGTH = 500;

export function removeFrontMatter(blocks: DraftBlock[]): DraftBlock[] {
  return removeSections(blocks, FRONT_MATTER_TITLE).filter((block) => !isNotice(block, FRONT_MATTER_NOTICE));
}

export function removeReferences(blocks: DraftBlock[]): DraftBlock[] {
  return removeSections(blocks, REFERENCES_TITLE).filter(
    (block) => !REFERENCE_LABEL.test(block.text) && !isNotice(block, JOURNAL_CITATION),
  );
}

function isNotice({ text }: DraftBlock, pattern: RegExp): boolean {
  return text.length <= MAX_NOTICE_LENGTH && pattern.test(stripListMarker(text));
}

/** Removes each heading that matches `titlePattern`, with everything under it. */
function removeSections(blocks: DraftBlock[], titlePattern: RegExp): DraftBlock[] {
  let removedLevel = Infinity;
  return blocks.filter((block) => {
    if (block.kind === 'heading' && block.level <= removedLevel) {
      removedLevel = titlePattern.test(stripNumbering(block.text).replace(/:$/, '')) ? block.level : Infinity;
    }
    return removedLevel === Infinity;
  });
}
