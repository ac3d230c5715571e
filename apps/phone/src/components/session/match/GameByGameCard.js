import { useTranslation } from 'react-i18next';
import {
  Card, Delta, Figure, SplitRow,
} from '../../../design-system/index.js';
import { useSpeedFormat } from '../../../hooks/useSpeedFormat.js';
import { formatNumber } from '../../../utils/formatNumbers.js';
import FigureTable from '../FigureTable.js';
import { insightsPropType } from '../propTypes.js';

export default function GameByGameCard({ insights }) {
  const { t } = useTranslation();
  const { formatSpeed, speedUnitLabel } = useSpeedFormat();
  const { games, closingStage, closingStagePoints } = insights;
  if (games.every((game) => game.qualityScore === null)) return null;
  return (
    <Card title={t('session:gameByGame.title')} accessory={speedUnitLabel}>
      <FigureTable
        columnLabels={[t('quality'), t('session:gameByGame.speed')]}
        rows={games.map(({ gameIndex, qualityScore, avgSpeed }) => ({
          label: t('session:game', { gameIndex }),
          values: [formatNumber(qualityScore), formatSpeed(avgSpeed)],
        }))}
      />
      {closingStage && (
        <SplitRow>
          <Figure
            label={t('session:gameByGame.closingQuality', { points: closingStagePoints })}
            value={closingStage.qualityScore}
          />
          <Delta
            value={closingStage.qualityScore - closingStage.earlyQualityScore}
            suffix={t('session:gameByGame.closingChange')}
          />
        </SplitRow>
      )}
    </Card>
  );
}

GameByGameCard.propTypes = { insights: insightsPropType.isRequired };
