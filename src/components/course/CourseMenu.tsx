import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useDeleteCourse } from '@/data/courses';
import { getErrorMessage } from '@/data/errorMessages';
import type { Course } from '@/data/types';
import { useDependencies } from '@/dependencies/DependenciesContext';
import { useIsOffline } from '@/hooks/useIsOffline';
import { navigateHome } from '@/utils/navigation';

export function CourseMenu({ course }: { course: Course }): ReactElement {
  const { dialogs } = useDependencies();
  const deleteCourse = useDeleteCourse();
  const isOffline = useIsOffline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function closeSheet(): void {
    setIsSheetVisible(false);
  }

  function openOutline(): void {
    closeSheet();
    router.push(`/courses/${course.id}/outline`);
  }

  function returnHome(): void {
    closeSheet();
    navigateHome();
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.showConfirmation({
      title: `Delete “${course.title}”?`,
      message:
        'Its source, audio, downloads, review cards and Ask AI chat are deleted for good. Credits are not refunded.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteCourse.mutate(course.id, { onSuccess: returnHome });
    }
  }

  return (
    <>
      <IconButton icon="dots-horizontal" label="Course options" onPress={() => setIsSheetVisible(true)} />
      <Sheet visible={isSheetVisible} title={course.title} onClose={closeSheet}>
        <View>
          <ListRow icon="format-list-numbered" title="View outline" onPress={openOutline} />
          <ListRow
            destructive
            icon="trash-can-outline"
            title="Delete course"
            trailing={null}
            disabled={isOffline}
            loading={deleteCourse.isPending}
            onPress={confirmDeletion}
          />
        </View>
        {deleteCourse.isError && <Banner tone="error" message={getErrorMessage(deleteCourse.error)} />}
      </Sheet>
    </>
  );
}
