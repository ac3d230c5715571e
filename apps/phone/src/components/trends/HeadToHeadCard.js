import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText, Card, Figure, ProgressBar, SPACING,
} from '../../design-system/index.js';
import { useSelectedPlayerName } from '../../hooks/useProfile.js';
import { formatScore } from '../../utils/formatNumbers.js';
import { formatOpponentRecord } from './formatOpponentRecord.js';
import { opponentRecordPropType } from './trendPropTypes.js';

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: SPACING.xl,
  },
});

export default function HeadToHeadCard({ record }) {
  const { t } = useTranslation();
  const playerName = useSelectedPlayerName();
  const { opponentName, winCount, lossCount } = record;
  const finishedCount = winCount + lossCount;
  const unfinishedCount = record.matchCount - finishedCount;

  return (
    <Card>
      <View>
        <AppText variant="subtitle" role="heading">{opponentName}</AppText>
        <AppText variant="caption" color="textMuted">{formatOpponentRecord(record, playerName, t)}</AppText>
      </View>
      <View style={styles.figures}>
        <Figure size="large" label={t('trends:opponents.matches')} value={formatScore(winCount, lossCount)} />
        <Figure label={t('trends:opponents.games')} value={formatScore(record.myGameCount, record.oppGameCount)} />
        {unfinishedCount > 0 && <Figure label={t('trends:opponents.unfinished')} value={unfinishedCount} />}
      </View>
      {finishedCount > 0 && (
        <ProgressBar
          label={t('trends:opponents.spokenRecord', { opponentName, winCount, lossCount })}
          fraction={winCount / finishedCount}
        />
      )}
    </Card>
  );
}

HeadToHeadCard.propTypes = { record: opponentRecordPropType.isRequired };
