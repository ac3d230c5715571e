import ErrorLogRow from '../../components/settings/ErrorLogRow.js';
import HealthCard from '../../components/settings/HealthCard.js';
import SpeedUnitRow from '../../components/settings/SpeedUnitRow.js';
import WatchCard from '../../components/settings/WatchCard.js';
import YourDataRow from '../../components/settings/YourDataRow.js';
import SyncNotices from '../../components/sync/SyncNotices.js';
import { ListGroup, QueryContent, Screen } from '../../design-system/index.js';
import { useHealthPermission } from '../../hooks/useHealthPermission.js';

export default function WatchAndDataScreen() {
  const permissionQuery = useHealthPermission();
  return (
    <Screen>
      <WatchCard />
      <SyncNotices />
      <QueryContent query={permissionQuery} skeletonHeights={[128]}>
        {(status) => <HealthCard status={status} />}
      </QueryContent>
      <ListGroup>
        <SpeedUnitRow />
        <YourDataRow />
        <ErrorLogRow />
      </ListGroup>
    </Screen>
  );
}
