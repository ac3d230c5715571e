import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useProfileFilter } from '../../context/ProfileFilterContext.js';
import {
  ListGroup, ListRow, QueryContent, SectionHeading, TipCard,
} from '../../design-system/index.js';
import { useConfirmedAction } from '../../hooks/useConfirmedAction.js';
import { useFocusOverview } from '../../hooks/useFocus.js';
import { useDeleteProfile } from '../../hooks/useProfiles.js';
import FocusCard from '../focus/FocusCard.js';
import LearnedStyleSection from './LearnedStyleSection.js';
import { profilePropType } from './profilePropType.js';

export default function ProfileActions({ profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { selectProfile } = useProfileFilter();
  const runConfirmedAction = useConfirmedAction();
  const deletion = useDeleteProfile();
  const { id, name, sessionCount } = profile;
  const focusQuery = useFocusOverview(id);
  const isUnassigned = profile.kind === 'unassigned';

  const openTab = (tabName, screen) => {
    selectProfile(id);
    navigation.navigate(tabName, { screen, pop: true });
  };

  const confirmDeletion = () => runConfirmedAction({
    title: t('profiles:delete.title', { name }),
    message: t('profiles:delete.message', { count: sessionCount }),
    confirmLabel: t('action.delete'),
    runAction: () => deletion.mutateAsync(id),
    successMessage: t('profiles:delete.success', { name }),
    failureMessage: t('profiles:delete.failure', { name }),
  });

  return (
    <>
      <SectionHeading>{t('profiles:edit.playHeading')}</SectionHeading>
      {isUnassigned ? (
        <TipCard icon="help-circle" title={t('profiles:unassigned.title')} body={t('profiles:unassigned.body')} />
      ) : (
        <QueryContent query={focusQuery} skeletonHeights={[88]}>
          {(overview) => overview.profile && <FocusCard overview={overview} />}
        </QueryContent>
      )}
      <ListGroup>
        <ListRow
          icon="time-outline"
          title={t('profiles:edit.viewHistory')}
          value={t('sessionCount', { count: sessionCount })}
          onPress={() => openTab('HistoryTab', 'History')}
        />
        <ListRow
          icon="trending-up-outline"
          title={t('profiles:edit.viewTrends')}
          onPress={() => openTab('TrendsTab', 'Trends')}
        />
      </ListGroup>
      {!isUnassigned && <LearnedStyleSection profileId={id} />}
      {profile.kind !== 'owner' && (
        <ListGroup>
          <ListRow
            icon="trash-outline"
            color="red"
            title={deletion.isPending ? t('profiles:delete.pending') : t('profiles:delete.action')}
            hasChevron={false}
            isDisabled={deletion.isPending}
            onPress={confirmDeletion}
          />
        </ListGroup>
      )}
    </>
  );
}

ProfileActions.propTypes = { profile: profilePropType.isRequired };
