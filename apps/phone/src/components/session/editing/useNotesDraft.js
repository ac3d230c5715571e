import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useToast } from '../../../context/ToastContext.js';
import { DATABASE_QUERY_KEY } from '../../../hooks/useDatabaseQuery.js';
import { useUpdateSessionNotes } from '../../../hooks/useSessions.js';

const AUTOSAVE_DELAY_MS = 1000;

/**
 * The draft is `{ notes, status: 'edited' | 'saving' | 'failed' }` until notes is stored, then
 * null. It is in the query cache so that it outlives the screen.
 */
const getDraftKey = (sessionId) => ['notesDraft', sessionId];

/** Returns a function that stores the session's draft, if it has one that is not being stored. */
function useSaveDraft(sessionId) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const queryClient = useQueryClient();
  const { mutateAsync: updateNotes } = useUpdateSessionNotes();

  return useCallback(() => {
    const draftKey = getDraftKey(sessionId);
    const draft = queryClient.getQueryData(draftKey);
    if (!draft || draft.status === 'saving') return;
    const { notes } = draft;
    const replaceUneditedDraft = (nextDraft) => queryClient.setQueryData(
      draftKey,
      (latestDraft) => (latestDraft?.notes === notes ? nextDraft : latestDraft),
    );
    const clearDraft = () => {
      // A reopened screen would show the cached record's previous notes while it refetches.
      queryClient.removeQueries({ queryKey: DATABASE_QUERY_KEY, type: 'inactive' });
      replaceUneditedDraft(null);
    };
    const reportFailure = () => {
      replaceUneditedDraft({ notes, status: 'failed' });
      showToast(t('session:notes.saveFailed'), 'error');
    };
    replaceUneditedDraft({ notes, status: 'saving' });
    updateNotes({ sessionId, notes }).then(clearDraft, reportFailure);
  }, [queryClient, sessionId, showToast, t, updateNotes]);
}

/**
 * Returns the editable notes of session. They are saved after a pause in typing, when the app
 * leaves the foreground and on unmount.
 */
export function useNotesDraft({ id: sessionId, notes: storedNotes }) {
  const queryClient = useQueryClient();
  const saveNotes = useSaveDraft(sessionId);
  const { data: draft } = useQuery({
    queryKey: getDraftKey(sessionId), queryFn: skipToken, gcTime: Infinity,
  });
  // A controlled TextInput needs synchronous state, and the query cache notifies asynchronously.
  const [typedNotes, setTypedNotes] = useState(draft?.notes);

  useEffect(() => {
    const timeoutId = setTimeout(saveNotes, AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [typedNotes, saveNotes]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', saveNotes);
    return () => {
      subscription.remove();
      saveNotes();
    };
  }, [saveNotes]);

  const editNotes = (notes) => {
    setTypedNotes(notes);
    queryClient.setQueryData(getDraftKey(sessionId), { notes, status: 'edited' });
  };

  return {
    notes: typedNotes ?? storedNotes, editNotes, saveNotes, hasSaveFailed: draft?.status === 'failed',
  };
}
