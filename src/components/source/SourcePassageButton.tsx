import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Passage } from '@/data/types';
import { useIsOffline } from '@/hooks/useIsOffline';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

interface SourcePassageButtonProps {
  documentId: string;
  /** The caller supplies the text, so the sheet needs no request and works offline. */
  passage: Passage;
  /** The sheet closes if this component unmounts, so a list can use this to keep it mounted. */
  onSheetVisibleChange?: (isVisible: boolean) => void;
}

export function SourcePassageButton({
  documentId,
  passage,
  onSheetVisibleChange,
}: SourcePassageButtonProps): ReactElement {
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { blockIndex, pageNumber, text } = passage;

  function changeSheetVisibility(isVisible: boolean): void {
    setIsSheetVisible(isVisible);
    onSheetVisibleChange?.(isVisible);
  }

  function openSource(): void {
    changeSheetVisibility(false);
    const position = pageNumber === null ? { blockIndex } : { pageNumber };
    router.push({ pathname: '/documents/[documentId]/source', params: { documentId, ...position } });
  }

  const footer = (
    <>
      <Button
        variant="outlined"
        label={pageNumber === null ? 'Open in source' : `Open page ${pageNumber}`}
        disabled={isOffline}
        onPress={openSource}
      />
      {isOffline && (
        <Text variant="caption" color="textSecondary" centered>
          The full source opens when you’re back online.
        </Text>
      )}
    </>
  );

  return (
    <>
      <Chip
        icon="file-document-outline"
        label={pageNumber === null ? 'Source' : `Page ${pageNumber}`}
        onPress={() => changeSheetVisibility(true)}
      />
      <Sheet
        visible={isSheetVisible}
        title="From your material"
        onClose={() => changeSheetVisibility(false)}
        footer={footer}
      >
        <View style={[styles.quote, { borderColor: colors.primary }]}>
          <Text variant="bodyLarge" selectable>
            {text}
          </Text>
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  quote: { paddingLeft: spacing.lg, borderLeftWidth: 3 },
});
