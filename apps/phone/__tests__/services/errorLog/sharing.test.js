import { useMutation } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import ErrorLogRow from '../../../src/components/settings/ErrorLogRow.js';
import { AppText, Button } from '../../../src/design-system/index.js';
import { useDatabaseQuery } from '../../../src/hooks/useDatabaseQuery.js';
import { renderComponent, renderRoute } from '../../support/renderApp.js';

const rejectCall = () => Promise.reject(new Error('disk I/O error'));

function FailingQuery() {
  const { status } = useDatabaseQuery(['opponent', 'Jonas'], rejectCall);
  return <AppText>{status}</AppText>;
}

function FailingMutation() {
  const { mutate, status } = useMutation({ mutationFn: rejectCall });
  return <Button label={status} onPress={() => mutate()} />;
}

async function listOperations({ readErrorLog }) {
  return (await readErrorLog()).map((entry) => entry.operation);
}

describe('the error log', () => {
  it('names a failed query without its parameters', async () => {
    const { services } = await renderComponent(<FailingQuery />);

    await screen.findByText('error');

    expect(await listOperations(services)).toContain('query.opponent');
  });

  it('holds a failed mutation', async () => {
    const { services, user } = await renderComponent(<FailingMutation />);

    await user.press(screen.getByText('idle'));

    await screen.findByText('error');
    expect(await listOperations(services)).toContain('mutation');
  });

  it('is shared as a text file from Watch and data', async () => {
    const { services, user } = await renderRoute('WatchAndData');
    const { files, shareSheet: { sharedFiles } } = services;
    services.logError('sync.importSessions', new Error('disk I/O error'));

    await user.press(await screen.findByText('Share error log'));

    await waitFor(() => expect(sharedFiles).toHaveLength(1));
    expect(files.readExportBytes(sharedFiles[0].uri).toString())
      .toContain('sync.importSessions (1x)\nError: disk I/O error');
  });

  it('says when it is empty', async () => {
    const services = { readErrorLog: async () => [] };
    const { user } = await renderComponent(<ErrorLogRow />, { services });

    await user.press(screen.getByText('Share error log'));

    expect(await screen.findByText('No errors have been logged')).toBeOnTheScreen();
  });
});
