import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { AppText, QualityRing, SPACING } from '../../design-system/index.js';
import { useIsLargeText } from '../../design-system/useIsLargeText.js';
import { useIsNarrowWindow } from '../../design-system/useIsNarrowWindow.js';
import { formatSessionStart, joinScores } from '../../utils/formatSessions.js';
import GradeCaption from './GradeCaption.js';
import { sessionPropType } from './propTypes.js';

const RING_SIZE = { regular: 114, compact: 80 };

/** In characters. A longer title does not fit beside the ring in the hero variant. */
const MAX_HERO_TITLE_LENGTH = 11;

const styles = StyleSheet.create({
  headline: { columnGap: SPACING.md + SPACING.xs, rowGap: SPACING.md, padding: SPACING.xs },
  inline: { flexDirection: 'row', alignItems: 'center' },
  text: { flexShrink: 1, gap: 2 },
});

/** The session's date and title, beside the ring of qualityScore if any. children follow title. */
export default function QualityHeadline({
  session, qualityScore = null, title, children = null,
}) {
  const isStacked = useIsLargeText();
  const isCompact = useIsNarrowWindow();
  const isHero = !isCompact && title.length <= MAX_HERO_TITLE_LENGTH;
  const ringSize = isCompact ? RING_SIZE.compact : RING_SIZE.regular;
  return (
    <View style={[styles.headline, !isStacked && styles.inline]}>
      {qualityScore !== null && <QualityRing score={qualityScore} size={ringSize} />}
      <View style={styles.text}>
        <AppText variant="overline" color="textMuted">
          {formatSessionStart(session)}
        </AppText>
        <AppText variant={isHero ? 'hero' : 'subtitle'} role="heading">{joinScores(title)}</AppText>
        {children}
        {qualityScore !== null && <GradeCaption qualityScore={qualityScore} />}
      </View>
    </View>
  );
}

QualityHeadline.propTypes = {
  session: sessionPropType.isRequired,
  qualityScore: PropTypes.number,
  title: PropTypes.string.isRequired,
  children: PropTypes.node,
};
