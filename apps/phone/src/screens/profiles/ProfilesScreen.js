import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ProSettingsSection from '../../components/pro/ProSettingsSection.js';
import ProfileList from '../../components/profiles/ProfileList.js';
import AppearanceRow from '../../components/settings/AppearanceRow.js';
import SpeedUnitRow from '../../components/settings/SpeedUnitRow.js';
import YourDataRow from '../../components/settings/YourDataRow.js';
import {
  ListGroup, ListRow, QueryContent, Screen, SectionHeading,
} from '../../design-system/index.js';
import { useProfiles } from '../../hooks/useProfiles.js';
import { useSyncSummary } from '../../hooks/useSyncSummary.js';

export default function ProfilesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profilesQuery = useProfiles();
  const syncSummary = useSyncSummary();

  return (
    <Screen title={t('tab.profiles')}>
      <QueryContent query={profilesQuery} skeletonHeights={[110]}>
        {(profiles) => <ProfileList profiles={profiles} />}
      </QueryContent>
      <SectionHeading>{t('settings:heading')}</SectionHeading>
      <ListGroup>
        <SpeedUnitRow />
        <AppearanceRow />
        <ListRow
          icon="watch-outline"
          title={t('settings:watch.title')}
          value={syncSummary.label}
          onPress={() => navigation.navigate('WatchAndData')}
        />
        <YourDataRow />
      </ListGroup>
      <ProSettingsSection />
    </Screen>
  );
}
