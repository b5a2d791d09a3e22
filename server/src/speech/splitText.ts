// Each matches the longest prefix that ends at a boundary: a sentence, a clause, a word, a code point.
const PREFIX_PATTERNS = [
  /^.*(?:[.!?]\s|[。！？])/s,
  /^.*(?:[,;:]\s|[，、；])/s,
  /^.*\s/s,
  /^.*[^\uD800-\uDBFF]/s,
];

/** Splits text into non-empty parts of at most maxLength characters, at the strongest boundary available. */
export function splitText(text: string, maxLength: number): string[] {
  const parts: string[] = [];
  let remainder = text;
  while (remainder.length > maxLength) {
    const prefix = cutAtBoundary(remainder.slice(0, maxLength));
    parts.push(prefix);
    remainder = remainder.slice(prefix.length);
  }
  return [...parts, remainder].map((part) => part.trim()).filter((part) => part !== '');
}

function cutAtBoundary(text: string): string {
  for (const pattern of PREFIX_PATTERNS) {
    const match = pattern.exec(text);
    if (match) return match[0];
  }
  return text;
}
