import { useTranslation } from 'react-i18next';
import { useSpeedFormat } from '../../hooks/useSpeedFormat.js';

/** Returns the count, speed and consistency of a swing summary as FigureGrid's figures. */
export function useSwingFigures({ swingCount, avgSpeed, consistency }) {
  const { t } = useTranslation();
  const { formatSpeed, speedUnitLabel } = useSpeedFormat();
  return [
    { label: t('session:figure.swings', { count: swingCount }), value: swingCount },
    { label: t('session:figure.speed'), value: formatSpeed(avgSpeed), unit: speedUnitLabel },
    { label: t('session:figure.consistency'), value: consistency },
  ];
}
