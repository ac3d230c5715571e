import PropTypes from 'prop-types';
import { ListGroup, SectionHeading } from '../../design-system/index.js';
import { achievementPropType } from './achievementPropTypes.js';
import AchievementRow from './AchievementRow.js';

/** A titled list of achievements. Renders nothing when there are none. */
export default function AchievementSection({ title, achievements, newCodes = [] }) {
  if (achievements.length === 0) return null;
  return (
    <>
      <SectionHeading>{title}</SectionHeading>
      <ListGroup>
        {achievements.map((achievement) => (
          <AchievementRow
            key={achievement.code}
            achievement={achievement}
            isNew={newCodes.includes(achievement.code)}
          />
        ))}
      </ListGroup>
    </>
  );
}

AchievementSection.propTypes = {
  title: PropTypes.string.isRequired,
  achievements: PropTypes.arrayOf(achievementPropType).isRequired,
  newCodes: PropTypes.arrayOf(PropTypes.string),
};
