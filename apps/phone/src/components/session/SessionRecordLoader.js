import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import {
  Button, EmptyState, QueryContent, Screen,
} from '../../design-system/index.js';
import { useSessionRecord } from '../../hooks/useSessions.js';

const DEFAULT_SKELETON_HEIGHTS = [120, 140, 92, 280];

/** Renders the screen children(record), or a screen for loading, failure or a deleted session. */
export default function SessionRecordLoader({
  sessionId, skeletonHeights = DEFAULT_SKELETON_HEIGHTS, children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recordQuery = useSessionRecord(sessionId);
  if (recordQuery.data) return children(recordQuery.data);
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
}

SessionRecordLoader.propTypes = {
  sessionId: PropTypes.string.isRequired,
  skeletonHeights: PropTypes.arrayOf(PropTypes.number),
  children: PropTypes.func.isRequired,
};
