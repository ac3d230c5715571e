import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ProSettingsSection from '../../components/pro/ProSettingsSection.js';
import ProfileCard from '../../components/profiles/ProfileCard.js';
import StudentCard from '../../components/profiles/StudentCard.js';
import AppearanceRow from '../../components/settings/AppearanceRow.js';
import SpeedUnitRow from '../../components/settings/SpeedUnitRow.js';
import YourDataRow from '../../components/settings/YourDataRow.js';
import { listProfileSummaries } from '../../database/profileSummaries.js';
import {
  CardList, Chip, ListGroup, ListRow, QueryContent, Screen, SectionHeading,
} from '../../design-system/index.js';
import { useCurrentDayIndex } from '../../hooks/useCalendar.js';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery.js';
import { useSyncSummary } from '../../hooks/useSyncSummary.js';

const SKELETON_HEIGHTS = [64, 80, 80];

export default function ProfilesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useDatabaseQuery(['profileSummaries'], listProfileSummaries);
  const currentDayIndex = useCurrentDayIndex();
  const syncSummary = useSyncSummary();
  const students = query.data?.filter(({ kind }) => kind === 'student') ?? [];

  const addButton = (
    <Chip icon="add" label={t('profiles:create.title')} onPress={() => navigation.navigate('CreateProfile')} />
  );
  const header = (
    <>
      <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {(profiles) => profiles
          .filter(({ kind }) => kind !== 'student')
          .map((profile) => <ProfileCard key={profile.id} profile={profile} />)}
      </QueryContent>
      {students.length > 0 && <SectionHeading>{t('profiles:students')}</SectionHeading>}
    </>
  );
  const settings = (
    <>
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
    </>
  );

  return (
    <Screen title={t('tab.profiles')} titleAccessory={query.data && addButton} isScrollable={false}>
      <CardList
        data={students}
        renderItem={({ item }) => <StudentCard student={item} currentDayIndex={currentDayIndex} />}
        ListHeaderComponent={header}
        ListFooterComponent={settings}
      />
    </Screen>
  );
}
