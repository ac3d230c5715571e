import { MAX_NAME_LENGTH } from '@tinless/core';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  Button, Chip, GUTTER, Sheet, SPACING, TextField,
} from '../../../design-system/index.js';
import { useRecentOpponents } from './useRecentOpponents.js';
import { useUpdateSessionOpponent } from '../../../hooks/useSessions.js';
import { sessionPropType } from '../propTypes.js';

const styles = StyleSheet.create({
  form: { gap: GUTTER },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});

/** Edits session.opponentName. Typed text stays in the field when the sheet is closed unsaved. */
export default function OpponentSheet({ session, isVisible, onClose }) {
  const { t } = useTranslation();
  const [name, setName] = useState(session.opponentName ?? '');
  const { data: recentNames = [] } = useRecentOpponents(session.profileId);
  const updateOpponent = useUpdateSessionOpponent();
  const suggestions = recentNames.filter((recentName) => recentName !== session.opponentName);

  const saveName = (opponentName) => {
    setName(opponentName);
    updateOpponent.mutate({ sessionId: session.id, opponentName }, { onSuccess: onClose });
  };

  return (
    <Sheet isVisible={isVisible} title={t('session:opponent.title')} onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false} contentContainerStyle={styles.form}>
        <TextField
          label={t('session:opponent.name')}
          value={name}
          maxLength={MAX_NAME_LENGTH}
          error={updateOpponent.isError ? t('saveError') : null}
          autoFocus
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={setName}
          onSubmitEditing={() => saveName(name)}
        />
        {suggestions.length > 0 && (
          <View role="group" aria-label={t('session:opponent.recent')} style={styles.suggestions}>
            {suggestions.map((suggestion) => (
              <Chip key={suggestion} icon="time-outline" label={suggestion} onPress={() => saveName(suggestion)} />
            ))}
          </View>
        )}
        <Button label={t('action.save')} isBusy={updateOpponent.isPending} onPress={() => saveName(name)} />
      </ScrollView>
    </Sheet>
  );
}

OpponentSheet.propTypes = {
  session: sessionPropType.isRequired,
  isVisible: PropTypes.bool.isRequired,
  onClose: PropTypes.func.isRequired,
};
