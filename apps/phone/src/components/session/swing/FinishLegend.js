import { FINISH_KINDS } from '@tinless/core';
import { useTranslation } from 'react-i18next';
import CountLegend from '../CountLegend.js';
import { GRADE_BY_FINISH } from './finishGrades.js';
import { patternPropType } from './swingPropTypes.js';

/** How many of the pattern's swings finished short of the zone, in it and past it. */
export default function FinishLegend({ pattern: { finishCounts } }) {
  const { t } = useTranslation();
  const entries = FINISH_KINDS.map((kind) => ({
    grade: GRADE_BY_FINISH[kind], label: t(`session:swing.finish.${kind}`), count: finishCounts[kind],
  }));
  return <CountLegend entries={entries.filter(({ count }) => count > 0)} />;
}

FinishLegend.propTypes = { pattern: patternPropType.isRequired };
