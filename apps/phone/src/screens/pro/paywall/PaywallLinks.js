import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, GUTTER, SPACING } from '../../../design-system/index.js';

const styles = StyleSheet.create({
  // The links' touch targets already pad them.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: GUTTER,
    marginTop: -SPACING.sm,
    marginBottom: -GUTTER,
  },
});

export default function PaywallLinks({ isRestoring, isRestoreDisabled, onRestore }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <View style={styles.row}>
      <Button
        variant="link"
        label={t('pro:paywall.restore')}
        isBusy={isRestoring}
        isDisabled={isRestoreDisabled}
        onPress={onRestore}
      />
      <Button variant="link" label={t('settings:watch.title')} onPress={() => navigate('WatchAndData')} />
      <Button variant="link" label={t('pro:terms.title')} onPress={() => navigate('Terms')} />
      <Button variant="link" label={t('pro:privacy.title')} onPress={() => navigate('Privacy')} />
    </View>
  );
}

PaywallLinks.propTypes = {
  isRestoring: PropTypes.bool.isRequired,
  isRestoreDisabled: PropTypes.bool.isRequired,
  onRestore: PropTypes.func.isRequired,
};
