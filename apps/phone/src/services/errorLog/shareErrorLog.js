const FILE_NAME = 'tinless-error-log.txt';

function formatEntry({
  loggedAt, operation, count, description,
}) {
  return `${new Date(loggedAt).toISOString()} ${operation} (${count}x)\n${description}\n`;
}

/** Sends the error log to the share sheet. Resolves to 'shared', 'cancelled' or 'empty'. */
export async function shareErrorLog({ readErrorLog, files, shareSheet }) {
  const entries = await readErrorLog();
  if (entries.length === 0) return 'empty';
  const { uri, appendText } = await files.createExportFile(FILE_NAME);
  await appendText(entries.map(formatEntry).join('\n'));
  return shareSheet.shareFile({ uri, mimeType: 'text/plain', fileName: FILE_NAME });
}
