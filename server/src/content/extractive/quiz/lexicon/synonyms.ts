import { removeArticle } from '../../terms/articles.ts';
import { cacheByText } from '../text/cacheByText.ts';
import { listNounSenses } from './nounKinds.ts';

const USUAL_SENSE_COUNT = 2;

const listSynsetIds = cacheByText((noun) =>
  listNounSenses(removeArticle(noun)).map(({ synsetId }) => synsetId),
);

/** True when `candidate` can mean what `noun` usually means, as "care" can mean "maintenance". */
export function isSynonymOf(candidate: string, noun: string): boolean {
  const usualSynsetIds = listSynsetIds(noun).slice(0, USUAL_SENSE_COUNT);
  return listSynsetIds(candidate).some((synsetId) => usualSynsetIds.includes(synsetId));
}
