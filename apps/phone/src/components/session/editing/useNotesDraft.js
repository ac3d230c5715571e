import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  useCallback, useEffect, useRef, useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useToast } from '../../../context/ToastContext.js';
import { useUpdateSessionNotes } from '../../../hooks/useSessions.js';

const AUTOSAVE_DELAY_MS = 1000;

const getUnsavedNotesKey = (sessionId) => ['unsavedNotes', sessionId];

/** State for notes whose write failed, or null. The query cache keeps it after unmounting. */
function useUnsavedNotes(sessionId) {
  const queryClient = useQueryClient();
  const { data: unsavedNotes = null } = useQuery({
    queryKey: getUnsavedNotesKey(sessionId), queryFn: skipToken, gcTime: Infinity,
  });
  const setUnsavedNotes = useCallback(
    (notes) => queryClient.setQueryData(getUnsavedNotesKey(sessionId), notes),
    [queryClient, sessionId],
  );
  return [unsavedNotes, setUnsavedNotes];
}

/**
 * Returns the editable notes of session. They are saved after a pause in typing, when the app
 * leaves the foreground and on unmount. Text that fails to save is restored on the next mount.
 */
export function useNotesDraft({ id: sessionId, notes: storedNotes }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { mutateAsync: updateNotes } = useUpdateSessionNotes();
  const [unsavedNotes, setUnsavedNotes] = useUnsavedNotes(sessionId);
  // Null until the first edit, because storedNotes can be a cached value that is being refetched.
  const [editedNotes, setEditedNotes] = useState(unsavedNotes);
  const notes = editedNotes ?? storedNotes;
  const draftRef = useRef({ notes, isDirty: unsavedNotes !== null });

  const saveNotes = useCallback(async () => {
    const draft = draftRef.current;
    if (!draft.isDirty) return;
    draft.isDirty = false;
    try {
      await updateNotes({ sessionId, notes: draft.notes });
      setUnsavedNotes(null);
    } catch {
      draft.isDirty = true;
      setUnsavedNotes(draft.notes);
      showToast(t('session:notes.saveFailed'), 'error');
    }
  }, [sessionId, setUnsavedNotes, showToast, t, updateNotes]);

  useEffect(() => {
    const timeoutId = setTimeout(saveNotes, AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [notes, saveNotes]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', saveNotes);
    return () => {
      subscription.remove();
      saveNotes();
    };
  }, [saveNotes]);

  const editNotes = (text) => {
    Object.assign(draftRef.current, { notes: text, isDirty: true });
    setEditedNotes(text);
  };

  return {
    notes, editNotes, saveNotes, hasSaveFailed: unsavedNotes !== null,
  };
}
