import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../design-system/index.js';
import ScoreBadge from './ScoreBadge.js';

/** A set-score entry in a list of rallies. */
export default function ScoreEntryRow({ score }) {
  const { t } = useTranslation();
  const title = t('session:rallies.scoreSet');
  const subtitle = t('session:rallies.scoreSetHint');
  return (
    <ListRow
      accessible
      aria-label={[score, title, subtitle].join(', ')}
      leading={<ScoreBadge score={score} />}
      title={title}
      subtitle={subtitle}
    />
  );
}

ScoreEntryRow.propTypes = { score: PropTypes.string.isRequired };
