import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { InlineError } from '@/components/ui/InlineError';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useLeaveConfirmation } from '@/hooks/useLeaveConfirmation';

import { CreationProgressCard } from './CreationProgressCard';
import { getLeaveConfirmation } from './getLeaveConfirmation';
import { MaterialCard } from './MaterialCard';
import { EMPTY_DRAFT, validateDraft, type MaterialDraft } from './materialDraft';
import { MaterialField } from './MaterialField';
import { useCourseCreation } from './useCourseCreation';

const KIND_OPTIONS = [
  { value: 'pdf', label: 'PDF' },
  { value: 'paste', label: 'Paste' },
  { value: 'url', label: 'Web article' },
] as const;

export function CreateCourseScreen(): ReactElement {
  const isOffline = useIsOffline();
  const { state, submitMaterial, cancelCreation } = useCourseCreation();
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const [isOwnershipConfirmed, setIsOwnershipConfirmed] = useState(false);
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  useLeaveConfirmation(getLeaveConfirmation(state, draft), cancelCreation);

  const courseId = state.status === 'succeeded' ? state.courseId : null;
  useEffect(() => {
    if (courseId !== null) {
      router.replace(`/courses/${courseId}/outline`);
    }
  }, [courseId]);

  const { material, errorMessage } = validateDraft(draft);
  const isBusy = state.status === 'running' || state.status === 'succeeded';

  function updateDraft(changes: Partial<MaterialDraft>): void {
    setDraft({ ...draft, ...changes });
    setAreErrorsVisible(false);
    if (state.status === 'failed') {
      cancelCreation();
    }
  }

  function submitDraft(): void {
    Keyboard.dismiss();
    setAreErrorsVisible(true);
    if (material && isOwnershipConfirmed) {
      submitMaterial(material);
    }
  }

  const footer = isBusy ? (
    <Button variant="outlined" label="Cancel" disabled={courseId !== null} onPress={cancelCreation} />
  ) : (
    <Button label="Submit" disabled={isOffline} onPress={submitDraft} />
  );

  return (
    <Screen header={<ScreenHeader leading="close" title="New course" />} footer={footer}>
      <SegmentedControl
        label="Kind of material"
        options={KIND_OPTIONS}
        value={draft.kind}
        disabled={isBusy}
        onChange={(kind) => updateDraft({ kind })}
      />

      {isBusy && material ? (
        <MaterialCard material={material} />
      ) : (
        <MaterialField
          key={draft.kind}
          draft={draft}
          errorMessage={areErrorsVisible ? errorMessage : undefined}
          onChange={updateDraft}
        />
      )}
      {state.status === 'failed' && <Banner tone="error" message={state.errorMessage} />}
      <CheckboxRow
        label="I own this material or have permission to use it. My course stays private."
        checked={isOwnershipConfirmed}
        disabled={isBusy}
        onChange={setIsOwnershipConfirmed}
      />
      {areErrorsVisible && !isOwnershipConfirmed && (
        <InlineError message="Tick the box to confirm that you may use this material." />
      )}
      {isBusy && <CreationProgressCard kind={draft.kind} progress={state.progress} />}
    </Screen>
  );
}
