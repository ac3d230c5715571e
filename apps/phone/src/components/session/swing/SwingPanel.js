import { formatShotName, GRADING_VERSION } from '@tinless/core';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  AppText, createThemedStyles, Figure, IconButton, QueryContent, RADII, SPACING, SplitRow,
} from '../../../design-system/index.js';
import { useMeasurementFormat } from '../../../hooks/useMeasurementFormat.js';
import { useSpeedFormat } from '../../../hooks/useSpeedFormat.js';
import { sessionPropType } from '../propTypes.js';
import { GRADE_BY_FINISH } from './finishGrades.js';
import FinishLegend from './FinishLegend.js';
import SwingPicture from './SwingPicture.js';
import { meanSwingPropType, patternPropType } from './swingPropTypes.js';
import { useRacketHand } from './useRacketHand.js';
import { useSwingPlayback } from './useSwingPlayback.js';

const MAX_PICTURE_SIZE = 380;
/** The padding of the screen and of the card, on both sides. */
const HORIZONTAL_PADDING = 4 * SPACING.md;

const useStyles = createThemedStyles(({ colors, outline }) => ({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  headline: { flex: 1 },
  playButton: { ...outline, borderRadius: RADII.pill, backgroundColor: colors.surfaceRaised },
}));

/** A mean inside the zone can hide misses, so with any miss the headline is a count. */
function formatHeadline(pattern, { profileKind }, t) {
  const { usualFinish: { kind, degrees }, usualSwing: { swingCount }, finishCounts } = pattern;
  if (kind === 'inside' && finishCounts.inside < swingCount) {
    const countedKind = pattern.frequentMiss ?? kind;
    return t(`session:swing.countHeadline.${countedKind}`, { count: finishCounts[countedKind], swingCount });
  }
  return t(`session:swing.headline.${kind}`, { degrees, context: profileKind });
}

/** The content of a card about pattern: where it finishes, its picture and its measurements. */
export default function SwingPanel({ session, pattern, overlaySwing = null }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatSpeed, speedUnitLabel } = useSpeedFormat();
  const { formatValue: formatAngle } = useMeasurementFormat('followThroughDegrees');
  const height = Math.min(MAX_PICTURE_SIZE, useWindowDimensions().width - HORIZONTAL_PADDING);
  const handQuery = useRacketHand(session.profileId);
  const { usualSwing, usualFinish, omittedSwingCount } = pattern;
  const { racketDegrees, playSwing } = useSwingPlayback(usualSwing);
  const backswing = formatAngle(usualSwing.backswingDegrees);
  const followThrough = formatAngle(usualSwing.followThroughDegrees);
  const description = t('session:swing.description', {
    ...pattern.finishZone,
    context: pattern.finishZone.max === null ? 'openZone' : undefined,
    shot: formatShotName(pattern, t),
    backswing,
    followThrough,
  });
  return (
    <>
      <View style={styles.header}>
        <View style={styles.headline}>
          <AppText variant="subtitle" role="heading">{formatHeadline(pattern, session, t)}</AppText>
          <AppText variant="caption" color="textMuted">
            {t('session:swing.caption', { count: usualSwing.swingCount })}
          </AppText>
        </View>
        <View style={styles.playButton}>
          <IconButton icon="play" color="accent" label={t('session:swing.play')} onPress={playSwing} />
        </View>
      </View>
      <QueryContent query={handQuery} skeletonHeights={[height]}>
        {(racketHand) => (
          <View accessible role="img" aria-label={description} style={{ height }}>
            <SwingPicture
              pattern={pattern}
              overlaySwing={overlaySwing}
              racketHand={racketHand}
              racketDegrees={racketDegrees}
            />
          </View>
        )}
      </QueryContent>
      <SplitRow>
        <Figure
          label={t('terms:measurement.backswingDegrees')}
          value={backswing}
          color={pattern.hasShortBackswing ? 'yellow' : 'text'}
        />
        <Figure label={t('session:figure.speed')} value={formatSpeed(usualSwing.peakSpeed)} unit={speedUnitLabel} />
        <Figure
          label={t('terms:measurement.followThroughDegrees')}
          value={followThrough}
          color={GRADE_BY_FINISH[usualFinish.kind]}
        />
      </SplitRow>
      <FinishLegend pattern={pattern} />
      {omittedSwingCount > 0 && (
        <AppText variant="caption" color="textMuted">
          {t('session:swing.omitted', { count: omittedSwingCount })}
        </AppText>
      )}
      {session.gradingVersion < GRADING_VERSION && (
        <AppText variant="caption" color="textMuted">{t('session:swing.earlierGrading')}</AppText>
      )}
    </>
  );
}

SwingPanel.propTypes = {
  session: sessionPropType.isRequired,
  pattern: patternPropType.isRequired,
  overlaySwing: meanSwingPropType,
};
