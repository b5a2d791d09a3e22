import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { InlineError } from '@/components/ui/InlineError';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { getErrorCodeMessage } from '@/data/errorMessages';
import { useIsOffline } from '@/hooks/useIsOffline';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';

import type { QuestionForm } from './useQuestionForm';

const MAX_QUESTION_LENGTH = 1_000;

interface QuestionComposerProps {
  form: QuestionForm;
  isLimitReached: boolean;
}

export function QuestionComposer({ form, isLimitReached }: QuestionComposerProps): ReactElement {
  const isOffline = useIsOffline();
  const placeholder = useWindowLayout().hasLargeText ? 'Question' : 'Ask about this document';
  const isDisabled = isOffline || isLimitReached;
  const question = form.draft.trim();
  const canSend = !isDisabled && question !== '' && form.pendingQuestion === undefined;

  function sendDraft(): void {
    if (canSend) {
      form.setDraft('');
      form.sendQuestion(question);
    }
  }

  return (
    <>
      {isLimitReached && (
        <Banner
          tone="primary"
          icon="lock-outline"
          message={getErrorCodeMessage('askLimitReached')}
          action={{ label: 'Get Pro', onPress: () => router.navigate('/paywall') }}
        />
      )}
      {form.errorMessage && <InlineError message={form.errorMessage} />}
      <Row gap="md">
        <View style={[styles.field, isDisabled && styles.disabledField]}>
          <TextField
            label="Your question"
            labelHidden
            placeholder={isOffline ? 'Go online to ask' : placeholder}
            value={form.draft}
            maxLength={MAX_QUESTION_LENGTH}
            readOnly={isDisabled}
            aria-disabled={isDisabled}
            enterKeyHint="send"
            onChangeText={form.setDraft}
            onSubmitEditing={sendDraft}
          />
        </View>
        <IconButton filled icon="arrow-up" label="Send" disabled={!canSend} onPress={sendDraft} />
      </Row>
      <Text variant="footnote" color="textSecondary" centered maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        AI answers can be wrong. Not medical advice.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  disabledField: { opacity: 0.5 },
});
