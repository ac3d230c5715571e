import { useRoute } from '@react-navigation/native';
import {
  createSwingPattern, groupByStroke, listStrokeTips, STROKE_SIDES, summarizeSwings,
} from '@tinless/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FigureGrid from '../../components/session/FigureGrid.js';
import { recordPropType } from '../../components/session/propTypes.js';
import QualityHeadline from '../../components/session/QualityHeadline.js';
import GradeLegend from '../../components/session/shots/GradeLegend.js';
import ScoreComponentsCard from '../../components/session/shots/ScoreComponentsCard.js';
import StrokeSideCard from '../../components/session/shots/StrokeSideCard.js';
import StrokeSection from '../../components/session/swing/StrokeSection.js';
import TipList from '../../components/session/TipList.js';
import { useSwingFigures } from '../../components/session/useSwingFigures.js';
import {
  Card, GradeBar, Screen, SectionHeading, SegmentedControl,
} from '../../design-system/index.js';
import { useScreenTitle } from '../../hooks/useScreenTitle.js';
import { formatNumber } from '../../utils/formatNumbers.js';
import { joinWithDots } from '../../utils/formatSessions.js';
import { withSessionRecord } from './withSessionRecord.js';

function listSideOptions(strokes, t) {
  return STROKE_SIDES
    .flatMap((strokeSide) => strokes.filter((stroke) => stroke.strokeSide === strokeSide))
    .map(({ strokeSide, swings }) => ({
      value: strokeSide,
      label: joinWithDots([t(`terms:strokeSide.${strokeSide}`), formatNumber(swings.length)]),
    }));
}

function ShotDetailScreen({ record }) {
  const { t } = useTranslation();
  const { shotType, strokeSide: initialSide } = useRoute().params;
  const { session } = record;
  const strokes = groupByStroke(record.swings).filter((stroke) => stroke.shotType === shotType);
  const [strokeSide, setStrokeSide] = useState(initialSide);
  const stroke = strokes.find((candidate) => candidate.strokeSide === strokeSide) ?? strokes[0];
  const pattern = createSwingPattern(stroke, session.skillLevel);
  const sideOptions = listSideOptions(strokes, t);
  const swings = strokes.flatMap((candidate) => candidate.swings);
  const summary = summarizeSwings(swings);
  const figures = useSwingFigures(summary);
  const title = t('session:shot.headline', {
    count: swings.length, shots: t(`terms:shotNoun.${shotType}`, { count: swings.length }),
  });
  const studentName = session.profileKind !== 'owner' && session.profileName;
  useScreenTitle(joinWithDots([t(`terms:shotType.${shotType}`), studentName]));
  return (
    <Screen>
      {strokes.length > 1
        ? <SegmentedControl label={t('session:shot.side')} options={sideOptions} value={stroke.strokeSide} onChange={setStrokeSide} />
        : <SectionHeading>{sideOptions[0].label}</SectionHeading>}
      {pattern && <StrokeSection session={session} pattern={pattern} swings={stroke.swings} />}
      <TipList session={session} tips={listStrokeTips(record, stroke)} />
      <QualityHeadline session={session} qualityScore={summary.qualityScore} title={title} />
      <FigureGrid figures={figures} />
      <Card title={t('session:shot.grades')}>
        <GradeBar counts={summary} height={10} />
        <GradeLegend counts={summary} />
      </Card>
      <ScoreComponentsCard summary={summary} />
      {strokes.length > 1 && <StrokeSideCard swings={swings} />}
    </Screen>
  );
}

ShotDetailScreen.propTypes = { record: recordPropType.isRequired };

export default withSessionRecord(ShotDetailScreen, { skeletonHeights: [44, 520, 92] });
