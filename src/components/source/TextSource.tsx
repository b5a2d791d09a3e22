import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { BulletItem } from '@/components/ui/BulletItem';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { screenContentStyle } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { SourceBlock } from '@/data/types';
import { spacing } from '@/theme/tokens';

const EARLIER_BLOCK_COUNT = 10;

interface TextSourceProps {
  blocks: SourceBlock[];
  citedBlockIndex?: number;
}

/** A virtualized list cannot scroll to a row that it has not measured, so this one starts at the cited block. */
export function TextSource({ blocks, citedBlockIndex }: TextSourceProps): ReactElement {
  const [startIndex, setStartIndex] = useState(() =>
    Math.max(
      0,
      blocks.findIndex(({ index }) => index === citedBlockIndex),
    ),
  );

  const earlierTextButton = (
    <Button
      pill
      variant="muted"
      icon="arrow-up"
      label="Show earlier text"
      onPress={() => setStartIndex(Math.max(0, startIndex - EARLIER_BLOCK_COUNT))}
    />
  );

  return (
    <FlatList
      tabIndex={0}
      data={blocks.slice(startIndex)}
      keyExtractor={({ index }) => String(index)}
      contentContainerStyle={screenContentStyle}
      ListHeaderComponent={startIndex > 0 ? earlierTextButton : null}
      renderItem={({ item: block }) =>
        block.index === citedBlockIndex ? <CitedBlock block={block} /> : <BlockText block={block} />
      }
    />
  );
}

function CitedBlock({ block }: { block: SourceBlock }): ReactElement {
  return (
    <Card color="primaryContainer" style={styles.citedBlock}>
      <Text variant="overline" color="onPrimaryContainer">
        Cited passage
      </Text>
      <BlockText block={block} />
    </Card>
  );
}

function BlockText({ block: { kind, text } }: { block: SourceBlock }): ReactElement {
  if (kind === 'heading') {
    return (
      <Text role="heading" variant="heading" style={styles.heading}>
        {text}
      </Text>
    );
  }
  return kind === 'listItem' ? <BulletItem text={text} /> : <Text selectable>{text}</Text>;
}

const styles = StyleSheet.create({
  citedBlock: { gap: spacing.xs },
  heading: { paddingTop: spacing.md },
});
