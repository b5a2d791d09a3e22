import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { LessonSummary } from '@/data/types';
import { useCompletionTimes } from '@/hooks/useStudyProgress';
import { useServices } from '@/services/ServicesContext';

export function PlayerMenu({ lesson }: { lesson: LessonSummary }): ReactElement {
  const { player, settings } = useServices().playback;
  const { isAutoplayEnabled } = useStore(settings.store);
  const isCompleted = useCompletionTimes().has(lesson.id);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function closeSheet(): void {
    setIsSheetVisible(false);
  }

  function finishLesson(): void {
    closeSheet();
    player.finishCurrentItem();
  }

  function openQuiz(): void {
    closeSheet();
    player.pause();
    router.dismissTo(`/lessons/${lesson.id}/quiz`);
  }

  function openCourse(): void {
    closeSheet();
    router.dismissTo(`/courses/${lesson.courseId}`);
  }

  return (
    <>
      <IconButton icon="dots-horizontal" label="Lesson options" onPress={() => setIsSheetVisible(true)} />
      <Sheet visible={isSheetVisible} title={lesson.title} onClose={closeSheet}>
        <View>
          {!isCompleted && (
            <ListRow
              icon="check-circle-outline"
              title="Mark as done"
              trailing={null}
              onPress={finishLesson}
            />
          )}
          <ListRow icon="help-circle-outline" title="Take the quiz" onPress={openQuiz} />
          <ListRow icon="format-list-numbered" title="Go to course" onPress={openCourse} />
        </View>
        <Divider />
        <SwitchRow
          icon="playlist-play"
          title="Play the next lesson"
          subtitle="When my phone is locked"
          checked={isAutoplayEnabled}
          onChange={(checked) => settings.saveChanges({ isAutoplayEnabled: checked })}
        />
      </Sheet>
    </>
  );
}
