import {
  cleanName, MAX_NAME_LENGTH, SKILL_LEVELS, validateName,
} from '@tinless/core';
import PropTypes from 'prop-types';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../context/ToastContext.js';
import {
  Button, Card, ListGroup, OptionRow, Screen, SectionHeading, TextField,
} from '../../design-system/index.js';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation.js';
import { useProfiles } from '../../hooks/useProfiles.js';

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
  const [shouldShowError, setShouldShowError] = useState(false);
  const [isSaving, setIsSaving] = useState(false);

  const { name, skillLevel } = { ...savedValues, ...edits };
  const isNewProfile = savedValues.name === '';
  const hasChanges = cleanName(name) !== cleanName(savedValues.name)
    || skillLevel !== savedValues.skillLevel;
  const otherNames = profiles
    .map((profile) => profile.name)
    .filter((profileName) => profileName !== savedValues.name);
  const nameError = validateName(name, otherNames);
  const closeSavedScreen = useDiscardConfirmation(hasChanges && !isSaving);

  const submitForm = async () => {
    setShouldShowError(nameError !== null);
    if (nameError) {
      nameInputRef.current.focus();
      return;
    }
    setIsSaving(true);
    await onSubmit({ name: cleanName(name), skillLevel }).then(closeSavedScreen, () => {
      showToast(t('saveError'), 'error');
      setIsSaving(false);
    });
  };

  const errorMessage = shouldShowError && nameError
    ? t(`profiles:name.error.${nameError}`, { maxLength: MAX_NAME_LENGTH })
    : null;
  const submitButton = <Button label={submitLabel} isBusy={isSaving} onPress={submitForm} />;

  return (
    <Screen footer={(isNewProfile || hasChanges || isSaving) && submitButton}>
      <Card>
        <TextField
          ref={nameInputRef}
          label={t('profiles:name.label')}
          value={name}
          error={errorMessage}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
          readOnly={isSaving}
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
            onPress={() => !isSaving && setEdits({ ...edits, skillLevel: level })}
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
