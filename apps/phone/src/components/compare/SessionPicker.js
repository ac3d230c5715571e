import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlatList, StyleSheet, useWindowDimensions, View,
} from 'react-native';
import {
  AppText, Button, GUTTER, Icon, QueryContent, Touchable,
} from '../../design-system/index.js';
import { useProfiles } from '../../hooks/useProfiles.js';
import { useSessionPages } from '../../hooks/useSessions.js';
import ProfileChip from '../common/ProfileChip.js';
import SessionSummary from '../common/SessionSummary.js';
import { comparedSessionPropType } from './comparePropTypes.js';

/** The sheet's height is a fixed share of the window's, so that loading a page cannot resize it. */
const HEIGHT_RATIO = 0.7;
const SKELETON_HEIGHTS = [64, 64, 64, 64];

const styles = StyleSheet.create({
  picker: { flexShrink: 1 },
  filter: { flexDirection: 'row' },
  row: { paddingVertical: GUTTER },
});

/** A paged list of any player's sessions, newest first. */
export default function SessionPicker({ selectedSession, excludedSessionId, onSelect }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { data: profiles = [] } = useProfiles();
  const [profileId, setProfileId] = useState(selectedSession.profileId);
  const query = useSessionPages(profileId);

  const loadNextPage = () => {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  };

  const renderSession = ({ item: session }) => {
    const isSelected = session.id === selectedSession.id;
    return (
      <Touchable role="radio" aria-checked={isSelected} onPress={() => onSelect(session.id)} style={styles.row}>
        <SessionSummary
          session={session}
          dateStyle="weekdayDayMonth"
          badge={isSelected && <Icon name="checkmark-circle" size={18} />}
        />
      </Touchable>
    );
  };

  return (
    <View style={[styles.picker, { height: height * HEIGHT_RATIO }]}>
      {profiles.length > 1 && (
        <View style={styles.filter}>
          <ProfileChip profiles={profiles} profileId={profileId} onChange={setProfileId} />
        </View>
      )}
      <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {(sessions) => (
          <FlatList
            key={profileId}
            role="radiogroup"
            aria-label={t('compare:picker.title')}
            data={sessions.filter(({ id }) => id !== excludedSessionId)}
            renderItem={renderSession}
            onEndReached={loadNextPage}
            ListEmptyComponent={<AppText color="textMuted" style={styles.row}>{t('compare:picker.empty')}</AppText>}
            ListFooterComponent={query.isFetchNextPageError
              ? <Button variant="link" label={t('action.retry')} onPress={loadNextPage} />
              : null}
          />
        )}
      </QueryContent>
    </View>
  );
}

SessionPicker.propTypes = {
  selectedSession: comparedSessionPropType.isRequired,
  excludedSessionId: PropTypes.string.isRequired,
  onSelect: PropTypes.func.isRequired,
};
