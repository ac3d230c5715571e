import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, ProgressBar, Screen } from '../../design-system/index.js';

const styles = StyleSheet.create({ progress: { alignSelf: 'stretch' } });

/** Replaces the app while convertReleasedSessions runs. */
export default function DatabaseUpgradeScreen({ fraction }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState icon="sync-outline" title={t('data:upgrade.title')} message={t('data:upgrade.message')}>
        <View style={styles.progress}>
          <ProgressBar label={t('data:upgrade.title')} fraction={fraction} />
        </View>
      </EmptyState>
    </Screen>
  );
}

DatabaseUpgradeScreen.propTypes = { fraction: PropTypes.number.isRequired };
