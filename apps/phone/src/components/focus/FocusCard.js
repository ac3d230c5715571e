import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText, Button, Card, Icon, SPACING,
} from '../../design-system/index.js';
import { joinWithDots } from '../../utils/formatSessions.js';
import { focusOverviewPropType } from './focusPropTypes.js';
import {
  countDrills, formatFocusStatus, formatFocusTitle, formatSuggestionSource,
} from './formatFocusText.js';
import { useStartFocus } from './useStartFocus.js';

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: 2 },
  actions: {
    flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, marginBottom: -SPACING.sm,
  },
});

function formatCard({ profile, assessment, suggestion }, t) {
  if (assessment) {
    return {
      overline: t('focus:card.current', { context: profile.kind }),
      title: formatFocusTitle(assessment.focus, profile, t),
      caption: joinWithDots([
        t('focus:card.drillCount', { count: countDrills(assessment) }),
        formatFocusStatus(assessment, t).title,
      ]),
    };
  }
  if (suggestion) {
    return {
      overline: t('focus:card.suggested'),
      title: formatFocusTitle(suggestion, profile, t),
      caption: formatSuggestionSource(suggestion, t),
    };
  }
  return { overline: t('focus:none.title'), title: t('focus:choose.title'), caption: t('focus:none.message') };
}

/** The profile's focus, else a suggestion with its actions, else a link to choose one. */
export default function FocusCard({ overview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profile, assessment, suggestion } = overview;
  const openFocus = () => navigation.navigate('Focus', { profileId: profile.id });
  const openChoices = () => navigation.navigate('ChooseFocus', { profileId: profile.id });
  const { selectFocus, isPending } = useStartFocus(profile.id, openFocus);
  const { overline, title, caption } = formatCard(overview, t);
  const openCard = assessment ? openFocus : openChoices;

  return (
    <Card onPress={suggestion ? null : openCard} style={styles.card}>
      <Icon name="locate" size={26} />
      <View style={styles.text}>
        <AppText variant="overline" color="textMuted">{overline}</AppText>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption" color="textMuted">{caption}</AppText>
        {suggestion && (
          <View style={styles.actions}>
            <Button
              variant="link"
              label={t('focus:workOnThis')}
              isBusy={isPending}
              onPress={() => selectFocus(suggestion, suggestion.session.id)}
            />
            <Button variant="link" label={t('focus:choose.other')} onPress={openChoices} />
          </View>
        )}
      </View>
      {!suggestion && <Icon name="chevron-forward" size={16} color="textMuted" />}
    </Card>
  );
}

FocusCard.propTypes = { overview: focusOverviewPropType.isRequired };
