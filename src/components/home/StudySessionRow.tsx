import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { SESSION_LENGTHS_MINUTES } from '@/domain/studySession';
import { useQueue } from '@/hooks/usePlayback';
import { useServices } from '@/services/ServicesContext';
import { spacing } from '@/theme/tokens';
import { formatMinutes } from '@/utils/format';

import { useStartSession } from './useStartSession';

export function StudySessionRow(): ReactElement {
  const isInSession = useQueue(({ mode }) => mode === 'session');
  const hasSummary = useStore(useServices().studySession.store, ({ summaryItems }) => summaryItems !== null);

  if (isInSession) {
    return <SessionLink title="Study session in progress" />;
  }
  return (
    <>
      {hasSummary && <SessionLink title="Session finished" value="Summary" />}
      <SessionLengthButtons />
    </>
  );
}

function SessionLink(texts: { title: string; value?: string }): ReactElement {
  return (
    <ListRow icon="headphones" iconColor="primary" onPress={() => router.navigate('/session')} {...texts} />
  );
}

function SessionLengthButtons(): ReactElement {
  const { mutate: startSession, isPending, variables } = useStartSession();
  const { isNarrow, hasLargeText } = useWindowLayout();
  const pendingMinutes = isPending ? variables : undefined;
  const isStacked = isNarrow || hasLargeText;

  return (
    <View style={[styles.container, !isStacked && styles.inlineContainer]}>
      <Text role="heading" variant="label" style={!isStacked && styles.inlineTitle}>
        Hands-free session
      </Text>
      <Row wrap={hasLargeText} gap={isStacked ? 'sm' : 'xs'}>
        {SESSION_LENGTHS_MINUTES.map((minutes) => (
          <Button
            key={minutes}
            pill
            variant={minutes === pendingMinutes ? 'filled' : 'muted'}
            label={formatMinutes(minutes)}
            aria-label={`Start a ${formatMinutes(minutes)} session`}
            aria-busy={minutes === pendingMinutes}
            disabled={isPending}
            onPress={() => startSession(minutes)}
            style={isStacked ? styles.stackedButton : styles.inlineButton}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingTop: 10, paddingBottom: spacing.sm },
  inlineContainer: { flexDirection: 'row', alignItems: 'center' },
  inlineTitle: { flex: 1 },
  inlineButton: { paddingHorizontal: 10 },
  stackedButton: { flexGrow: 1 },
});
