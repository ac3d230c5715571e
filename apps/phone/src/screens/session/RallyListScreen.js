import { useRoute } from '@react-navigation/native';
import { getDurationMinutes } from '@tinless/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText, Card, ListGroup, Screen, SegmentedControl, SplitRow,
} from '../../design-system/index.js';
import { useMatchInsights } from '../../hooks/useMatchInsights.js';
import { formatPoints, joinScores, joinWithDots } from '../../utils/formatSessions.js';
import { recordPropType } from '../../components/session/propTypes.js';
import LeadChart from '../../components/session/match/LeadChart.js';
import RallyRow from '../../components/session/match/RallyRow.js';
import ScoreEntryRow from '../../components/session/match/ScoreEntryRow.js';
import { withSessionRecord } from './withSessionRecord.js';

const CHART_HEIGHT = 88;

function RallyListScreen({ record }) {
  const { t } = useTranslation();
  const [gameIndex, setGameIndex] = useState(useRoute().params.gameIndex);
  const { games } = useMatchInsights(record);
  const game = games.find((candidate) => candidate.gameIndex === gameIndex);
  const { winner, playedMs } = game;
  const gameOptions = games.map((option) => ({
    value: option.gameIndex, label: t('session:gameShort', { gameIndex: option.gameIndex }),
  }));
  return (
    <Screen>
      {games.length > 1 && (
        <SegmentedControl
          label={t('session:rallies.gamePicker')}
          options={gameOptions}
          value={gameIndex}
          onChange={setGameIndex}
        />
      )}
      <Card>
        <SplitRow>
          <AppText variant="subtitle" role="heading">
            {t(`session:rallies.gameResult.${winner ?? 'unfinished'}`, { score: joinScores(formatPoints(game)) })}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {joinWithDots([
              t('session:game', { gameIndex }),
              playedMs && t('minuteCount', { count: getDurationMinutes(playedMs) }),
            ])}
          </AppText>
        </SplitRow>
        {game.rallies.length > 0 && (
          <LeadChart game={game} scaleGames={[game]} height={CHART_HEIGHT} />
        )}
      </Card>
      <ListGroup>
        {game.entries.map((entry) => (entry.kind === 'rally'
          ? <RallyRow key={entry.position} rally={entry} />
          : <ScoreEntryRow key={entry.position} score={formatPoints(entry)} />))}
      </ListGroup>
    </Screen>
  );
}

RallyListScreen.propTypes = { record: recordPropType.isRequired };

export default withSessionRecord(RallyListScreen, { skeletonHeights: [44, 168, 380] });
