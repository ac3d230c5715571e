import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, SPACING } from '../../design-system/index.js';

const styles = StyleSheet.create({ row: { flexDirection: 'row', paddingHorizontal: SPACING.xs } });

export default function SessionHeaderButtons({ sessionId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <IconButton
        icon="git-compare-outline"
        label={t('compare:title')}
        onPress={() => navigation.navigate('Compare', { sessionId })}
      />
      <IconButton
        icon="share-outline"
        label={t('share:title')}
        onPress={() => navigation.navigate('ShareCard', { sessionId })}
      />
    </View>
  );
}

SessionHeaderButtons.propTypes = { sessionId: PropTypes.string.isRequired };
