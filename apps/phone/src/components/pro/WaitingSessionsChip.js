import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../design-system/index.js';
import { useProfiles } from '../../hooks/useProfiles.js';
import { countSessions } from '../../utils/countSessions.js';

const styles = StyleSheet.create({
  chip: { alignSelf: 'flex-start', flexShrink: 0 },
  hidden: { opacity: 0 },
});

/** Counts the sessions behind the paywall. It keeps its space while they are being counted. */
export default function WaitingSessionsChip() {
  const { t } = useTranslation();
  const { data: profiles = [], isPending } = useProfiles();
  const count = countSessions(profiles);

  return (
    <Chip
      icon="watch"
      label={count > 0 ? t('pro:paywall.waitingCount', { count }) : t('pro:paywall.watchIsFree')}
      style={[styles.chip, isPending && styles.hidden]}
    />
  );
}
