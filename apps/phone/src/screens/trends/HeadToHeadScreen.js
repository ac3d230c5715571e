import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import SessionSummary from '../../components/common/SessionSummary.js';
import EmptyHeadToHead from '../../components/trends/EmptyHeadToHead.js';
import HeadToHeadCard from '../../components/trends/HeadToHeadCard.js';
import {
  Card, QueryContent, Screen, SectionHeading,
} from '../../design-system/index.js';
import { useHeadToHead } from '../../hooks/useOpponentRecords.js';

const SKELETON_HEIGHTS = [180, 88, 88, 88];

export default function HeadToHeadScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useHeadToHead(useRoute().params);

  const renderHeadToHead = (headToHead) => {
    if (!headToHead) return <EmptyHeadToHead />;
    return (
      <>
        <HeadToHeadCard record={headToHead.record} />
        <SectionHeading>{t('trends:opponents.latestMatches')}</SectionHeading>
        {headToHead.sessions.map((session) => (
          <Card key={session.id} onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}>
            <SessionSummary session={session} dateStyle="dayMonth" />
          </Card>
        ))}
      </>
    );
  };

  return (
    <Screen>
      <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {renderHeadToHead}
      </QueryContent>
    </Screen>
  );
}
