import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useCourses } from '@/data/courses';
import { listReadyLessons } from '@/domain/listeningOrder';
import { SESSION_LENGTHS_MINUTES } from '@/domain/studySession';
import { useQueue } from '@/hooks/usePlayback';
import { useServices } from '@/services/ServicesContext';
import { formatMinutes } from '@/utils/format';

import { useStartSession } from './useStartSession';

export function StudySessionCard(): ReactElement | null {
  const { data: courses = [] } = useCourses();
  const isInSession = useQueue(({ mode }) => mode === 'session');
  const hasSummary = useStore(useServices().studySession.store, ({ summaryItems }) => summaryItems !== null);

  if (listReadyLessons(courses).length === 0) {
    return null;
  }
  if (isInSession) {
    return <SessionLink title="Study session in progress" subtitle="Open the player" />;
  }
  return (
    <>
      {hasSummary && <SessionLink title="Session finished" subtitle="See your summary" />}
      <SessionLengthCard />
    </>
  );
}

function SessionLink(texts: { title: string; subtitle: string }): ReactElement {
  return (
    <Card list>
      <ListRow icon="headphones" iconColor="primary" onPress={() => router.navigate('/session')} {...texts} />
    </Card>
  );
}

function SessionLengthCard(): ReactElement {
  const { mutate: startSession, isPending, variables: pendingMinutes } = useStartSession();

  return (
    <Card>
      <Row gap="md">
        <IconTile icon="headphones" />
        <View style={styles.titles}>
          <Text role="heading" variant="row">
            Hands-free session
          </Text>
          <Text variant="caption" color="textSecondary">
            Reviews, lessons and spoken questions
          </Text>
        </View>
      </Row>
      <Row wrap>
        {SESSION_LENGTHS_MINUTES.map((minutes) => (
          <Button
            key={minutes}
            pill
            variant="muted"
            label={formatMinutes(minutes)}
            aria-label={`Start a ${formatMinutes(minutes)} session`}
            loading={isPending && minutes === pendingMinutes}
            disabled={isPending}
            onPress={() => startSession(minutes)}
            style={styles.lengthButton}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
  lengthButton: { flexGrow: 1 },
});
