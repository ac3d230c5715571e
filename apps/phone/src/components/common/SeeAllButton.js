import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, GUTTER } from '../../design-system/index.js';

// The touch target overlaps the card's padding, so that the title row keeps its height.
const styles = StyleSheet.create({ button: { marginVertical: -GUTTER } });

/** The accessory of a Card that shows part of a list. spokenLabel names the list. */
export default function SeeAllButton({ spokenLabel, onPress }) {
  const { t } = useTranslation();
  return (
    <Button variant="link" label={t('seeAll')} aria-label={spokenLabel} onPress={onPress} style={styles.button} />
  );
}

SeeAllButton.propTypes = {
  spokenLabel: PropTypes.string.isRequired,
  onPress: PropTypes.func.isRequired,
};
