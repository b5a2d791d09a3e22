import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import type { SkippedPage } from '@/data/types';
import { formatCount } from '@/utils/format';

import { formatPageList } from './formatPages';

const REASON_LABELS: Record<SkippedPage['reason'], string> = {
  frontMatter: 'Cover and opening pages',
  contents: 'Contents or index',
  references: 'References',
  noText: 'No readable text',
  duplicate: 'Repeats another page',
  unansweredQuestions: 'Questions without answers',
  nothingToTeach: 'Too little to teach from',
};

function groupPageNumbersByReason(skippedPages: SkippedPage[]): [SkippedPage['reason'], number[]][] {
  const groups = new Map<SkippedPage['reason'], number[]>();
  for (const { reason, pageNumber } of skippedPages) {
    groups.set(reason, [...(groups.get(reason) ?? []), pageNumber]);
  }
  return [...groups];
}

export function SkippedPagesCard({ skippedPages }: { skippedPages: SkippedPage[] }): ReactElement | null {
  if (skippedPages.length === 0) {
    return null;
  }
  return (
    <Card>
      <SectionHeading title={`${formatCount(skippedPages.length, 'page')} skipped`} />
      {groupPageNumbersByReason(skippedPages).map(([reason, pageNumbers]) => (
        <View key={reason} accessible>
          <Text variant="bodyStrong">{REASON_LABELS[reason]}</Text>
          <Text variant="caption" color="textSecondary">
            On {formatPageList(pageNumbers)}
          </Text>
        </View>
      ))}
    </Card>
  );
}
