import { getGrade } from '@tinless/core';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { useTheme } from '../../context/ThemeContext.js';
import { formatNumber } from '../../utils/formatNumbers.js';
import AppText from './AppText.js';

const STROKE_WIDTH_RATIO = 0.09;
const FONT_SIZE_RATIO = 0.42;
const THREE_DIGIT_FONT_SIZE_RATIO = 0.36;
const LINE_HEIGHT_RATIO = 0.52;

const styles = StyleSheet.create({ centered: { alignItems: 'center', justifyContent: 'center' } });

/** A score from 0 to 100, or null, in a ring of its grade's colour unless tintColor is given. */
export default function QualityRing({ score = null, size = 52, tintColor = null }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasScore = score !== null;
  const grade = getGrade(score ?? 0);
  const fontSize = size * (score === 100 ? THREE_DIGIT_FONT_SIZE_RATIO : FONT_SIZE_RATIO);
  const spokenValue = hasScore ? `${score}, ${t(`terms:grade.${grade}`)}` : t('noValue');

  return (
    <View
      accessible
      role="img"
      aria-label={t('labelledValue', { label: t('quality'), value: spokenValue })}
      style={{ width: size, height: size }}
    >
      <CircularProgress
        size={size}
        width={Math.round(size * STROKE_WIDTH_RATIO)}
        fill={score ?? 0}
        rotation={0}
        lineCap="round"
        tintColor={tintColor ?? colors.gradeFill[grade]}
        backgroundColor={colors.surfaceRaised}
      />
      <View style={[StyleSheet.absoluteFill, styles.centered]}>
        <AppText
          variant="figure"
          color={hasScore ? 'text' : 'textMuted'}
          maxFontSizeMultiplier={1.2}
          style={{ fontSize, lineHeight: size * LINE_HEIGHT_RATIO }}
        >
          {formatNumber(score)}
        </AppText>
      </View>
    </View>
  );
}

QualityRing.propTypes = {
  score: PropTypes.number,
  size: PropTypes.number,
  tintColor: PropTypes.string,
};
