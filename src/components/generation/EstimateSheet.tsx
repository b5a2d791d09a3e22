import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { getErrorMessage } from '@/data/errorMessages';
import { useCreateJobs, useEstimate } from '@/data/jobs';
import type { Course } from '@/data/types';
import { getOutlinedLessons, splitJobRequest } from '@/domain/generation';
import { useIsOffline } from '@/hooks/useIsOffline';
import { formatCount } from '@/utils/format';

import { EstimateActions } from './EstimateActions';
import { EstimateSummary } from './EstimateSummary';
import { getPurchaseRoute } from './getPurchaseRoute';
import { LessonPicker } from './LessonPicker';
import type { LessonSelection } from './useEstimateSelection';

export interface EstimateSheetProps extends LessonSelection {
  course: Course;
  freeLessonId: string | undefined;
  onStarted?: () => void;
}

export function EstimateSheet({
  course,
  freeLessonId,
  selectedLessonIds,
  onSelectionChange,
  onClose,
  onStarted,
}: EstimateSheetProps): ReactElement {
  const outlinedLessons = getOutlinedLessons(course);
  // A selected lesson may have started since, for example on another device.
  const lessonIds = outlinedLessons.map(({ id }) => id).filter((id) => selectedLessonIds.includes(id));
  const hasSelection = lessonIds.length > 0;
  const estimateQuery = useEstimate(course.id, lessonIds);
  const createJobs = useCreateJobs(course.id);
  const isOffline = useIsOffline();

  function confirmEstimate(confirmedCredits: number): void {
    createJobs.mutate(splitJobRequest({ lessonIds, confirmedCredits }, freeLessonId), {
      onSuccess: () => {
        onClose();
        onStarted?.();
      },
      onError: (error) => {
        const purchaseRoute = getPurchaseRoute(error);
        if (purchaseRoute) {
          router.push(purchaseRoute);
        }
      },
    });
  }

  const footer = (
    <>
      {createJobs.isError && <Banner tone="error" message={getErrorMessage(createJobs.error)} />}
      <EstimateActions
        estimate={hasSelection ? estimateQuery.data : undefined}
        disabled={isOffline || estimateQuery.isFetching || estimateQuery.isError}
        loading={createJobs.isPending}
        onConfirm={confirmEstimate}
        onSelectionChange={onSelectionChange}
      />
    </>
  );

  return (
    <Sheet
      visible
      title={hasSelection ? `Generate ${formatCount(lessonIds.length, 'lesson')}` : 'Generate lessons'}
      onClose={onClose}
      footer={footer}
    >
      {hasSelection ? (
        <EstimateSummary
          query={estimateQuery}
          includesFreeLesson={lessonIds.some((id) => id === freeLessonId)}
        />
      ) : (
        <Text color="textSecondary">Choose at least one lesson to see its estimate.</Text>
      )}
      {outlinedLessons.length > 1 && (
        <LessonPicker
          lessons={outlinedLessons}
          freeLessonId={freeLessonId}
          selectedLessonIds={lessonIds}
          onSelectionChange={onSelectionChange}
        />
      )}
    </Sheet>
  );
}
