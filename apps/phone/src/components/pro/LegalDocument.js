import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import {
  AppText, Card, Screen, SPACING,
} from '../../design-system/index.js';

const styles = StyleSheet.create({
  introduction: { gap: SPACING.xs, marginBottom: SPACING.xs },
  section: { gap: SPACING.xs },
});

export default function LegalDocument({ headline, summary, sections }) {
  return (
    <Screen>
      <View style={styles.introduction}>
        <AppText variant="subtitle" role="heading">{headline}</AppText>
        <AppText>{summary}</AppText>
      </View>
      {sections.map(({ heading, body }) => (
        <Card key={heading} title={heading} style={styles.section}>
          <AppText color="textMuted">{body}</AppText>
        </Card>
      ))}
    </Screen>
  );
}

LegalDocument.propTypes = {
  headline: PropTypes.string.isRequired,
  summary: PropTypes.string.isRequired,
  sections: PropTypes.arrayOf(PropTypes.shape({
    heading: PropTypes.string.isRequired,
    body: PropTypes.string.isRequired,
  })).isRequired,
};
