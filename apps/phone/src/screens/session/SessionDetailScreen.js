import { useNavigation } from '@react-navigation/native';
import { listShownTips } from '@tinless/core';
import { useDeferredValue, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import HeartRateCard from '../../components/session/charts/HeartRateCard.js';
import SpeedCard from '../../components/session/charts/SpeedCard.js';
import NotesCard from '../../components/session/editing/NotesCard.js';
import SessionActions from '../../components/session/editing/SessionActions.js';
import FindingList from '../../components/session/match/FindingList.js';
import GameByGameCard from '../../components/session/match/GameByGameCard.js';
import GameLeadCard from '../../components/session/match/GameLeadCard.js';
import RalliesWonCard from '../../components/session/match/RalliesWonCard.js';
import { recordPropType } from '../../components/session/propTypes.js';
import SessionFigures from '../../components/session/SessionFigures.js';
import SessionHeaderButtons from '../../components/session/SessionHeaderButtons.js';
import SessionHeadline from '../../components/session/SessionHeadline.js';
import ShotBreakdownCard from '../../components/session/shots/ShotBreakdownCard.js';
import SwingPathCard from '../../components/session/swing/SwingPathCard.js';
import TipList from '../../components/session/TipList.js';
import { Button, Screen, TipCard } from '../../design-system/index.js';
import { useMatchInsights } from '../../hooks/useMatchInsights.js';
import { useScreenTitle } from '../../hooks/useScreenTitle.js';
import { formatSessionKind } from '../../utils/formatSessions.js';
import { useTimeAxis } from './useTimeAxis.js';
import { withSessionRecord } from './withSessionRecord.js';

function useHeaderButtons(sessionId) {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    const renderButtons = () => <SessionHeaderButtons sessionId={sessionId} />;
    navigation.setOptions({ headerRight: renderButtons });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, sessionId]);
}

function SessionDetailScreen({ record }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session, swings, tips } = record;
  const insights = useMatchInsights(record);
  const timeAxis = useTimeAxis(session.startedAt, insights);
  // False in the first render, so that the first screenful does not wait for the cards below it.
  const shouldRenderAll = useDeferredValue(true, false);
  useScreenTitle(formatSessionKind(session, t));
  useHeaderButtons(session.id);
  const hasSwings = swings.length > 0;
  return (
    <Screen>
      <SessionHeadline session={session} />
      {session.matchResult === 'unfinished' && (
        <Button
          variant="secondary"
          icon="create-outline"
          label={t('session:complete.open')}
          onPress={() => navigation.navigate('CompleteMatch', { sessionId: session.id })}
        />
      )}
      <SessionFigures session={session} />
      {insights && <FindingList insights={insights} />}
      <TipList session={session} tips={listShownTips(tips)} />
      {hasSwings
        ? <ShotBreakdownCard session={session} swings={swings} />
        : <TipCard icon="watch-outline" title={t('session:noSwings.title')} body={t('session:noSwings.body')} />}
      {shouldRenderAll && (
        <>
          {hasSwings && <SpeedCard session={session} swings={swings} timeAxis={timeAxis} />}
          <SwingPathCard session={session} swings={swings} />
          {insights && <GameLeadCard sessionId={session.id} insights={insights} />}
          {insights && <RalliesWonCard insights={insights} />}
          {insights && <GameByGameCard record={record} insights={insights} />}
          {session.heartRateSamples.length > 1 && (
            <HeartRateCard samples={session.heartRateSamples} timeAxis={timeAxis} />
          )}
          <NotesCard session={session} />
          <SessionActions record={record} />
        </>
      )}
    </Screen>
  );
}

SessionDetailScreen.propTypes = { record: recordPropType.isRequired };

export default withSessionRecord(SessionDetailScreen, { skeletonHeights: [120, 140, 92, 280] });
