import { GRADES } from '@tinless/core';
import { useTranslation } from 'react-i18next';
import CountLegend from '../CountLegend.js';
import { swingSummaryPropType } from '../propTypes.js';

export default function GradeLegend({ counts }) {
  const { t } = useTranslation();
  const entries = GRADES.map((grade) => ({
    grade, label: t(`terms:grade.${grade}`), count: counts[`${grade}Count`],
  }));
  return <CountLegend entries={entries} />;
}

GradeLegend.propTypes = { counts: swingSummaryPropType.isRequired };
