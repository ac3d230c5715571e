import { MAX_NAME_LENGTH, SKILL_LEVELS } from '@tinless/core';
import PropTypes from 'prop-types';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../context/ToastContext.js';
import {
  Button, Card, ListGroup, OptionRow, Screen, SectionHeading, TextField,
} from '../../design-system/index.js';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation.js';
import { useProfiles } from '../../hooks/useProfiles.js';
import { findNameProblem } from '../../utils/findNameProblem.js';

/**
 * A screen that edits the name and skillLevel of savedValues. It closes when the promise of
 * onSubmit({ name, skillLevel }) resolves, and keeps the edits when it rejects.
 */
export default function ProfileForm({
  savedValues, submitLabel, onSubmit, children = null,
}) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { data: profiles = [] } = useProfiles();
  const nameInputRef = useRef(null);
  const [edits, setEdits] = useState({});
  const [shouldShowProblem, setShouldShowProblem] = useState(false);
  const [isSaving, setIsSaving] = useState(false);

  const { name, skillLevel } = { ...savedValues, ...edits };
  const isNewProfile = savedValues.name === '';
  const hasChanges = name.trim() !== savedValues.name || skillLevel !== savedValues.skillLevel;
  const otherNames = profiles
    .map((profile) => profile.name)
    .filter((profileName) => profileName !== savedValues.name);
  const nameProblem = findNameProblem(name, otherNames);
  const closeSavedScreen = useDiscardConfirmation(hasChanges);

  const submitForm = async () => {
    setShouldShowProblem(nameProblem !== null);
    if (nameProblem) {
      nameInputRef.current.focus();
      return;
    }
    setIsSaving(true);
    try {
      await onSubmit({ name: name.trim(), skillLevel });
      closeSavedScreen();
    } catch {
      showToast(t('saveError'), 'error');
      setIsSaving(false);
    }
  };

  const nameError = shouldShowProblem && nameProblem
    ? t(`profiles:name.problem.${nameProblem}`, { maxLength: MAX_NAME_LENGTH })
    : null;
  const submitButton = <Button label={submitLabel} isBusy={isSaving} onPress={submitForm} />;

  return (
    <Screen footer={(isNewProfile || hasChanges || isSaving) && submitButton}>
      <Card>
        <TextField
          ref={nameInputRef}
          label={t('profiles:name.label')}
          value={name}
          error={nameError}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
          autoFocus={isNewProfile}
          enterKeyHint="done"
          onChangeText={(text) => setEdits({ ...edits, name: text })}
        />
      </Card>
      <SectionHeading>{t('profiles:level.heading')}</SectionHeading>
      <ListGroup>
        {SKILL_LEVELS.map((level) => (
          <OptionRow
            key={level}
            label={t(`terms:skillLevel.${level}`)}
            description={t(`profiles:level.description.${level}`)}
            isSelected={level === skillLevel}
            onPress={() => setEdits({ ...edits, skillLevel: level })}
          />
        ))}
      </ListGroup>
      {children}
    </Screen>
  );
}

ProfileForm.propTypes = {
  savedValues: PropTypes.shape({
    name: PropTypes.string.isRequired,
    skillLevel: PropTypes.oneOf(SKILL_LEVELS).isRequired,
  }).isRequired,
  submitLabel: PropTypes.string.isRequired,
  onSubmit: PropTypes.func.isRequired,
  children: PropTypes.node,
};
