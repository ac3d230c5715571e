import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText, GradeBar, Icon, SPACING, Touchable,
} from '../../../design-system/index.js';
import { useIsLargeText } from '../../../design-system/useIsLargeText.js';
import { formatNumber } from '../../../utils/formatNumbers.js';
import { swingSummaryPropType } from '../propTypes.js';

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stacked: { paddingVertical: SPACING.xs },
  name: { minWidth: 88 },
  fill: { flex: 1 },
  bar: { minWidth: SPACING.sm },
  figure: { minWidth: 26 },
});

/** One of summarizeShots. Its bar is as long as its swingCount relative to maxSwingCount. */
export default function ShotRow({ shot, maxSwingCount, onPress }) {
  const { t } = useTranslation();
  const isStacked = useIsLargeText();
  const name = t(`terms:shotType.${shot.shotType}`);
  const description = t('session:shots.row', {
    shot: name,
    swings: t('swingCount', { count: shot.swingCount }),
    qualityScore: shot.qualityScore,
    gradeMix: t('gradeMix', shot),
  });
  const barWidth = `${(shot.swingCount / maxSwingCount) * 100}%`;
  return (
    <Touchable
      aria-label={description}
      onPress={onPress}
      style={isStacked ? styles.stacked : styles.inline}
    >
      <AppText style={styles.name}>{name}</AppText>
      <View style={[styles.inline, !isStacked && styles.fill]}>
        <View aria-hidden style={styles.fill}>
          <GradeBar counts={shot} height={10} style={[styles.bar, { width: barWidth }]} />
        </View>
        <AppText variant="caption" color="textMuted" align="right" isTabular style={styles.figure}>
          {formatNumber(shot.swingCount)}
        </AppText>
        <AppText variant="figureSmall" align="right" style={styles.figure}>{shot.qualityScore}</AppText>
        <Icon name="chevron-forward" size={14} color="textMuted" />
      </View>
    </Touchable>
  );
}

ShotRow.propTypes = {
  shot: swingSummaryPropType.isRequired,
  maxSwingCount: PropTypes.number.isRequired,
  onPress: PropTypes.func.isRequired,
};
