import { cleanName, MAX_NAME_LENGTH, validateName } from '@tinless/core';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, TextField } from '../../design-system/index.js';

export default function NewPlayerForm({
  initialName, otherNames, onSubmit, onCancel,
}) {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const errorCode = validateName(name, otherNames);

  function submitName() {
    setHasSubmitted(true);
    if (!errorCode) onSubmit(cleanName(name));
  }

  return (
    <>
      <TextField
        label={t('data:playerChoice.name')}
        value={name}
        error={hasSubmitted && errorCode ? t(`data:playerChoice.nameError.${errorCode}`) : null}
        maxLength={MAX_NAME_LENGTH}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
      <Button label={t('data:playerChoice.add')} onPress={submitName} />
      <Button variant="secondary" label={t('data:playerChoice.back')} onPress={onCancel} />
    </>
  );
}

NewPlayerForm.propTypes = {
  initialName: PropTypes.string.isRequired,
  otherNames: PropTypes.arrayOf(PropTypes.string).isRequired,
  onSubmit: PropTypes.func.isRequired,
  onCancel: PropTypes.func.isRequired,
};
