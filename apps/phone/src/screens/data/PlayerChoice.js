import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText, ListRow, QueryContent, SPACING,
} from '../../design-system/index.js';
import { useProfiles } from '../../hooks/useProfiles.js';
import NewPlayerForm from './NewPlayerForm.js';

const SKELETON_HEIGHTS = [120];

const styles = StyleSheet.create({ summary: { marginBottom: SPACING.sm } });

/** Asks whose a file is. Calls onChoose with `{ id, name }`, where id is null for a new player. */
export default function PlayerChoice({ question, onChoose }) {
  const { t } = useTranslation();
  const profilesQuery = useProfiles();
  const [isNaming, setIsNaming] = useState(false);

  function renderChoices(profiles) {
    if (isNaming) {
      return (
        <NewPlayerForm
          initialName={question.suggestedName ?? ''}
          otherNames={profiles.map((profile) => profile.name)}
          onSubmit={(name) => onChoose({ id: null, name })}
          onCancel={() => setIsNaming(false)}
        />
      );
    }
    const [owner] = profiles;
    return (
      <View>
        <AppText color="textMuted" style={styles.summary}>{question.summary}</AppText>
        <ListRow
          icon="phone-portrait-outline"
          title={t('data:playerChoice.owner')}
          subtitle={question.ownerHint}
          onPress={() => onChoose(owner)}
        />
        <ListRow
          icon="person-add-outline"
          title={t('data:playerChoice.newPlayer')}
          subtitle={t('data:playerChoice.newPlayerHint')}
          onPress={() => setIsNaming(true)}
        />
        {profiles.filter(({ kind }) => kind === 'student').map((profile) => (
          <ListRow
            key={profile.id}
            icon="person-circle-outline"
            title={profile.name}
            subtitle={t('common:sessionCount', { count: profile.sessionCount })}
            onPress={() => onChoose(profile)}
          />
        ))}
      </View>
    );
  }

  return (
    <QueryContent query={profilesQuery} skeletonHeights={SKELETON_HEIGHTS}>
      {renderChoices}
    </QueryContent>
  );
}

PlayerChoice.propTypes = {
  question: PropTypes.shape({
    summary: PropTypes.string.isRequired,
    ownerHint: PropTypes.string.isRequired,
    suggestedName: PropTypes.string,
  }).isRequired,
  onChoose: PropTypes.func.isRequired,
};
