import PropTypes from 'prop-types';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext.js';

const VIEW_BOX_WIDTH = 240;
const BAR_WIDTH_RATIO = 0.72;
const CORNER_RADIUS = 1;

/** Lower limits of the scale, so that a short or close game does not draw oversized bars. */
const MIN_SCALE = { rallyCount: 18, lead: 2 };

const getLead = (rally) => rally.myPoints - rally.oppPoints;

/** Returns a scale that fits each of games, so that their charts can be compared. */
function getScale(games) {
  const leads = games.flatMap((game) => game.rallies.map(getLead));
  return {
    rallyCount: Math.max(MIN_SCALE.rallyCount, ...games.map((game) => game.rallies.length)),
    maxLead: Math.max(MIN_SCALE.lead, ...leads),
    minLead: Math.min(-MIN_SCALE.lead, ...leads),
  };
}

/** One bar per rally of game: above the line while ahead, below it while behind. */
export default function LeadChart({ game, scaleGames, height }) {
  const { colors } = useTheme();
  const scale = getScale(scaleGames);
  const heightPerPoint = (height - 2 * CORNER_RADIUS) / (scale.maxLead - scale.minLead);
  const baselineY = CORNER_RADIUS + scale.maxLead * heightPerPoint;
  const step = VIEW_BOX_WIDTH / scale.rallyCount;
  // The stroke rounds the corners and adds CORNER_RADIUS on every side.
  const barWidth = Math.max(0, step * BAR_WIDTH_RATIO - 2 * CORNER_RADIUS);
  const bars = game.rallies.map((rally, index) => {
    const lead = getLead(rally);
    const barHeight = lead * heightPerPoint;
    const path = `M${index * step + CORNER_RADIUS} ${baselineY}v${-barHeight}h${barWidth}V${baselineY}Z`;
    return { path, color: lead > 0 ? colors.accent : colors.textMuted };
  });
  return (
    <View aria-hidden>
      <Svg width="100%" height={height} viewBox={`0 0 ${VIEW_BOX_WIDTH} ${height}`} preserveAspectRatio="none">
        <Path d={`M0 ${baselineY}H${VIEW_BOX_WIDTH}`} stroke={colors.surfaceRaised} />
        {[colors.accent, colors.textMuted].map((color) => (
          <Path
            key={color}
            d={bars.filter((bar) => bar.color === color).map((bar) => bar.path).join('')}
            fill={color}
            stroke={color}
            strokeWidth={2 * CORNER_RADIUS}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}

const gamePropType = PropTypes.shape({
  rallies: PropTypes.arrayOf(PropTypes.shape({
    myPoints: PropTypes.number.isRequired,
    oppPoints: PropTypes.number.isRequired,
  })).isRequired,
});

LeadChart.propTypes = {
  game: gamePropType.isRequired,
  scaleGames: PropTypes.arrayOf(gamePropType).isRequired,
  height: PropTypes.number.isRequired,
};
