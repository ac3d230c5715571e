import { hasPoints, PLAYERS } from '@tinless/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import GameScoreFields from '../../components/session/editing/GameScoreFields.js';
import { recordPropType } from '../../components/session/propTypes.js';
import { useToast } from '../../context/ToastContext.js';
import {
  AppText, Button, Card, ListGroup, OptionRow, Screen, SwitchRow,
} from '../../design-system/index.js';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation.js';
import { useUpdateSessionMatch } from '../../hooks/useSessions.js';
import {
  formatGameScores, formatMatchResult, formatRetirement, joinScores,
} from '../../utils/formatSessions.js';
import { useMatchCompletion } from './useMatchCompletion.js';
import { withSessionRecord } from './withSessionRecord.js';

function CompleteMatchScreen({ record }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { session } = record;
  const {
    gameFields, canBeSingleGame, isSingleGame, setIsSingleGame, retiredPlayer, setRetiredPlayer,
    rows, scoreState, isEdited,
  } = useMatchCompletion(record);
  const updateMatch = useUpdateSessionMatch();
  const closeSavedScreen = useDiscardConfirmation(isEdited && !updateMatch.isPending);
  const playerLabels = { me: session.profileName, opp: t('session:opponent.title') };
  const result = {
    ...rows,
    myGameCount: scoreState.myGames,
    oppGameCount: scoreState.oppGames,
    gameScores: rows.games.filter(hasPoints).map((game) => [game.myPoints, game.oppPoints]),
  };

  const saveResult = () => updateMatch.mutate({ sessionId: session.id, ...rows }, {
    onSuccess: closeSavedScreen,
    onError: () => showToast(t('saveError'), 'error'),
  });
  const footer = (
    <Button
      label={t('action.save')}
      isDisabled={gameFields.some((field) => !field.isValid)}
      isBusy={updateMatch.isPending}
      onPress={saveResult}
    />
  );

  return (
    <Screen footer={footer}>
      <View>
        <AppText variant="title" role="heading" aria-live="polite">{joinScores(formatMatchResult(result, t))}</AppText>
        <AppText variant="label">{formatGameScores(result)}</AppText>
      </View>
      <AppText variant="caption" color="textMuted">{t('session:complete.hint')}</AppText>
      {canBeSingleGame && (
        <ListGroup>
          <SwitchRow title={t('session:complete.singleGame')} isOn={isSingleGame} onChange={setIsSingleGame} />
        </ListGroup>
      )}
      {gameFields.map((field) => (
        <GameScoreFields
          key={field.gameIndex}
          gameIndex={field.gameIndex}
          pointTexts={field.pointTexts}
          playerLabels={playerLabels}
          error={field.isValid ? null : t('session:complete.impossibleScore', session.matchFormat)}
          onChange={field.onChange}
        />
      ))}
      {!scoreState.winner && (
        <Card title={t('session:complete.retirement')}>
          <View role="radiogroup" aria-label={t('session:complete.retirement')}>
            {[null, ...PLAYERS].map((player) => (
              <OptionRow
                key={String(player)}
                label={formatRetirement({ ...session, retiredPlayer: player }, t) ?? t('session:complete.noRetirement')}
                isSelected={player === retiredPlayer}
                onPress={() => setRetiredPlayer(player)}
              />
            ))}
          </View>
        </Card>
      )}
    </Screen>
  );
}

CompleteMatchScreen.propTypes = { record: recordPropType.isRequired };

export default withSessionRecord(CompleteMatchScreen, { skeletonHeights: [64, 140, 200] });
