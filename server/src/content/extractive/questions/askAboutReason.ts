import { dependsOnContext } from '../facts/dependsOnContext.ts';
import { parseClause, type Clause } from '../language/parseClause.ts';
import { trimPunctuation } from '../language/words.ts';
import { isCompleteStem } from './askAboutAdjunct.ts';
import { getSimpleSubject, invertClause } from './clauseText.ts';
import type { Wording } from './types.ts';

export const REASON_OPENER = /^(?:because|since (?!\d|the \d|then|its)|due to)/i;
const CONSEQUENCE_SEPARATOR = /, so (?!that )/;
const IMPORTANCE =
  /^(?:also )?(?:very )?(critical|crucial|essential|important|vital|useful|helpful) (?:for \w+ing|in \w+ing|to (?:help|ensure|reduce|prevent|protect|maintain))\b/;

/** Asks why, when the reason precedes the statement or the statement says what something is good for. */
export function askAboutReason(clause: Clause): Wording | undefined {
  const statement = REASON_OPENER.test(clause.opener) ? clause : findConsequence(clause);
  const text = (statement && askWhy(statement)) ?? askAboutImportance(clause);
  return text ? { text } : undefined;
}

/** Returns "older adults need less" for "The kidneys excrete digoxin, so older adults need less." */
function findConsequence({ predicate }: Clause): Clause | undefined {
  const [, consequence] = predicate.split(CONSEQUENCE_SEPARATOR);
  const clause = consequence && !dependsOnContext(consequence) ? parseClause(consequence) : undefined;
  return clause?.opener === '' ? clause : undefined;
}

function askWhy(clause: Clause): string | undefined {
  const stem = trimPunctuation(clause.predicate);
  const isSelfContained = !dependsOnContext(`${clause.subject} ${clause.verb.text} ${stem}`);
  const inverted = isSelfContained && isCompleteStem(clause, stem) && invertClause(clause, stem);
  return inverted ? `Why ${inverted}` : undefined;
}

function askAboutImportance(clause: Clause): string | undefined {
  const adjective = clause.verb.lemma === 'be' && IMPORTANCE.exec(clause.predicate)?.[1];
  const subject = getSimpleSubject(clause);
  return adjective && subject ? `Why ${clause.verb.text} ${subject} ${adjective}` : undefined;
}
