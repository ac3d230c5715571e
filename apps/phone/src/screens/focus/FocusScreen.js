import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatFocusStatus, formatFocusTitle } from '../../components/focus/formatFocusText.js';
import { endFocus } from '../../database/focus.js';
import {
  AppText, Button, EmptyState, QueryContent, Screen,
} from '../../design-system/index.js';
import { useConfirmedAction } from '../../hooks/useConfirmedAction.js';
import { useDatabaseMutation } from '../../hooks/useDatabaseQuery.js';
import { useFocusOverview } from '../../hooks/useFocus.js';
import { formatSessionDate } from '../../utils/formatDates.js';
import { joinWithDots } from '../../utils/formatSessions.js';
import FocusResultCard from './FocusResultCard.js';
import NextDrillCard from './NextDrillCard.js';

const SKELETON_HEIGHTS = [100, 400, 150];

export default function FocusScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profileId } = useRoute().params;
  const query = useFocusOverview(profileId);
  const ending = useDatabaseMutation(endFocus);
  const runConfirmedAction = useConfirmedAction();

  const openChoices = () => navigation.navigate('ChooseFocus', { profileId });
  const confirmEnd = () => runConfirmedAction({
    title: t('focus:end.title'),
    message: t('focus:end.message'),
    confirmLabel: t('focus:end.action'),
    runAction: () => ending.mutateAsync({ profileId, nowMs: Date.now() }),
    successMessage: t('focus:end.success'),
    failureMessage: t('saveError'),
  });

  function renderFocus({ profile, assessment }) {
    if (!assessment) {
      return (
        <EmptyState icon="locate" title={t('focus:none.title')} message={t('focus:none.message')}>
          <Button label={t('focus:choose.title')} onPress={openChoices} />
        </EmptyState>
      );
    }
    const { focus } = assessment;
    const { isComplete } = formatFocusStatus(assessment, t);
    return (
      <>
        <View>
          <AppText variant="overline" color="textMuted">
            {joinWithDots([profile.name, t('focus:since', { date: formatSessionDate(focus, 'dayMonth') })])}
          </AppText>
          <AppText variant="title" role="heading">{formatFocusTitle(focus, profile, t)}</AppText>
        </View>
        <FocusResultCard assessment={assessment} />
        {isComplete && <Button label={t('focus:moveOn')} onPress={openChoices} />}
        <NextDrillCard focus={focus} profile={profile} />
        {!isComplete && <Button variant="secondary" label={t('focus:change')} onPress={openChoices} />}
        <Button variant="link" label={t('focus:end.action')} isBusy={ending.isPending} onPress={confirmEnd} />
      </>
    );
  }

  return (
    <Screen>
      <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS}>{renderFocus}</QueryContent>
    </Screen>
  );
}
