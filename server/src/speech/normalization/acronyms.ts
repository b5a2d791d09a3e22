// Any other run of two or three capitals is spelled, as IT, US and WHO must be.
const SHORT_WORDS = new Set(
  `ACE ACT ADD AGE AIR ALL AN AND ANY ARE AS AT BAD BE BIG BOX BUT BY CAN CAR DAY DID DO DRY DUE END EYE FEW FOR
    GAS GET GO HAS HOT HOW IF IN IS ITS JOB KEY LAN LAW LOG LOW MAC MAX MAY NAT NET NEW NO NON NOR NOT NOW OF OFF OLD ON
    ONE OR OUR OUT OWN PAY PER PIN PUT RAM RED ROM RUN SEE SET SIX SO SUM TAX TEN THE TIP TO TOO TOP TWO UP USE WAN WAR WAS
    WAY WE WEB WET WHY YES YOU`.split(/\s+/),
);
// These look like words but are said letter by letter.
const SPELLED_ACRONYMS = new Set('AICPA ARDS ARRL ASAP EEOC IETF SIADH UCLA USDA UUID'.split(' '));

const RESPELLINGS = new Map(
  Object.entries({
    ASCII: 'ask E',
    CIDR: 'cider',
    COVID: 'co vid',
    FiO2: 'F I O 2',
    gibibytes: 'ghibby bytes',
    HIPAA: 'hippa',
    IaaS: 'I as',
    IEEE: 'I triple E',
    IPsec: 'I P sec',
    JSON: 'jason',
    KCl: 'potassium chloride',
    MRSA: 'mursa',
    NaCl: 'sodium chloride',
    NCLEX: 'N klecks',
    NOTAM: 'no tam',
    NSAID: 'N sed',
    NSAIDs: 'N seds',
    PaaS: 'pass',
    PaCO2: 'P A C O 2',
    PaO2: 'P A O 2',
    petabytes: 'petta bytes',
    SaaS: 'sass',
    SIEM: 'sim',
    WiFi: 'why fye',
    'Wi-Fi': 'why fye',
  }),
);
const RESPELLED_WORD = new RegExp(String.raw`\b(?:${[...RESPELLINGS.keys()].join('|')})\b`, 'g');

const DOTTED_ACRONYM = /\b(?:[A-Z]\.){1,5}[A-Z]\b(?:\.(?!$))?/g;
const OPERATING_ROOM = /(?<=\b[Tt]he )OR\b/g;
const LETTER_DIGIT_BOUNDARY = /(?<=[A-Za-z])(?=\d)|(?<=\d)(?!(?:st|nd|rd|th|s)\b)(?=[A-Za-z])/g;
const WORD_WITH_CAPITAL = /\b[A-Za-z][a-z]*[A-Z][A-Za-z]*(?!\w|'[A-Z])/g;
// In order: "APIs", the "IP" of "IPv", the "XML" of "XMLParser", and an ordinary word.
const CASE_SEGMENT = /[A-Z]{2,}s\b|[A-Z]{2,}(?=[a-z]\b)|[A-Z]+(?![a-z])|[A-Z]?[a-z]+/g;

const SYLLABLE_ONSET =
  '(?:[BCFGPS]L|[BCDFGPTW]R|S[CKMNPTW]|S[CPT]R|SPL|SCH|[CPSTW]H|[CPT]HR|TW|KN|SQ|[^AEIOU])';
const SYLLABLE_CODA =
  '(?:C[HKT]|F[FT]|GHT?|GN|L[DFKLMPT]|M[BP]|N[DGKT]|[NRT]CH|[LNR]TH|P[HT]|R[BDGKLMNT]|S[HKST]|TH|WN|XT|[^AEIOU])S?';
// The "a" of aPTT and the "Hb" of HbA1c.
const LOWER_CASE_INITIALS = /^(?:a|[^AEIOUY][^aeiouyA-Z])$/;
const VOWEL_RUN = /[AEIOUY]+/;
const ONSET_PATTERN = new RegExp(`^${SYLLABLE_ONSET}?$`);
const CODA_PATTERN = new RegExp(`^(?:${SYLLABLE_CODA})?$`);
const MAX_SHORT_WORD_LENGTH = 3;
const MAX_ACRONYM_LENGTH = 6;

// A capital A is the article only at the start of a sentence, and not before a word that cannot follow an article.
const LETTER_A =
  /(?<!^|[.!?:] |["(])\bA\b|\bA\b(?! (?!(?:is|and|or|equals|plus|minus|times|transpose|superscript)\b))/g;
const LETTER_A_AT_DIGIT = /\bA(?=\d)|(?<=\d)a\b/g;

/** Flite guesses: it says "awz" for AWS and "it" for IT. This writes out the letters of every initialism. */
export function spellAcronyms(text: string): string {
  return text
    .replace(RESPELLED_WORD, (word) => RESPELLINGS.get(word) ?? word)
    .replace(DOTTED_ACRONYM, (acronym) => spellLetters(acronym.replaceAll('.', '')))
    .replace(OPERATING_ROOM, spellLetters)
    .replace(LETTER_A_AT_DIGIT, spellLetters)
    .replace(LETTER_DIGIT_BOUNDARY, ' ')
    .replace(WORD_WITH_CAPITAL, readWord)
    .replace(LETTER_A, spellLetters);
}

/** Splits at changes of case, so that "eGFR", "CloudFront" and "DynamoDB" are read part by part. */
function readWord(word: string): string {
  return (word.match(CASE_SEGMENT) ?? []).map(readSegment).join(' ');
}

function readSegment(segment: string): string {
  const capitals = segment.replace(/s$/, '');
  if (LOWER_CASE_INITIALS.test(segment)) return spellLetters(segment);
  if (!/^[A-Z]+$/.test(capitals) || isSaidAsWord(capitals)) return segment;
  return spellLetters(capitals) + (capitals === segment ? '' : "'s");
}

function isSaidAsWord(capitals: string): boolean {
  if (capitals.length <= MAX_SHORT_WORD_LENGTH) return SHORT_WORDS.has(capitals);
  if (SPELLED_ACRONYMS.has(capitals) || !VOWEL_RUN.test(capitals)) return false;
  if (capitals.length > MAX_ACRONYM_LENGTH) return true;

  const consonantRuns = capitals.split(VOWEL_RUN);
  return ONSET_PATTERN.test(consonantRuns[0] ?? '') && CODA_PATTERN.test(consonantRuns.at(-1) ?? '');
}

/** Flite reads a lone "A" as the article, and "ay" as the letter. */
function spellLetters(letters: string): string {
  return [...letters.toUpperCase()].map((letter) => (letter === 'A' ? 'ay' : letter)).join(' ');
}
