import { SPEED_UNITS } from '@tinless/core';
import { useTranslation } from 'react-i18next';
import { ListRow, SegmentedControl } from '../../design-system/index.js';
import { useEditableSetting } from '../../hooks/useEditableSetting.js';

export default function SpeedUnitRow() {
  const { t } = useTranslation();
  const [speedUnit, changeSpeedUnit] = useEditableSetting('speedUnit');
  const control = (
    <SegmentedControl
      isCompact
      label={t('settings:speed')}
      options={SPEED_UNITS.map((value) => ({ value, label: t(`terms:speedUnit.${value}`) }))}
      value={speedUnit}
      onChange={changeSpeedUnit}
    />
  );
  return <ListRow icon="speedometer-outline" title={t('settings:speed')} trailing={control} />;
}
