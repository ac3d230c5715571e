import { useTranslation } from 'react-i18next';
import ProfileFilter from '../../components/common/ProfileFilter.js';
import SessionList from '../../components/history/SessionList.js';
import { useProfileFilter } from '../../context/ProfileFilterContext.js';
import { Screen } from '../../design-system/index.js';

export default function HistoryScreen() {
  const { t } = useTranslation();
  const { profileId } = useProfileFilter();
  return (
    <Screen title={t('tab.history')} titleAccessory={<ProfileFilter />} isScrollable={false}>
      <SessionList key={profileId} profileId={profileId} />
    </Screen>
  );
}
