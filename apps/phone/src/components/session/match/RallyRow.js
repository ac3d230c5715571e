import { PLAYERS, SERVICE_BOXES } from '@tinless/core';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../design-system/index.js';
import { useIsNarrowWindow } from '../../../design-system/useIsNarrowWindow.js';
import { formatPoints } from '../../../utils/formatSessions.js';
import { swingsPropType } from '../propTypes.js';
import ScoreBadge from './ScoreBadge.js';

function formatOutcome({ alert, winner }, t) {
  if (!alert?.player) return t(`session:rallies.winner.${winner}`);
  const outcome = winner === alert.player ? 'taken' : 'saved';
  return t(`session:rallies.decider.${alert.kind}.${alert.player}.${outcome}`);
}

export default function RallyRow({ rally }) {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const score = formatPoints(rally);
  const outcome = formatOutcome(rally, t);
  const service = [t(`session:rallies.server.${rally.server}`), t(`session:rallies.box.${rally.box}`)].join(', ');
  const length = rally.swings.length > 0 ? t('swingCount', { count: rally.swings.length }) : null;
  // In a narrow window, automatic wrapping would put length beside some rows and under others.
  const isLengthBelow = isNarrowWindow && length !== null;
  return (
    <ListRow
      accessible
      aria-label={[score, outcome, service, length].filter(Boolean).join(', ')}
      leading={<ScoreBadge score={score} isWon={rally.winner === 'me'} />}
      title={outcome}
      subtitle={isLengthBelow ? `${service}\n${length}` : service}
      value={isLengthBelow ? null : length}
    />
  );
}

RallyRow.propTypes = {
  rally: PropTypes.shape({
    winner: PropTypes.oneOf(PLAYERS).isRequired,
    server: PropTypes.oneOf(PLAYERS).isRequired,
    box: PropTypes.oneOf(SERVICE_BOXES).isRequired,
    swings: swingsPropType.isRequired,
  }).isRequired,
};
