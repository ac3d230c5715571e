import { useRoute } from '@react-navigation/native';
import { FlatList, StyleSheet } from 'react-native';
import EmptyHeadToHead from '../../components/trends/EmptyHeadToHead.js';
import OpponentRecordRow from '../../components/trends/OpponentRecordRow.js';
import {
  Card, GUTTER, QueryContent, Screen, SPACING,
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
  return <Card style={styles.card}><OpponentRecordRow record={item} /></Card>;
}

export default function OpponentsScreen() {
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
            {() => <EmptyHeadToHead />}
          </QueryContent>
        )}
      />
    </Screen>
  );
}
