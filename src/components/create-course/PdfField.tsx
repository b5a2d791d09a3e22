import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { InlineError } from '@/components/ui/InlineError';
import { Text } from '@/components/ui/Text';
import { useDependencies } from '@/dependencies/DependenciesContext';
import type { PickedFile } from '@/dependencies/PdfPicker';
import { MAX_PDF_MEGABYTES, MAX_PDF_PAGE_COUNT } from '@/domain/materialLimits';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { MaterialCard } from './MaterialCard';

interface PdfFieldProps {
  file: PickedFile | null;
  errorMessage: string | undefined;
  onChange: (file: PickedFile) => void;
}

export function PdfField({ file, errorMessage, onChange }: PdfFieldProps): ReactElement {
  const { pdfPicker } = useDependencies();
  const { colors } = useTheme();
  const pickPdf = useMutation({
    mutationFn: () => pdfPicker.pickPdf(),
    onSuccess: (pickedFile) => pickedFile && onChange(pickedFile),
  });

  const pickAction = { disabled: pickPdf.isPending, onPress: () => pickPdf.mutate() };
  const message = pickPdf.isError
    ? 'We couldn’t open that file. Save it to this phone and try again.'
    : errorMessage;

  return (
    <>
      {file ? (
        <MaterialCard
          material={{ kind: 'pdf', file }}
          trailing={<Button pill variant="text" label="Change" aria-label="Change PDF" {...pickAction} />}
        />
      ) : (
        <Card
          style={[styles.picker, { borderColor: message ? colors.error : colors.outline }]}
          {...pickAction}
        >
          <IconTile icon="file-upload-outline" size={56} />
          <Text variant="row" color="primary">
            Choose a PDF
          </Text>
          <Text variant="caption" color="textSecondary" centered>
            Up to {MAX_PDF_MEGABYTES} MB and {MAX_PDF_PAGE_COUNT} pages
          </Text>
        </Card>
      )}
      {message && <InlineError message={message} />}
    </>
  );
}

const styles = StyleSheet.create({
  picker: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxl,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
});
