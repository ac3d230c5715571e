import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  AppText, Button, GUTTER, Icon, Sheet, SPACING,
} from '../../design-system/index.js';

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
  messageRow: { flexDirection: 'row', gap: GUTTER },
  message: { flex: 1 },
});

/** A result that stays on screen until the player has read it. */
export default function NoticeSheet({ notice, onClose }) {
  const { t } = useTranslation();
  const { title, message, isProblem } = notice;
  return (
    <Sheet isVisible title={title} onClose={onClose}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.messageRow}>
          <Icon name={isProblem ? 'alert-circle' : 'checkmark-circle'} color={isProblem ? 'red' : 'green'} />
          <AppText style={styles.message}>{message}</AppText>
        </View>
        <Button label={t('data:dismiss')} onPress={onClose} />
      </ScrollView>
    </Sheet>
  );
}

NoticeSheet.propTypes = {
  notice: PropTypes.shape({
    title: PropTypes.string.isRequired,
    message: PropTypes.string.isRequired,
    isProblem: PropTypes.bool.isRequired,
  }).isRequired,
  onClose: PropTypes.func.isRequired,
};
