import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { TextField } from '@/components/ui/TextField';
import { MAX_PASTE_LENGTH, MIN_PASTE_LENGTH } from '@/domain/materialLimits';
import { formatCount, formatNumber, joinDetails } from '@/utils/format';

import type { MaterialDraft } from './materialDraft';
import { PdfField } from './PdfField';

/** Leaves the whole text area in view between the header and an open keyboard. */
const TEXT_AREA_WINDOW_FRACTION = 0.27;

interface MaterialFieldProps {
  draft: MaterialDraft;
  errorMessage: string | undefined;
  onChange: (changes: Partial<MaterialDraft>) => void;
}

function describeTextLength(textLength: number): string {
  const limit =
    textLength < MIN_PASTE_LENGTH
      ? `at least ${MIN_PASTE_LENGTH}`
      : `up to ${formatNumber(MAX_PASTE_LENGTH)}`;
  return joinDetails([formatCount(textLength, 'character'), limit]);
}

export function MaterialField({ draft, errorMessage, onChange }: MaterialFieldProps): ReactElement {
  const { height: windowHeight } = useWindowDimensions();

  switch (draft.kind) {
    case 'pdf':
      return (
        <PdfField file={draft.file} errorMessage={errorMessage} onChange={(file) => onChange({ file })} />
      );
    case 'paste':
      return (
        <TextField
          multiline
          label="Your notes"
          placeholder="Paste notes, a chapter or a study guide"
          value={draft.text}
          hint={describeTextLength(draft.text.trim().length)}
          errorMessage={errorMessage}
          autoCorrect={false}
          onChangeText={(text) => onChange({ text })}
          style={{ height: windowHeight * TEXT_AREA_WINDOW_FRACTION }}
        />
      );
    case 'url':
      return (
        <TextField
          label="Article address"
          placeholder="https://example.com/article"
          value={draft.url}
          hint="A public page works best. For one behind a login or paywall, paste its text."
          errorMessage={errorMessage}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          onChangeText={(url) => onChange({ url })}
        />
      );
  }
}
