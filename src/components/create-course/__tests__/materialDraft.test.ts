import { EMPTY_DRAFT, validateDraft } from '../materialDraft';

it.each([
  [199, 'This text is too short. Paste at least 200 characters.'],
  [200, undefined],
  [200_000, undefined],
  [200_001, 'This text is too long. The limit is 200,000 characters.'],
])('validates a paste of %i characters, ignoring surrounding whitespace', (textLength, expectedMessage) => {
  const result = validateDraft({ ...EMPTY_DRAFT, kind: 'paste', text: ` ${'a'.repeat(textLength)}\r\n` });

  expect(result.errorMessage).toBe(expectedMessage);
});

it.each([
  [52_428_800, undefined],
  [52_428_801, 'This PDF is too large. The limit is 50 MB.'],
  [null, undefined],
])('validates a PDF whose byteCount is %p', (byteCount, expectedMessage) => {
  const result = validateDraft({ ...EMPTY_DRAFT, file: { uri: 'file:///a.pdf', name: 'a.pdf', byteCount } });

  expect(result.errorMessage).toBe(expectedMessage);
});

it.each([
  ['https://example.com/a?b=1', 'https://example.com/a?b=1'],
  [' example.com/article\n', 'https://example.com/article'],
  ['example.com:8443/article', 'https://example.com:8443/article'],
])('accepts the address %j as %s', (url, expectedUrl) => {
  expect(validateDraft({ ...EMPTY_DRAFT, kind: 'url', url })).toEqual({
    material: { kind: 'url', url: expectedUrl },
  });
});

it.each(['', 'pharmacology', 'beta blockers.com', 'ftp://example.com/a'])('refuses the address %j', (url) => {
  expect(validateDraft({ ...EMPTY_DRAFT, kind: 'url', url })).toEqual({
    errorMessage: 'Enter a web address, like example.com/article.',
  });
});
