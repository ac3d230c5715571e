import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import {
  AppText, ListRow, Sheet, SPACING,
} from '../../design-system/index.js';
import { formatSessionDetails, formatSessionTitle, joinWithDots } from '../../utils/formatSessions.js';
import { profilePropType } from '../profiles/profilePropType.js';

const styles = StyleSheet.create({ content: { gap: SPACING.sm } });

/** Asks which profile receives a session that another player has sent. */
export default function SharedSessionSheet({
  record, profiles, onSelect, onClose,
}) {
  const { t } = useTranslation();
  const session = { ...record.session, swingCount: record.swings.length };

  return (
    <Sheet isVisible title={t('data:sharedSession.question')} onClose={onClose}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <AppText variant="caption" color="textMuted">
          {joinWithDots([formatSessionTitle(session, t), formatSessionDetails(session, 'dayMonth', t)])}
        </AppText>
        {profiles.map((profile) => (
          <ListRow
            key={profile.id}
            icon="person-circle-outline"
            title={profile.name}
            subtitle={t('common:sessionCount', { count: profile.sessionCount })}
            onPress={() => onSelect(profile)}
          />
        ))}
        <AppText variant="footnote" color="textMuted">{t('data:sharedSession.newPlayerHint')}</AppText>
      </ScrollView>
    </Sheet>
  );
}

SharedSessionSheet.propTypes = {
  record: PropTypes.shape({
    session: PropTypes.shape({}).isRequired,
    swings: PropTypes.arrayOf(PropTypes.shape({})).isRequired,
  }).isRequired,
  profiles: PropTypes.arrayOf(profilePropType).isRequired,
  onSelect: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
};
