import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import type { Material } from '@/data/documents';
import { formatBytes, formatCount } from '@/utils/format';

interface MaterialCardProps {
  material: Material;
  trailing?: ReactNode;
}

function describeMaterial(material: Material): { icon: IconName; title: string; detail: string } {
  switch (material.kind) {
    case 'pdf': {
      const { name, byteCount } = material.file;
      return {
        icon: 'file-pdf-box',
        title: name,
        detail: byteCount === null ? 'PDF' : formatBytes(byteCount),
      };
    }
    case 'paste':
      return {
        icon: 'text-box',
        title: 'Your notes',
        detail: formatCount(material.text.length, 'character'),
      };
    case 'url':
      return { icon: 'web', title: 'Web article', detail: material.url };
  }
}

export function MaterialCard({ material, trailing }: MaterialCardProps): ReactElement {
  const { icon, title, detail } = describeMaterial(material);
  const { hasLargeText } = useWindowLayout();

  return (
    <Card style={styles.card}>
      {!hasLargeText && <IconTile icon={icon} size={48} />}
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {detail}
        </Text>
      </View>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
