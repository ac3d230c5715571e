import { PLAYERS } from '@tinless/core';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText, Card, GUTTER, TextField,
} from '../../../design-system/index.js';

const MAX_DIGIT_COUNT = 2;

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', alignItems: 'flex-end', gap: GUTTER },
  field: { flex: 1 },
});

/** Edits one game's score. pointTexts and playerLabels have a string for each of PLAYERS. */
export default function GameScoreFields({
  gameIndex, pointTexts, playerLabels, error = null, onChange,
}) {
  const { t } = useTranslation();
  const title = t('session:game', { gameIndex });
  const changePoints = (player, text) => onChange({
    ...pointTexts, [player]: text.replace(/\D/g, '').slice(-MAX_DIGIT_COUNT),
  });
  return (
    <Card title={title}>
      <View style={styles.fields}>
        {PLAYERS.map((player) => (
          <View key={player} style={styles.field}>
            <TextField
              label={playerLabels[player]}
              aria-label={t('labelledValue', { label: title, value: playerLabels[player] })}
              value={pointTexts[player]}
              placeholder="0"
              inputMode="numeric"
              selectTextOnFocus
              onChangeText={(text) => changePoints(player, text)}
            />
          </View>
        ))}
      </View>
      {error && <AppText variant="caption" color="red" role="alert">{error}</AppText>}
    </Card>
  );
}

GameScoreFields.propTypes = {
  gameIndex: PropTypes.number.isRequired,
  pointTexts: PropTypes.objectOf(PropTypes.string).isRequired,
  playerLabels: PropTypes.objectOf(PropTypes.string).isRequired,
  error: PropTypes.string,
  onChange: PropTypes.func.isRequired,
};
