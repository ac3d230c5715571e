import { OWNER_PROFILE_ID } from '@tinless/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import BenefitList from '../../../components/pro/BenefitList.js';
import { useEntitlement } from '../../../context/EntitlementContext.js';
import { listSessionPage } from '../../../database/sessions.js';
import { Chip, Skeleton } from '../../../design-system/index.js';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery.js';
import { useProfiles } from '../../../hooks/useProfiles.js';
import { countSessions } from '../../../utils/countSessions.js';
import LatestSessionCard from './LatestSessionCard.js';
import PaywallHeadline from './PaywallHeadline.js';
import PaywallIllustration from './PaywallIllustration.js';

const SKELETON_HEIGHTS = [52, 190];

const styles = StyleSheet.create({ chip: { alignSelf: 'flex-start', flexShrink: 0 } });

async function getLatestOwnerSession(database) {
  const { sessions } = await listSessionPage(database, { profileId: OWNER_PROFILE_ID });
  return sessions[0] ?? null;
}

/** What Pro offers: the owner's latest session or, without one, the general benefits. */
export default function PaywallPitch() {
  const { t } = useTranslation();
  const { blockingPurchase } = useEntitlement();
  const { data: session, isPending } = useDatabaseQuery(['latestOwnerSession'], getLatestOwnerSession);
  const { data: profiles = [], isPending: areProfilesPending } = useProfiles();
  const count = countSessions(profiles);

  if (isPending || areProfilesPending) return <Skeleton heights={SKELETON_HEIGHTS} />;
  return (
    <>
      <PaywallIllustration />
      <PaywallHeadline sessionKind={session?.kind} />
      {session && <LatestSessionCard session={session} sessionCount={count} />}
      {!session && !blockingPurchase && <BenefitList />}
      {!session && (
        <Chip
          icon="watch"
          label={count > 0 ? t('pro:paywall.waitingCount', { count }) : t('pro:paywall.watchIsFree')}
          style={styles.chip}
        />
      )}
    </>
  );
}
