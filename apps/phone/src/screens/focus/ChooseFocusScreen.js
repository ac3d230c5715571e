import { useNavigation, useRoute } from '@react-navigation/native';
import { isSameSubject } from '@tinless/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatFocusTitle, formatSuggestionSource } from '../../components/focus/formatFocusText.js';
import { useStartFocus } from '../../components/focus/useStartFocus.js';
import { listFocusSuggestions } from '../../database/focusAssessments.js';
import {
  AppText, Button, IconLabel, ListGroup, OptionRow, QueryContent, Screen, SectionHeading,
} from '../../design-system/index.js';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery.js';
import { useProfile } from '../../hooks/useProfile.js';
import { formatSubject } from '../../utils/formatChanges.js';
import SubjectPicker from './SubjectPicker.js';

const SKELETON_HEIGHTS = [170, 190];
const MAX_SUGGESTION_COUNT = 3;
const DEFAULT_SUBJECT = { shotType: 'drive', strokeSide: 'forehand', measurement: 'followThroughDegrees' };

export default function ChooseFocusScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profileId } = useRoute().params;
  const profile = useProfile(profileId);
  const query = useDatabaseQuery(
    ['focusSuggestions', profileId],
    (database) => listFocusSuggestions(database, profileId),
  );
  // popTo replaces this screen when Focus is not below it.
  const openFocus = () => navigation.popTo('Focus', { profileId });
  const { selectFocus, isActive, isPending } = useStartFocus(profileId, openFocus);
  const [chosenSubject, setChosenSubject] = useState(null);
  if (!profile) return null;

  const suggestions = query.data?.slice(0, MAX_SUGGESTION_COUNT) ?? [];
  const subject = chosenSubject
    ?? suggestions.find((suggestion) => !isActive(suggestion))
    ?? DEFAULT_SUBJECT;

  function submitSubject() {
    setChosenSubject(subject);
    const source = query.data.find((suggestion) => isSameSubject(suggestion, subject));
    selectFocus(subject, source?.session.id);
  }

  const renderChoices = () => (
    <>
      {suggestions.length > 0 && (
        <>
          <SectionHeading>{t('focus:choose.suggestions')}</SectionHeading>
          <ListGroup>
            {suggestions.map((suggestion) => (
              <OptionRow
                key={formatSubject(suggestion, t)}
                label={formatFocusTitle(suggestion, profile, t)}
                description={formatSuggestionSource(suggestion, t)}
                isSelected={isSameSubject(suggestion, subject)}
                onPress={() => setChosenSubject(suggestion)}
              />
            ))}
          </ListGroup>
        </>
      )}
      <SectionHeading>{t('focus:choose.custom')}</SectionHeading>
      <SubjectPicker subject={subject} onChange={setChosenSubject} />
    </>
  );

  return (
    <Screen
      footer={query.data && <Button label={t('focus:choose.submit')} isBusy={isPending} onPress={submitSubject} />}
    >
      <IconLabel icon="person-circle" variant="label" role="heading">{profile.name}</IconLabel>
      <AppText color="textMuted">{t('focus:none.message')}</AppText>
      <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS}>{renderChoices}</QueryContent>
    </Screen>
  );
}
