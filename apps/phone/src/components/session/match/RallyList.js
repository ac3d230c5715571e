import { getDurationMinutes } from '@tinless/core';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText, Card, ListGroup, Screen, SegmentedControl, SplitRow,
} from '../../../design-system/index.js';
import { useMatchInsights } from '../../../hooks/useMatchInsights.js';
import { formatPoints, joinWithDots } from '../../../utils/formatSessions.js';
import { recordPropType } from '../propTypes.js';
import LeadChart from './LeadChart.js';
import RallyRow from './RallyRow.js';

const CHART_HEIGHT = 88;

export default function RallyList({ record, initialGameIndex }) {
  const { t } = useTranslation();
  const [gameIndex, setGameIndex] = useState(initialGameIndex);
  const { games } = useMatchInsights(record);
  const game = games.find((candidate) => candidate.gameIndex === gameIndex);
  const { winner } = record.games.find(({ index }) => index === gameIndex);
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
            {t(`session:rallies.gameResult.${winner ?? 'unfinished'}`, { score: formatPoints(game) })}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {joinWithDots([
              t('session:game', { gameIndex }),
              t('minuteCount', { count: getDurationMinutes(game.endedAt - game.startedAt) }),
            ])}
          </AppText>
        </SplitRow>
        <LeadChart game={game} scaleGames={[game]} height={CHART_HEIGHT} />
      </Card>
      <ListGroup>
        {game.rallies.map((rally) => <RallyRow key={rally.id} rally={rally} />)}
      </ListGroup>
    </Screen>
  );
}

RallyList.propTypes = {
  record: recordPropType.isRequired,
  initialGameIndex: PropTypes.number.isRequired,
};
