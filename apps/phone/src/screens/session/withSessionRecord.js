import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Button, EmptyState, QueryContent, Screen,
} from '../../design-system/index.js';
import { useSessionRecord } from '../../hooks/useSessions.js';

/**
 * Returns a route component that passes the record of route.params.sessionId to RecordScreen.
 * Without a record it renders the loading, error or deleted state.
 */
export function withSessionRecord(RecordScreen, { skeletonHeights }) {
  return function SessionRecordRoute() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { sessionId } = useRoute().params;
    const recordQuery = useSessionRecord(sessionId);
    if (recordQuery.data) return <RecordScreen key={sessionId} record={recordQuery.data} />;
    return (
      <Screen>
        <QueryContent query={recordQuery} skeletonHeights={skeletonHeights}>
          {() => (
            <EmptyState title={t('session:deleted.title')} message={t('session:deleted.message')}>
              <Button label={t('session:deleted.back')} onPress={navigation.goBack} />
            </EmptyState>
          )}
        </QueryContent>
      </Screen>
    );
  };
}
