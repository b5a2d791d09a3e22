import { applyReplacements, createAlternation, type Replacement } from './replacements.ts';

const GENERAL_ABBREVIATIONS: Replacement[] = [
  [/\be\. ?g\b\.?/gi, 'for example'],
  [/\bi\. ?e\b\.?/gi, 'that is'],
  [/(?<!\/)\betc\b(?:\.(?! [A-Z]|$))?/g, 'et cetera'],
  [/\bet al\b\.?/g, 'and others'],
  [/\b(?:[Vv]s\b\.?|v\.(?= [A-Z]))/g, 'versus'],
  [/\bapprox\b\.?/gi, 'approximately'],
  [/\b(?:a\.k\.a\b\.?|aka\b)/g, 'also known as'],
  [/\bNo\. ?(?=\d)/g, 'number '],
  [/\bFig\. ?(?=\d)/gi, 'figure '],
  [/(?<!\d )\bSec\. ?(?=\d)/gi, 'section '],
  [/\bCh\. ?(?=\d)/gi, 'chapter '],
  [/\bPub\. ?(?=\d)/g, 'Publication '],
  [/\bRev\. ?(?=\d)/g, 'revision '],
  [/\bpp?\. ?(?=\d)/g, 'page '],
  [/\bsq\.? ?ft\b/g, 'ft²'],
  [/\bw\/o\b/g, 'without'],
  [/\bw\/(?= )/g, 'with'],
  [/\band\/or\b/gi, 'and or'],
  [/\bn\/a\b/gi, 'not applicable'],
  [/\b24[/x]7\b/g, 'twenty-four seven'],
  [/(?<=[a-z]{2})\(s\)/g, 's'],
];

const CLINICAL_TERMS = new Map(
  Object.entries({
    BID: 'twice a day',
    TID: 'three times a day',
    QID: 'four times a day',
    QD: 'once a day',
    QOD: 'every other day',
    QHS: 'at bedtime',
    QAM: 'every morning',
    PRN: 'as needed',
    NPO: 'nothing by mouth',
    SUBQ: 'subcutaneously',
    SUBCUT: 'subcutaneously',
    'S/S': 'signs and symptoms',
    'N/V': 'nausea and vomiting',
    'N/V/D': 'nausea, vomiting and diarrhea',
    'D/T': 'due to',
    'R/T': 'related to',
    'R/O': 'rule out',
    'Y/O': 'year old',
  }),
);
// A lower-case "bid" is an English word, and "d/t" can be a formula, so only listed spellings match.
const LOWER_CASE_CLINICAL_TERMS =
  'b.i.d t.i.d q.i.d q.d p.r.n tid qid qd qod qhs prn subQ SubQ subq subcut s/s y/o'.split(' ');
const CLINICAL_TERM = new RegExp(
  String.raw`(?<![\w/])${createAlternation([...CLINICAL_TERMS.keys(), ...LOWER_CASE_CLINICAL_TERMS])}(?![\w/])(?:\.(?= [a-z]))?`,
  'g',
);

// Elsewhere these mean a purchase order, a state or an offer.
const AFTER_DOSE = String.raw`(?<=(?:\d ?(?:mg|mcg|µg|g|mL|mEq)(?:/kg)?(?:/day|/dose)?|units|tabs?|tablets?|PO|po|mouth) )`;
const DOSE_SHORTHAND: Replacement[] = [
  [new RegExp(String.raw`${AFTER_DOSE}(?:PO|po|p\.o\.?)(?!\w)`, 'g'), 'by mouth'],
  [new RegExp(String.raw`${AFTER_DOSE}S[CQ]\b`, 'g'), 'subcutaneously'],
  [new RegExp(String.raw`${AFTER_DOSE}SL\b`, 'g'), 'under the tongue'],
  [new RegExp(String.raw`${AFTER_DOSE}bid\b`, 'g'), 'twice a day'],
  [/\bq ?(\d{1,2}(?:[-–]\d{1,2})?) ?(?:h|hrs?|hours)\b/gi, 'every $1 h'],
  [/\bq ?(\d{1,2}(?:[-–]\d{1,2})?) ?(?:mins?|minutes)\b/gi, 'every $1 min'],
  [/(?<=\d) ?[x×]\/(?=day|week)/g, ' times a '],
  [/(?<=g|mL|mEq)\/d\b/g, '/day'],
  [/\bHgb\b/g, 'hemoglobin'],
  [/\bHct\b/g, 'hematocrit'],
  [/(?<=[A-Za-z] )[x×] ?(?=\d{1,3} (?:days|weeks|months|doses)\b)/g, 'for '],
];

export function expandAbbreviations(text: string): string {
  return applyReplacements(text, GENERAL_ABBREVIATIONS);
}

/** "5 mg PO q6h PRN" becomes "5 mg by mouth every 6 h as needed". */
export function expandClinicalShorthand(text: string): string {
  return applyReplacements(text, DOSE_SHORTHAND).replace(
    CLINICAL_TERM,
    (term) => CLINICAL_TERMS.get(term.replaceAll('.', '').toUpperCase()) ?? term,
  );
}
