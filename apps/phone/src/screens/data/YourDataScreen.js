import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import DataActionList from '../../components/data/DataActionList.js';
import NoticeSheet from '../../components/data/NoticeSheet.js';
import SharedSessionSheet from '../../components/data/SharedSessionSheet.js';
import TaskProgressCard from '../../components/data/TaskProgressCard.js';
import { useToast } from '../../context/ToastContext.js';
import { QueryContent, Screen } from '../../design-system/index.js';
import { useDataActions } from './useDataActions.js';
import { useProfiles } from '../../hooks/useProfiles.js';
import { countSessions } from '../../utils/countSessions.js';

const SKELETON_HEIGHTS = [250, 190, 54];

export default function YourDataScreen() {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const profilesQuery = useProfiles();
  const actions = useDataActions();
  const { task, notice, sharedRecord } = actions;
  const isBusy = task !== null;

  usePreventRemove(isBusy, () => showToast(t('data:progress.stayOnScreen'), 'info'));

  return (
    <Screen footer={task && <TaskProgressCard task={task} onStop={actions.stopTask} />}>
      <QueryContent query={profilesQuery} skeletonHeights={SKELETON_HEIGHTS}>
        {(profiles) => (
          <DataActionList
            sessionCount={countSessions(profiles)}
            isBusy={isBusy}
            actions={actions}
          />
        )}
      </QueryContent>
      {notice && <NoticeSheet notice={notice} onClose={actions.closeNotice} />}
      {sharedRecord && (
        <SharedSessionSheet
          record={sharedRecord}
          profiles={profilesQuery.data}
          onSelect={actions.addSharedSession}
          onClose={actions.discardSharedRecord}
        />
      )}
    </Screen>
  );
}
