import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEntitlement } from '../../../context/EntitlementContext.js';
import { AppText, SPACING, useAnnouncement } from '../../../design-system/index.js';
import { useIsNarrowWindow } from '../../../design-system/useIsNarrowWindow.js';
import { formatDate } from '../../../utils/formatDates.js';
import { formatBlockingPurchase } from '../../../utils/formatPlans.js';

const styles = StyleSheet.create({ body: { marginTop: SPACING.xs } });

/** A refunded plan ends before its expiresAt, so only a past expiresAt is shown. */
function formatLapse({ expiresAt }, t) {
  return expiresAt !== null && expiresAt <= Date.now()
    ? t('pro:paywall.lapsedOn', { date: formatDate(expiresAt, 'longDate') })
    : t('pro:paywall.lapsed');
}

function formatHeadline({ entitlement, blockingPurchase }, sessionKind, t) {
  if (blockingPurchase) return formatBlockingPurchase(blockingPurchase, t);
  if (!entitlement.active && entitlement.plan !== null) {
    return { title: t('pro:paywall.lapsedTitle'), body: formatLapse(entitlement, t) };
  }
  return { title: sessionKind ? t(`pro:paywall.sessionTitle.${sessionKind}`) : t('pro:paywall.title') };
}

/** sessionKind is the kind of the session shown under the headline, if any. */
export default function PaywallHeadline({ sessionKind = null }) {
  const { t } = useTranslation();
  const entitlementState = useEntitlement();
  const isNarrow = useIsNarrowWindow();
  const { title, body } = formatHeadline(entitlementState, sessionKind, t);
  useAnnouncement(entitlementState.blockingPurchase && title);

  return (
    <View>
      <AppText variant="overline" color="accent">{t('pro:name')}</AppText>
      <AppText variant={isNarrow ? 'subtitle' : 'title'} role="heading">{title}</AppText>
      {body && (
        <AppText variant={isNarrow ? 'caption' : 'body'} color="textMuted" style={styles.body}>{body}</AppText>
      )}
    </View>
  );
}

PaywallHeadline.propTypes = { sessionKind: PropTypes.string };
