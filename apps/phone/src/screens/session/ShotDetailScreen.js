import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import SessionRecordLoader from '../../components/session/SessionRecordLoader.js';
import ShotOverview from '../../components/session/shots/ShotOverview.js';
import { useScreenTitle } from '../../hooks/useScreenTitle.js';

export default function ShotDetailScreen() {
  const { t } = useTranslation();
  const { sessionId, shotType } = useRoute().params;
  useScreenTitle(t(`terms:shotType.${shotType}`));
  return (
    <SessionRecordLoader sessionId={sessionId}>
      {(record) => <ShotOverview record={record} shotType={shotType} />}
    </SessionRecordLoader>
  );
}
