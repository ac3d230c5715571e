import { getDurationMinutes } from '@tinless/core';
import { useTranslation } from 'react-i18next';
import FigureGrid from './FigureGrid.js';
import { sessionPropType } from './propTypes.js';
import { useSwingFigures } from './useSwingFigures.js';

export default function SessionFigures({ session }) {
  const { t } = useTranslation();
  const swingFigures = useSwingFigures(session);
  const minuteCount = getDurationMinutes(session.playedMs);
  const figures = [
    ...(session.swingCount > 0 ? swingFigures : []),
    { label: t('session:figure.duration'), value: minuteCount, unit: t('session:unit.minutes') },
    { label: t('session:figure.heartRate'), value: session.avgHeartRate, unit: t('session:unit.heartRate') },
    { label: t('session:figure.energy'), value: session.calories, unit: t('session:unit.energy') },
  ];
  return <FigureGrid figures={figures} />;
}

SessionFigures.propTypes = { session: sessionPropType.isRequired };
