import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { SESSION_FILTERS } from '../../database/trends.js';
import { SelectChip } from '../../design-system/index.js';

export default function SessionFilterChip({ value, onChange }) {
  const { t } = useTranslation();
  const options = SESSION_FILTERS.map((name) => ({ value: name, label: t(`trends:sessionFilter.${name}`) }));
  return <SelectChip label={t('trends:sessionFilterLabel')} options={options} value={value} onChange={onChange} />;
}

SessionFilterChip.propTypes = {
  value: PropTypes.oneOf(SESSION_FILTERS).isRequired,
  onChange: PropTypes.func.isRequired,
};
