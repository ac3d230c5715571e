import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from '../../context/ThemeContext.js';
import { CourtIllustration, GradeBar } from '../../design-system/index.js';
import { recordPropType } from '../session/propTypes.js';
import CardBackground from './CardBackground.js';
import { createCardContent } from './cardContent.js';
import { CARD_SIZES, toPoints } from './cardLayout.js';
import CardNote from './CardNote.js';
import CardText from './CardText.js';

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: toPoints(86) },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  court: { flex: 1, marginTop: toPoints(24), marginBottom: toPoints(36) },
  section: { marginTop: toPoints(40) },
  gradeBar: {
    gap: toPoints(6), marginBottom: toPoints(22), borderRadius: toPoints(9), overflow: 'hidden',
  },
});

/** The shared picture. It fills its parent and is dark in every theme. note replaces the court. */
export default function ShareCard({
  record, sizeName, names = null, note = null,
}) {
  const { t } = useTranslation();
  const content = createCardContent(record, t);
  const paddingVertical = toPoints(CARD_SIZES[sizeName].verticalPadding);
  const hasGrades = content.gradeShares.length > 0;
  return (
    <ThemeProvider fixedThemeName="dark">
      <CardBackground />
      <View style={[styles.content, { paddingVertical }]}>
        <View style={styles.row}>
          <CardText variant="brand">{t('appName')}</CardText>
          <CardText variant="overline" color="textMuted">{content.date}</CardText>
        </View>
        {note ? <View style={styles.section} /> : <CourtIllustration style={styles.court} />}
        <CardText variant="overline" color="accent">{content.overline}</CardText>
        <CardText variant={note ? 'compactHeadline' : 'headline'}>{content.headline}</CardText>
        {names && <CardText variant="names">{names}</CardText>}
        {content.caption !== '' && <CardText variant="caption" color="textMuted">{content.caption}</CardText>}
        {note && <CardNote note={note} />}
        {hasGrades && (
          <View style={styles.section}>
            <GradeBar counts={content.gradeCounts} height={toPoints(30)} style={styles.gradeBar} />
            <View style={styles.row}>
              {content.gradeShares.map((share) => (
                <CardText key={share} variant="label" color="textMuted">{share}</CardText>
              ))}
            </View>
          </View>
        )}
        <View style={[styles.row, styles.section]}>
          {content.figures.map(({ label, value }) => (
            <View key={label}>
              <CardText variant="figure">{value}</CardText>
              <CardText variant="label" color="textMuted">{label}</CardText>
            </View>
          ))}
        </View>
      </View>
    </ThemeProvider>
  );
}

ShareCard.propTypes = {
  record: recordPropType.isRequired,
  sizeName: PropTypes.oneOf(Object.keys(CARD_SIZES)).isRequired,
  names: PropTypes.string,
  note: PropTypes.string,
};
