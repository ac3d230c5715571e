import { MAX_NOTES_LENGTH } from '@tinless/core';
import { useTranslation } from 'react-i18next';
import { Button, Card, TextField } from '../../../design-system/index.js';
import { useNotesDraft } from './useNotesDraft.js';
import { sessionPropType } from '../propTypes.js';

export default function NotesCard({ session }) {
  const { t } = useTranslation();
  const {
    notes, editNotes, saveNotes, hasSaveFailed,
  } = useNotesDraft(session);
  return (
    <Card>
      <TextField
        label={t('session:notes.title')}
        placeholder={t('session:notes.placeholder')}
        value={notes}
        maxLength={MAX_NOTES_LENGTH}
        multiline
        scrollEnabled={false}
        error={hasSaveFailed ? t('session:notes.retryHint') : null}
        onChangeText={editNotes}
        onBlur={saveNotes}
      />
      {hasSaveFailed && (
        <Button variant="secondary" icon="refresh" label={t('action.retry')} onPress={saveNotes} />
      )}
    </Card>
  );
}

NotesCard.propTypes = { session: sessionPropType.isRequired };
