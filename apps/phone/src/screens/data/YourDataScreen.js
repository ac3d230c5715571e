import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDataTask } from '../../context/DataTaskContext.js';
import { useToast } from '../../context/ToastContext.js';
import {
  AppText, ListGroup, ListRow, QueryContent, Screen, SectionHeading,
} from '../../design-system/index.js';
import { useProfiles } from '../../hooks/useProfiles.js';
import { countSessions } from '../../utils/countSessions.js';
import BackupCard from './BackupCard.js';
import TaskProgressCard from './TaskProgressCard.js';
import { useDataExports } from './useDataExports.js';
import { useDeleteAllData } from './useDeleteAllData.js';
import { useOpenFile } from './useOpenFile.js';

const SKELETON_HEIGHTS = [250, 190, 54];

export default function YourDataScreen() {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const profilesQuery = useProfiles();
  const { isRunning, sheet, runTask } = useDataTask();
  const { saveBackup, shareCsv } = useDataExports();
  const openFile = useOpenFile();
  const deleteAllData = useDeleteAllData();
  const sessionCount = countSessions(profilesQuery.data ?? []);

  usePreventRemove(isRunning, () => showToast(t('data:progress.stayOnScreen'), 'info'));

  return (
    <Screen footer={isRunning && !sheet && <TaskProgressCard />}>
      <QueryContent query={profilesQuery} skeletonHeights={SKELETON_HEIGHTS}>
        {() => (
          <>
            <BackupCard
              sessionCount={sessionCount}
              isDisabled={isRunning}
              onBackUp={() => runTask('backup', saveBackup)}
            />

            <SectionHeading>{t('data:filesHeading')}</SectionHeading>
            <ListGroup>
              <ListRow
                icon="download-outline"
                title={t('data:restore.action')}
                subtitle={t('data:restore.hint')}
                isDisabled={isRunning}
                onPress={() => runTask('openFile', openFile)}
              />
              <ListRow
                icon="person-add-outline"
                title={t('data:sharedSession.action')}
                subtitle={t('data:sharedSession.hint')}
                isDisabled={isRunning}
                onPress={() => runTask('openFile', openFile)}
              />
              <ListRow
                icon="grid-outline"
                title={t('data:csv.action')}
                subtitle={sessionCount > 0 ? t('data:csv.hint') : t('data:csv.emptyHint')}
                isDisabled={isRunning || sessionCount === 0}
                onPress={() => runTask('csv', shareCsv)}
              />
            </ListGroup>
            <AppText variant="footnote" color="textMuted">{t('data:privacyNote')}</AppText>

            <ListGroup>
              <ListRow
                icon="trash-outline"
                color="red"
                title={t('data:deleteAll.action')}
                hasChevron={false}
                isDisabled={isRunning}
                onPress={() => runTask('deleteAll', () => deleteAllData(sessionCount))}
              />
            </ListGroup>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
