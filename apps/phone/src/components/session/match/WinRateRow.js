import { getWinPercent } from '@tinless/core';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import MeterRow from '../../common/MeterRow.js';

/** Rallies won out of rallies played. The percentage is left out for a small sample. */
export default function WinRateRow({ label, labelNote = null, counts }) {
  const { t } = useTranslation();
  const { wonCount, rallyCount } = counts;
  if (rallyCount === 0) return null;
  const percent = getWinPercent(counts);
  const countText = t('session:ralliesWon.count', { wonCount, rallyCount });
  return (
    <MeterRow
      label={label}
      labelNote={labelNote}
      value={percent === null ? countText : t('session:ralliesWon.percent', { percent })}
      valueNote={percent === null ? null : countText}
      fraction={wonCount / rallyCount}
    />
  );
}

WinRateRow.propTypes = {
  label: PropTypes.string.isRequired,
  labelNote: PropTypes.string,
  counts: PropTypes.shape({
    wonCount: PropTypes.number.isRequired,
    rallyCount: PropTypes.number.isRequired,
  }).isRequired,
};
