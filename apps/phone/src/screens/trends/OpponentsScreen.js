import { StyleSheet } from 'react-native';
import EmptyHeadToHead from '../../components/trends/EmptyHeadToHead.js';
import OpponentRecordRow from '../../components/trends/OpponentRecordRow.js';
import SelectedPlayerHeading from '../../components/trends/SelectedPlayerHeading.js';
import { useProfileFilter } from '../../context/ProfileFilterContext.js';
import {
  Card, CardList, GUTTER, QueryContent, Screen,
} from '../../design-system/index.js';
import { useOpponentRecords } from '../../hooks/useOpponentRecords.js';

const SKELETON_HEIGHTS = [68, 68, 68, 68, 68];

const styles = StyleSheet.create({ card: { paddingVertical: GUTTER } });

function renderRecord({ item }) {
  return <Card style={styles.card}><OpponentRecordRow record={item} /></Card>;
}

export default function OpponentsScreen() {
  const query = useOpponentRecords(useProfileFilter().profileId);

  return (
    <Screen isScrollable={false}>
      <CardList
        data={query.data}
        keyExtractor={(record) => record.opponentName}
        renderItem={renderRecord}
        ListHeaderComponent={<SelectedPlayerHeading />}
        ListEmptyComponent={(
          <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS}>
            {() => <EmptyHeadToHead />}
          </QueryContent>
        )}
      />
    </Screen>
  );
}
