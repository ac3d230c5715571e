import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EmptyHeadToHead from '../../components/trends/EmptyHeadToHead.js';
import HeadToHeadCard from '../../components/trends/HeadToHeadCard.js';
import SelectedPlayerHeading from '../../components/trends/SelectedPlayerHeading.js';
import SessionCard from '../../components/trends/SessionCard.js';
import { useProfileFilter } from '../../context/ProfileFilterContext.js';
import {
  CardList, ErrorState, QueryContent, Screen, SectionHeading,
} from '../../design-system/index.js';
import { useOpponentRecord } from '../../hooks/useOpponentRecords.js';
import { useSessionPages } from '../../hooks/useSessions.js';

const SKELETON_HEIGHTS = [180, 88, 88, 88];

function renderMatch({ item }) {
  return <SessionCard session={item} dateStyle="dayMonth" />;
}

export default function HeadToHeadScreen() {
  const { t } = useTranslation();
  const { profileId } = useProfileFilter();
  const { opponentName } = useRoute().params;
  const recordQuery = useOpponentRecord({ profileId, opponentName });
  const matchesQuery = useSessionPages(profileId, opponentName);

  const renderRecord = (record) => (record ? (
    <>
      <HeadToHeadCard record={record} />
      <SectionHeading>{t('trends:opponents.allMatches')}</SectionHeading>
    </>
  ) : <EmptyHeadToHead />);

  return (
    <Screen isScrollable={false}>
      <CardList
        data={recordQuery.data && matchesQuery.data}
        renderItem={renderMatch}
        onEndReached={() => matchesQuery.fetchNextPage({ cancelRefetch: false })}
        ListHeaderComponent={(
          <>
            <SelectedPlayerHeading />
            <QueryContent query={recordQuery} skeletonHeights={SKELETON_HEIGHTS}>
              {renderRecord}
            </QueryContent>
          </>
        )}
        ListFooterComponent={recordQuery.data && matchesQuery.isError && (
          <ErrorState onRetry={() => matchesQuery.fetchNextPage()} />
        )}
      />
    </Screen>
  );
}
