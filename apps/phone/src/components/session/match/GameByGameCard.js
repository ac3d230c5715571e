import { listRestHeartRates } from '@tinless/core';
import { useTranslation } from 'react-i18next';
import { Card, IconLabel } from '../../../design-system/index.js';
import { useSpeedFormat } from '../../../hooks/useSpeedFormat.js';
import { formatNumber } from '../../../utils/formatNumbers.js';
import FigureTable from '../FigureTable.js';
import { insightsPropType, recordPropType } from '../propTypes.js';
import { formatClosingStage } from './formatClosingStage.js';

export default function GameByGameCard({ record, insights }) {
  const { t } = useTranslation();
  const { formatSpeed, speedUnitLabel } = useSpeedFormat();
  const { games, closingStage } = insights;
  const rests = listRestHeartRates(record);
  const hasSwingFigures = games.some((game) => game.qualityScore !== null);
  const hasSeveralRows = games.length > 1 || closingStage.qualityScore !== null;
  if (!(hasSwingFigures && hasSeveralRows) && rests.length === 0) return null;

  const listValues = ({ qualityScore, avgSpeed }) => (
    [formatNumber(qualityScore), formatSpeed(avgSpeed)]
  );
  const renderRest = (rest) => rest && (
    <IconLabel icon="heart" isCompact variant="caption" color="textMuted">
      {rest.fallBpm > 0 ? t('session:gameByGame.restFall', rest) : t('session:gameByGame.restNoFall', rest)}
    </IconLabel>
  );
  const rows = games.map((game) => ({
    label: t('session:game', { gameIndex: game.gameIndex }),
    values: listValues(game),
    footer: renderRest(rests.find((rest) => rest.gameIndex === game.gameIndex)),
  }));
  if (closingStage.qualityScore !== null) {
    rows.push({ label: formatClosingStage(closingStage, t), values: listValues(closingStage) });
  }
  return (
    <Card title={t('session:gameByGame.title')} accessory={hasSwingFigures && speedUnitLabel}>
      <FigureTable
        columnLabels={hasSwingFigures ? [t('quality'), t('session:gameByGame.speed')] : []}
        rows={rows.filter((row) => hasSwingFigures || row.footer)}
      />
    </Card>
  );
}

GameByGameCard.propTypes = {
  record: recordPropType.isRequired,
  insights: insightsPropType.isRequired,
};
