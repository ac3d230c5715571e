import { useNavigation } from '@react-navigation/native';
import { OWNER_PROFILE_ID } from '@tinless/core';
import { useTranslation } from 'react-i18next';
import { useProfileFilter } from '../../context/ProfileFilterContext.js';
import { UNASSIGNED_PROFILE_NAME } from '../../database/profiles.js';
import {
  ListGroup, ListRow, SectionHeading, TipCard,
} from '../../design-system/index.js';
import { useConfirmedAction } from '../../hooks/useConfirmedAction.js';
import { useDeleteProfile, useResetProfileStyle } from '../../hooks/useProfiles.js';
import { profilePropType } from './profilePropType.js';

export default function ProfileActions({ profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { selectProfile } = useProfileFilter();
  const runConfirmedAction = useConfirmedAction();
  const styleReset = useResetProfileStyle();
  const deletion = useDeleteProfile();
  const { id, name, sessionCount } = profile;
  const learnedSwingCount = profile.baselines.reduce((total, baseline) => total + baseline.n, 0);

  const openHistory = () => {
    selectProfile(id);
    navigation.navigate('HistoryTab', { screen: 'History', pop: true });
  };

  const confirmStyleReset = () => runConfirmedAction({
    title: t('profiles:style.title'),
    message: t('profiles:style.message'),
    confirmLabel: t('profiles:style.confirm'),
    runAction: () => styleReset.mutateAsync(id),
    successMessage: t('profiles:style.success'),
    failureMessage: t('saveError'),
  });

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
      {name === UNASSIGNED_PROFILE_NAME && (
        <TipCard icon="help-circle" title={t('profiles:unassigned.title')} body={t('profiles:unassigned.body')} />
      )}
      <ListGroup>
        <ListRow
          icon="time-outline"
          title={t('profiles:edit.viewHistory')}
          value={t('sessionCount', { count: sessionCount })}
          onPress={openHistory}
        />
        <ListRow
          icon="refresh-outline"
          title={t('profiles:style.action')}
          subtitle={t('profiles:style.learnedFrom', { count: learnedSwingCount })}
          hasChevron={false}
          onPress={confirmStyleReset}
        />
      </ListGroup>
      {id !== OWNER_PROFILE_ID && (
        <ListGroup>
          <ListRow
            icon="trash-outline"
            color="red"
            title={t('profiles:delete.action')}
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
