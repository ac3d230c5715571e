import { useWindowDimensions } from 'react-native';
import { useEntitlement } from '../../context/EntitlementContext.js';
import { Screen } from '../../design-system/index.js';
import BlockedActions from './paywall/BlockedActions.js';
import PaywallLinks from './paywall/PaywallLinks.js';
import PaywallPitch from './paywall/PaywallPitch.js';
import PurchaseActions from './paywall/PurchaseActions.js';
import { usePaywall } from './paywall/usePaywall.js';

/** Below this window height, divided by fontScale, a fixed footer would hide the content. */
const MIN_HEIGHT_FOR_FOOTER = 550;

export default function PaywallScreen() {
  const { blockingPurchase } = useEntitlement();
  const { height, fontScale } = useWindowDimensions();
  const paywall = usePaywall();
  const hasFooter = height / fontScale >= MIN_HEIGHT_FOR_FOOTER;

  const actions = (
    <>
      {blockingPurchase
        ? <BlockedActions paywall={paywall} />
        : <PurchaseActions paywall={paywall} />}
      <PaywallLinks
        isRestoring={paywall.isRestoring}
        isRestoreDisabled={paywall.isBuying}
        onRestore={paywall.restorePurchases}
      />
    </>
  );

  // A new key resets the scroll position, which brings the headline's explanation into view.
  return (
    <Screen key={blockingPurchase?.reason} footer={hasFooter ? actions : null}>
      <PaywallPitch />
      {!hasFooter && actions}
    </Screen>
  );
}
