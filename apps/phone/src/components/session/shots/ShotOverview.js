import { isConfidentSwing, SHOT_TYPES, summarizeSwings } from '@tinless/core';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { Card, GradeBar, Screen } from '../../../design-system/index.js';
import AverageComparison from '../AverageComparison.js';
import SwingPathCard from '../charts/SwingPathCard.js';
import FigureGrid from '../FigureGrid.js';
import { recordPropType } from '../propTypes.js';
import QualityHeadline from '../QualityHeadline.js';
import TipList from '../TipList.js';
import { useSwingFigures } from '../useSwingFigures.js';
import GradeLegend from './GradeLegend.js';
import ScoreComponentsCard from './ScoreComponentsCard.js';
import StrokeSideCard from './StrokeSideCard.js';

export default function ShotOverview({ record, shotType }) {
  const { t } = useTranslation();
  const { session, tips } = record;
  const swings = record.swings.filter(isConfidentSwing).filter((swing) => swing.type === shotType);
  const summary = summarizeSwings(swings);
  const { qualityScore } = summary;
  const title = t('session:shot.headline', {
    count: swings.length, shots: t(`terms:shotNoun.${shotType}`, { count: swings.length }),
  });
  const figures = useSwingFigures(summary);
  return (
    <Screen>
      <QualityHeadline session={session} qualityScore={qualityScore} title={title}>
        <AverageComparison session={session} qualityScore={qualityScore} shotType={shotType} />
      </QualityHeadline>
      <FigureGrid figures={figures} />
      <TipList tips={tips.filter((tip) => tip.shotType === shotType)} />
      <Card title={t('session:shot.grades')}>
        <GradeBar counts={summary} height={10} />
        <GradeLegend counts={summary} />
      </Card>
      <ScoreComponentsCard summary={summary} />
      <StrokeSideCard swings={swings} />
      <SwingPathCard swings={swings} />
    </Screen>
  );
}

ShotOverview.propTypes = {
  record: recordPropType.isRequired,
  shotType: PropTypes.oneOf(SHOT_TYPES).isRequired,
};
