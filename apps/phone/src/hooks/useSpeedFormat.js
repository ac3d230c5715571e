import { convertSpeed } from '@tinless/core';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../context/SettingsContext.js';
import { formatNumber } from '../utils/formatNumbers.js';

/** Returns the selected speedUnit, its label, and formatSpeed(speedKmh), which omits the label. */
export function useSpeedFormat() {
  const { t } = useTranslation();
  const { speedUnit } = useSettings();
  return {
    speedUnit,
    speedUnitLabel: t(`terms:speedUnit.${speedUnit}`),
    formatSpeed: (speedKmh) => formatNumber(convertSpeed(speedKmh, speedUnit)),
  };
}
