/** The lowercase words and hyphenated compounds that a document spells out within a line. */
export type Vocabulary = ReadonlySet<string>;

const WORD_OR_COMPOUND = /\p{L}+(?:-\p{L}+)?/gu;
const LINE_END_HYPHEN = /\p{L}[-‐]$/u;
const ATTACHED_SEPARATOR = /\S[-‐–—/\u00AD]$/;
const SUSPENDED_HYPHEN_CONJUNCTION = /^(?:and|or|to)$/;
const COMPOUND_PREFIX =
  /^(?:self|non|well|high|low|long|short|cross|half|full|all|anti|two|three|four|third)$/;
const COMPOUND_SUFFIX =
  /^(?:based|related|specific|free|wide|level|term|like|only|risk|dependent|associated)$/;
const URL_START = /https?:|www\./;
const URL_CONTINUATION = /[/_=%]|\.[a-z]{2,4}\b/;
const URL_OPEN_ENDING = /[-_=?&#%:]$/;
const MIN_COMPOUND_PART_LENGTH = 3;

export function buildVocabulary(lines: string[]): Vocabulary {
  const vocabulary = new Set<string>();
  let startsWithFragment = false;
  for (const line of lines) {
    const endsWithFragment = LINE_END_HYPHEN.test(line.slice(-2));
    const words = line.toLowerCase().match(WORD_OR_COMPOUND) ?? [];
    for (const word of words.slice(startsWithFragment ? 1 : 0, endsWithFragment ? -1 : undefined)) {
      vocabulary.add(word);
    }
    startsWithFragment = endsWithFragment;
  }
  return vocabulary;
}

/** Joins wrapped lines, restoring the words and URLs that a line break split. */
export function joinLines(lines: string[], vocabulary: Vocabulary): string {
  let isInUrl = false;
  const parts = lines.map((line, index) => {
    const nextToken = lines[index + 1]?.split(' ', 1)[0];
    if (nextToken === undefined) return line;
    const lastToken = line.slice(line.lastIndexOf(' ') + 1);
    const endsInUrl = URL_START.test(lastToken) || (isInUrl && lastToken === line);
    isInUrl = endsInUrl && (URL_OPEN_ENDING.test(lastToken) || URL_CONTINUATION.test(nextToken));
    if (endsInUrl) return isInUrl ? line : `${line} `;
    if (!ATTACHED_SEPARATOR.test(lastToken)) return `${line} `;
    if (!LINE_END_HYPHEN.test(lastToken)) return line;
    return line.slice(0, -1) + resolveHyphen(lastToken, nextToken, vocabulary);
  });
  return parts.join('');
}

/** Returns what replaces the hyphen with which `lastToken` ends. */
function resolveHyphen(lastToken: string, nextToken: string, vocabulary: Vocabulary): string {
  const head = lastToken.match(/\p{L}+/gu)?.at(-1) ?? '';
  const tail = /^\p{L}*/u.exec(nextToken)?.[0] ?? '';
  if (tail && vocabulary.has((head + tail).toLowerCase())) return '';
  if (SUSPENDED_HYPHEN_CONJUNCTION.test(nextToken)) return '- ';
  // Typesetters break a compound such as "point-of-care" only at its own hyphens.
  if (/-\p{L}{1,3}-$/u.test(lastToken) && vocabulary.has(tail)) return '-';
  const isLowercaseBreak = /\p{Ll}$/u.test(head) && /^\p{Ll}/u.test(tail);
  return isLowercaseBreak && !isCompound(head.toLowerCase(), tail, vocabulary) ? '' : '-';
}

function isCompound(head: string, tail: string, vocabulary: Vocabulary): boolean {
  if (vocabulary.has(`${head}-${tail}`) || COMPOUND_PREFIX.test(head) || COMPOUND_SUFFIX.test(tail)) {
    return true;
  }
  return [head, tail].every((part) => part.length >= MIN_COMPOUND_PART_LENGTH && vocabulary.has(part));
}
