import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { DocumentKind } from '@/data/types';
import { spacing } from '@/theme/tokens';
import { formatCount } from '@/utils/format';
import { toPercent } from '@/utils/toPercent';

import {
  calculateOverallFraction,
  CREATION_STAGES,
  type CreationProgress,
  type CreationStage,
} from './creationProgress';

type StageStatus = 'done' | 'active' | 'pending';
type StageLabels = Record<StageStatus, string>;

const STAGE_LABELS: Record<CreationStage, StageLabels> = {
  uploading: { pending: 'Upload', active: 'Uploading…', done: 'Uploaded' },
  extracting: { pending: 'Extract the text', active: 'Extracting the text…', done: 'Text extracted' },
  outlining: { pending: 'Outline your lessons', active: 'Outlining your lessons…', done: 'Lessons outlined' },
};
const ARTICLE_STAGE_LABELS: Record<CreationStage, StageLabels> = {
  ...STAGE_LABELS,
  uploading: { pending: 'Fetch the page', active: 'Fetching the page…', done: 'Page fetched' },
};

const STATUS_ICONS: Record<StageStatus, ReactElement> = {
  done: <Icon name="check-circle" color="success" />,
  active: <Spinner />,
  pending: <Icon name="circle-outline" color="outline" />,
};

interface CreationProgressCardProps {
  kind: DocumentKind;
  progress: CreationProgress;
}

function getStageStatus(stage: CreationStage, currentStage: CreationStage): StageStatus {
  if (stage === currentStage) {
    return 'active';
  }
  return CREATION_STAGES.indexOf(stage) < CREATION_STAGES.indexOf(currentStage) ? 'done' : 'pending';
}

function getStageDetail(stage: CreationStage, progress: CreationProgress): string | null {
  if (stage === 'uploading' && progress.stage === 'uploading' && progress.uploadFraction > 0) {
    return `${toPercent(progress.uploadFraction)}%`;
  }
  return stage === 'extracting' && progress.pageCount !== null
    ? formatCount(progress.pageCount, 'page')
    : null;
}

export function CreationProgressCard({ kind, progress }: CreationProgressCardProps): ReactElement {
  const labels = kind === 'url' ? ARTICLE_STAGE_LABELS : STAGE_LABELS;
  useAnnouncement(labels[progress.stage].active);

  return (
    <Card style={styles.card}>
      {CREATION_STAGES.map((stage) => {
        const status = getStageStatus(stage, progress.stage);
        return (
          <Row key={stage} accessible gap="md">
            <View style={styles.icon}>{STATUS_ICONS[status]}</View>
            <Row wrap spaceBetween gap="xs" style={styles.texts}>
              <Text
                variant={status === 'pending' ? 'body' : 'bodyStrong'}
                color={status === 'pending' ? 'textSecondary' : 'text'}
              >
                {labels[stage][status]}
              </Text>
              <Text variant="caption" color="textSecondary" tabular>
                {getStageDetail(stage, progress)}
              </Text>
            </Row>
          </Row>
        );
      })}
      <ProgressBar label="Creating your course" progress={calculateOverallFraction(progress)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  icon: { width: 24, alignItems: 'center' },
  texts: { flex: 1 },
});
