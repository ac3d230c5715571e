import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import OpponentRow from '../../components/trends/OpponentRow.js';
import {
  Card, EmptyState, GUTTER, QueryContent, Screen, SPACING,
} from '../../design-system/index.js';
import { useOpponentRecords } from '../../hooks/useOpponentRecords.js';

const SKELETON_HEIGHTS = [68, 68, 68, 68, 68];

const styles = StyleSheet.create({
  list: {
    flexGrow: 1, gap: SPACING.sm, padding: SPACING.md, paddingTop: SPACING.sm,
  },
  card: { paddingVertical: GUTTER },
});

function renderRecord({ item }) {
  return <Card style={styles.card}><OpponentRow record={item} /></Card>;
}

export default function OpponentsScreen() {
  const { t } = useTranslation();
  const query = useOpponentRecords(useRoute().params.profileId);

  return (
    <Screen isScrollable={false}>
      <FlatList
        data={query.data}
        keyExtractor={(record) => record.opponentName}
        renderItem={renderRecord}
        contentContainerStyle={styles.list}
        ListEmptyComponent={(
          <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS}>
            {() => <EmptyState icon="people" title={t('trends:opponents.emptyTitle')} message={t('trends:opponents.empty')} />}
          </QueryContent>
        )}
      />
    </Screen>
  );
}
