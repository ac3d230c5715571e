import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, TipCard } from '../../design-system/index.js';
import { useMatchInsights } from '../../hooks/useMatchInsights.js';
import { useScreenTitle } from '../../hooks/useScreenTitle.js';
import { formatSessionKind } from '../../utils/formatSessions.js';
import HeartRateCard from './charts/HeartRateCard.js';
import SpeedCard from './charts/SpeedCard.js';
import SwingPathCard from './charts/SwingPathCard.js';
import { useTimeAxis } from './charts/useTimeAxis.js';
import NotesCard from './editing/NotesCard.js';
import SessionActions from './editing/SessionActions.js';
import FindingList from './match/FindingList.js';
import GameByGameCard from './match/GameByGameCard.js';
import GameLeadCard from './match/GameLeadCard.js';
import RalliesWonCard from './match/RalliesWonCard.js';
import { recordPropType } from './propTypes.js';
import SessionFigures from './SessionFigures.js';
import SessionHeaderButtons from './SessionHeaderButtons.js';
import SessionHeadline from './SessionHeadline.js';
import ShotBreakdownCard from './shots/ShotBreakdownCard.js';
import TipList from './TipList.js';

function useHeaderButtons(sessionId) {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    const renderButtons = () => <SessionHeaderButtons sessionId={sessionId} />;
    navigation.setOptions({ headerRight: renderButtons });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, sessionId]);
}

export default function SessionOverview({ record }) {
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

SessionOverview.propTypes = { record: recordPropType.isRequired };
