const SEPARATOR = String.raw`(?:: | ?[-–—|] )`;
const FORMAT_LABEL = String.raw`(?:\w+ )?(?:cheat ?sheet|study guide|(?:lecture|study|class) notes|handout|slides)`;
const LEADING_LABEL = new RegExp(String.raw`^(?:${FORMAT_LABEL}|\d{1,2})${SEPARATOR}`, 'i');
const TRAILING_LABEL = new RegExp(`${SEPARATOR}(?:${FORMAT_LABEL})$`, 'i');
/** "- BIO 101" and what follows it name the course that a lecture is from. */
const TRAILING_COURSE = / [-–—|] [A-Z]{2,4} ?\d{3,4}\b.*$/;
const RESTATED_NAME = new RegExp(String.raw`^(.{3,60}?)${SEPARATOR}\1\b.*$`, 'i');

/** Removes the parts of a title that name the document's format or origin and not its subject. */
export function removeTitleLabels(title: string): string {
  return title
    .replace(TRAILING_COURSE, '')
    .replace(LEADING_LABEL, '')
    .replace(TRAILING_LABEL, '')
    .replace(RESTATED_NAME, '$1');
}
