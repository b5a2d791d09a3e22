import { UNIT_NAMES_BY_SYMBOL } from '../../../../speech/normalization/unitNames.ts';
import type { Fact } from '../../facts/types.ts';
import {
  capitalizeSentence,
  countWords,
  removeParentheticals,
  trimPunctuation,
} from '../../language/words.ts';
import { lowerTitleCase } from '../../questions/lowerTitleCase.ts';
import { readHeading } from '../readHeading.ts';
import { splitOffLabel } from '../splitOffLabel.ts';
import type { RecallDraft } from './types.ts';

const MAX_CUE_WORD_COUNT = 24;
const MAX_VALUE_WORD_COUNT = 5;
const AMOUNT_CUE =
  'within|least|than|to|for|every|below|above|under|over|is|are|of|after|about|exceed|lasts?|has|have';
const RANGE = String.raw`\d[\d,.]*(?:(?: to |[-–])\d[\d,.]*)?`;
const UNIT = '(?:calendar[ -]|business |statute |nautical )?[A-Za-z]+(?: per (?:minute|hour))?';
const AMOUNT = new RegExp(
  String.raw`(?<=\b(?:${AMOUNT_CUE}) )(?<!\d to )${RANGE}(?: ?(%)| (${UNIT}))(?= (?!old|of age)|[,;]|$)`,
);
const COUNTED_UNIT =
  /(?:seconds|minutes|hours|days|weeks|months|years|feet|miles|knots|pounds|watts|volts|characters|bits|per (?:minute|hour))$/;
/** A second amount makes the question hard to follow by ear. A number in a name such as "stage 2" does not. */
const OTHER_AMOUNT = /(?<![\p{L}\d]|\b(?:stage|type|part|step|category|class|level) )\d/iu;
const REMARKS = /^(?:Be aware|Bear in mind|Note|Remember) that |, (?:because|so|making) .*/g;
const SINGLE_VALUE = /^\d[^,;]*$/;

/** "Report an accident within 10 days." gives "Report an accident within how many days?". */
export function askForNumber(fact: Fact, sentence: string): RecallDraft | undefined {
  const statement = trimPunctuation(removeParentheticals(sentence).replace(REMARKS, ''));
  const [answer, percentSign, unit = ''] = AMOUNT.exec(statement) ?? [];
  const unitName = COUNTED_UNIT.test(unit) ? unit : UNIT_NAMES_BY_SYMBOL.get(unit)?.plural;
  if (!answer || !(percentSign || unitName) || fact.kind === 'keyedQuestion') return undefined;
  const question = statement.replace(AMOUNT, percentSign ? 'what percentage' : `how many ${unitName}`);
  if (OTHER_AMOUNT.test(question) || question.includes(';') || countWords(question) > MAX_CUE_WORD_COUNT)
    return undefined;
  return { technique: 'number', cue: `${capitalizeSentence(question)}?`, answer, sentence };
}

/** "Calcium: 9 to 10.5 mg/dL" gives a question for the figure. */
export function askForValue(fact: Fact): RecallDraft | undefined {
  const { label = '', body = '' } = splitOffLabel(fact) ?? {};
  if (!SINGLE_VALUE.test(body) || countWords(body) > MAX_VALUE_WORD_COUNT) return undefined;
  const topic = readHeading(label);
  return topic?.form === 'phrase'
    ? { technique: 'value', cue: lowerTitleCase(topic.name), answer: body }
    : undefined;
}
