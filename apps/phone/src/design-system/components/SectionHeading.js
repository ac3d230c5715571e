import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';
import { SPACING } from '../spacing.js';
import AppText from './AppText.js';

const styles = StyleSheet.create({ heading: { marginTop: SPACING.xs } });

export default function SectionHeading({ children }) {
  return (
    <AppText variant="overline" color="textMuted" role="heading" style={styles.heading}>
      {children}
    </AppText>
  );
}

SectionHeading.propTypes = { children: PropTypes.string.isRequired };
