import PaywallScreen from '../../screens/pro/PaywallScreen.js';
import PrivacyScreen from '../../screens/pro/PrivacyScreen.js';
import ProPlanScreen from '../../screens/pro/ProPlanScreen.js';
import TermsScreen from '../../screens/pro/TermsScreen.js';

export default [
  {
    name: 'Paywall', component: PaywallScreen, titleKey: 'pro:name', options: { headerShown: false },
  },
  { name: 'ProPlan', component: ProPlanScreen, titleKey: 'pro:yourPlan.title' },
  { name: 'Terms', component: TermsScreen, titleKey: 'pro:terms.title' },
  { name: 'Privacy', component: PrivacyScreen, titleKey: 'pro:privacy.title' },
];
