import { TREND_RANGE_NAMES } from '@tinless/core';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../design-system/index.js';

export default function RangeControl({ rangeName, onChange }) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('trends:rangeLabel')}
      options={TREND_RANGE_NAMES.map((value) => ({ value, label: t(`trends:range.${value}`) }))}
      value={rangeName}
      onChange={onChange}
    />
  );
}

RangeControl.propTypes = {
  rangeName: PropTypes.oneOf(TREND_RANGE_NAMES).isRequired,
  onChange: PropTypes.func.isRequired,
};
