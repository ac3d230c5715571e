import { useMutation } from '@tanstack/react-query';
import { useDatabase } from '../../../context/DatabaseContext.js';
import { useServices } from '../../../context/ServicesContext.js';
import { writeSessionFile } from '../../../services/backup/exportFiles.js';

/** Takes a sessionId, shares that session as a file, and resolves to 'shared' or 'cancelled'. */
export function useSendSession() {
  const database = useDatabase();
  const { files, shareSheet } = useServices();
  return useMutation({
    mutationFn: async (sessionId) => (
      shareSheet.shareFile(await writeSessionFile({ database, files, sessionId }))
    ),
  });
}
