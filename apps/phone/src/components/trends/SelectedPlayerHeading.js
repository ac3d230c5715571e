import PropTypes from 'prop-types';
import { IconLabel } from '../../design-system/index.js';
import { useSelectedProfile } from '../../hooks/useProfile.js';
import { joinWithDots } from '../../utils/formatSessions.js';

/** Names the player whose figures a screen under Trends shows. detail follows the name. */
export default function SelectedPlayerHeading({ detail = null }) {
  const profile = useSelectedProfile();
  if (!profile) return null;
  return (
    <IconLabel icon="person-circle" variant="label" role="heading">
      {joinWithDots([profile.name, detail])}
    </IconLabel>
  );
}

SelectedPlayerHeading.propTypes = { detail: PropTypes.string };
