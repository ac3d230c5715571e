import { listScoreBreaks } from '@tinless/core';
import { useTranslation } from 'react-i18next';
import { TipCard } from '../../design-system/index.js';
import { trendPropType } from './trendPropTypes.js';

/** Explains each kind of mark on a chart of quality. */
export default function ScoreBreakNotices({ trend }) {
  const { t } = useTranslation();
  if (trend.metric !== 'score') return null;
  const kinds = new Set(listScoreBreaks(trend.points).map((scoreBreak) => scoreBreak.kind));
  return [...kinds].map((kind) => (
    <TipCard
      key={kind}
      icon="podium"
      title={t(`trends:scoreBreak.${kind}.title`)}
      body={t(`trends:scoreBreak.${kind}.body`)}
    />
  ));
}

ScoreBreakNotices.propTypes = { trend: trendPropType.isRequired };
