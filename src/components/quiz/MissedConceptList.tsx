import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import type { MissedConcept } from '@/domain/quiz';
import { formatCount, joinDetails } from '@/utils/format';

/** The cards that a quiz created, then those that it started over. */
export function MissedConceptList({ concepts }: { concepts: MissedConcept[] }): ReactElement {
  if (concepts.length === 0) {
    return <Banner tone="primary" icon="cards-outline" message="No new review cards. You knew them all." />;
  }
  return (
    <>
      <ConceptSection noun="new review card" concepts={concepts.filter(({ isNewCard }) => isNewCard)} />
      <ConceptSection noun="returning card" concepts={concepts.filter(({ isNewCard }) => !isNewCard)} />
    </>
  );
}

function ConceptSection({
  noun,
  concepts,
}: {
  noun: string;
  concepts: MissedConcept[];
}): ReactElement | null {
  if (concepts.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={joinDetails([formatCount(concepts.length, noun), 'due tomorrow'])} />
      {concepts.map(({ card, conceptName }) => (
        <Card key={card.conceptId} list>
          <ListRow icon="cards-outline" iconColor="primary" title={conceptName} />
        </Card>
      ))}
    </>
  );
}
