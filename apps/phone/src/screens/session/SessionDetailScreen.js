import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, TipCard } from '../../design-system/index.js';
import { useMatchInsights } from '../../hooks/useMatchInsights.js';
import { useScreenTitle } from '../../hooks/useScreenTitle.js';
import { formatSessionKind } from '../../utils/formatSessions.js';
import HeartRateCard from '../../components/session/charts/HeartRateCard.js';
import SpeedCard from '../../components/session/charts/SpeedCard.js';
import SwingPathCard from '../../components/session/charts/SwingPathCard.js';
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
import TipList from '../../components/session/TipList.js';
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
  const { session, swings, tips } = record;
  const insights = useMatchInsights(record);
  const timeAxis = useTimeAxis(session.startedAt, insights);
  useScreenTitle(formatSessionKind(session, t));
  useHeaderButtons(session.id);
  return (
    <Screen>
      <SessionHeadline session={session} insights={insights} />
      <SessionFigures session={session} />
      {insights && <FindingList insights={insights} />}
      <TipList tips={tips} />
      {swings.length > 0 ? (
        <>
          <ShotBreakdownCard session={session} swings={swings} />
          <SpeedCard session={session} swings={swings} timeAxis={timeAxis} />
          <SwingPathCard swings={swings} />
        </>
      ) : (
        <TipCard icon="watch-outline" title={t('session:noSwings.title')} body={t('session:noSwings.body')} />
      )}
      {insights && (
        <>
          <GameLeadCard sessionId={session.id} insights={insights} />
          <RalliesWonCard insights={insights} />
          <GameByGameCard insights={insights} />
        </>
      )}
      {session.heartRateSamples.length > 1 && (
        <HeartRateCard samples={session.heartRateSamples} timeAxis={timeAxis} />
      )}
      <NotesCard session={session} />
      <SessionActions session={session} />
    </Screen>
  );
}

SessionDetailScreen.propTypes = { record: recordPropType.isRequired };

export default withSessionRecord(SessionDetailScreen, { skeletonHeights: [120, 140, 92, 280] });
