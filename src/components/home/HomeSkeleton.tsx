import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Row';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

export function HomeSkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Loading your courses">
      <Skeleton height={156} />
      <Skeleton height={180} />
      <Skeleton height={16} width={110} />
      <Row spaceBetween>
        <Skeleton height={180} width="48%" />
        <Skeleton height={180} width="48%" />
      </Row>
    </SkeletonGroup>
  );
}
