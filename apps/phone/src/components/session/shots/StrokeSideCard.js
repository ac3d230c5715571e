import { STROKE_SIDES, summarizeSwings } from '@tinless/core';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../design-system/index.js';
import { useSpeedFormat } from '../../../hooks/useSpeedFormat.js';
import { formatNumber } from '../../../utils/formatNumbers.js';
import FigureTable from '../FigureTable.js';
import { swingsPropType } from '../propTypes.js';

export default function StrokeSideCard({ swings }) {
  const { t } = useTranslation();
  const { formatSpeed, speedUnitLabel } = useSpeedFormat();
  const summaries = STROKE_SIDES.map((strokeSide) => (
    summarizeSwings(swings.filter((swing) => swing.strokeSide === strokeSide))
  ));
  const createRow = (label, field, formatValue = formatNumber) => ({
    label, values: summaries.map((summary) => formatValue(summary[field])),
  });
  const createScoreRow = (field) => (
    createRow(t('session:shot.componentScore', { component: t(`terms:component.${field}`) }), field)
  );
  return (
    <Card title={t('session:shot.sides')}>
      <FigureTable
        columnLabels={STROKE_SIDES.map((strokeSide) => t(`terms:strokeSide.${strokeSide}`))}
        rows={[
          createRow(t('session:figure.swings', { count: 2 }), 'swingCount'),
          createRow(t('quality'), 'qualityScore'),
          createRow(t('session:figure.speedInUnit', { unit: speedUnitLabel }), 'avgSpeed', formatSpeed),
          createRow(t('session:figure.consistency'), 'consistency'),
          createScoreRow('smoothnessScore'),
          createScoreRow('followThroughScore'),
        ]}
      />
    </Card>
  );
}

StrokeSideCard.propTypes = { swings: swingsPropType.isRequired };
