import ControlGroup from './ControlGroup.js';
import { useDevices } from './DevicesContext.js';

export default function PhoneControls() {
  const { phone } = useDevices();
  const { billing } = phone.services;

  return (
    <div className="column">
      <h1>TINLESS PREVIEW</h1>
      <p className="muted">
        Tap Start Practice on the watch, then Replay a drive. End and Save to see it on the phone.
      </p>
      <ControlGroup
        title="Phone"
        settingNames={['phoneSize', 'fontScale', 'database', 'shareSheet']}
        actions={{
          'Load demo season': phone.loadDemoSeason,
          'Clear sessions': phone.clearSessions,
          'Restart phone app': phone.restartApp,
          Reinstall: phone.reinstallApp,
        }}
      />
      <ControlGroup
        title="Pro"
        settingNames={['purchaseOutcome', 'store', 'server']}
        actions={{
          'Expire plan': billing.expirePlan,
          'Put plan on hold': billing.suspendSubscription,
          'End hold': billing.resumeSubscription,
          'Approve pending purchase': billing.approvePendingPurchase,
        }}
      />
    </div>
  );
}
