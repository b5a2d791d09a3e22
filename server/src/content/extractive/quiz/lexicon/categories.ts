import { ANATOMY } from './categories/anatomy.ts';
import { BIOLOGY } from './categories/biology.ts';
import { BUSINESS } from './categories/business.ts';
import { COMPUTING } from './categories/computing.ts';
import { GENERAL } from './categories/general.ts';
import { HUMANITIES } from './categories/humanities.ts';
import { LAW_AND_GOVERNMENT } from './categories/law.ts';
import { MATHEMATICS } from './categories/mathematics.ts';
import { NURSING } from './categories/nursing.ts';
import { PHARMACOLOGY } from './categories/pharmacology.ts';
import { PHYSICAL_SCIENCE } from './categories/physicalScience.ts';
import { SOCIAL_SCIENCE } from './categories/socialScience.ts';
import { TRADES } from './categories/trades.ts';
import { TRANSPORT } from './categories/transport.ts';

/**
 * Each line is a set of things that a learner could confuse, in the format of parseLexicon. Its members have one
 * grammatical form, and none is a synonym or a kind of another. A member with a second meaning needs a pattern.
 */
export const CATEGORIES = [
  PHARMACOLOGY,
  NURSING,
  ANATOMY,
  BIOLOGY,
  PHYSICAL_SCIENCE,
  MATHEMATICS,
  SOCIAL_SCIENCE,
  COMPUTING,
  BUSINESS,
  LAW_AND_GOVERNMENT,
  TRANSPORT,
  TRADES,
  HUMANITIES,
  GENERAL,
].join('');
