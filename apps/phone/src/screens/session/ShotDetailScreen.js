import { useRoute } from '@react-navigation/native';
import { isConfidentSwing, summarizeSwings } from '@tinless/core';
import { useTranslation } from 'react-i18next';
import { Card, GradeBar, Screen } from '../../design-system/index.js';
import { useScreenTitle } from '../../hooks/useScreenTitle.js';
import SwingPathCard from '../../components/session/charts/SwingPathCard.js';
import FigureGrid from '../../components/session/FigureGrid.js';
import { recordPropType } from '../../components/session/propTypes.js';
import QualityHeadline from '../../components/session/QualityHeadline.js';
import TipList from '../../components/session/TipList.js';
import { useSwingFigures } from '../../components/session/useSwingFigures.js';
import GradeLegend from '../../components/session/shots/GradeLegend.js';
import ScoreComponentsCard from '../../components/session/shots/ScoreComponentsCard.js';
import StrokeSideCard from '../../components/session/shots/StrokeSideCard.js';
import { withSessionRecord } from './withSessionRecord.js';

function ShotDetailScreen({ record }) {
  const { t } = useTranslation();
  const { shotType } = useRoute().params;
  useScreenTitle(t(`terms:shotType.${shotType}`));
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
      <QualityHeadline session={session} qualityScore={qualityScore} title={title} />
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

ShotDetailScreen.propTypes = { record: recordPropType.isRequired };

export default withSessionRecord(ShotDetailScreen, { skeletonHeights: [44, 480, 92] });
