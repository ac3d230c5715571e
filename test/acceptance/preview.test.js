import { describe, it } from 'vitest';
import { expectVisible, openTestPreview } from './support/openTestPreview.js';

describe('the preview', () => {
  it('shows a graded swing after two clicks', async () => {
    const { watch, tapWatch, clickControl } = await openTestPreview();

    await tapWatch('Start Practice');
    await clickControl('Replay a drive');

    await expectVisible(watch.getByText(/^(Best|Good|Needs work) · \d+$/));
  });

  it('keeps a match in play across a reload', async () => {
    const preview = await openTestPreview();
    await preview.startMatch();
    await preview.scoreGame(3, 1);
    await preview.page.evaluate(() => window.devices.storage.saveChanges());

    await preview.page.reload();
    await preview.tapWatch('Resume');

    await expectVisible(preview.watch.getByRole('button', { name: 'Point to me. I have 3' }));
  });

  it('keeps a saved session across a reload', async () => {
    const preview = await openTestPreview();
    await preview.tapWatch('Start Practice');
    await preview.playShots([{ type: 'drive' }]);
    await preview.saveSession();
    await expectVisible(preview.phone.getByText('Practice', { exact: true }));
    await preview.page.evaluate(() => window.devices.storage.saveChanges());

    await preview.page.reload();

    await expectVisible(preview.phone.getByText('Practice', { exact: true }));
  });

  it('loads a demo season', async () => {
    const { phone, clickControl } = await openTestPreview();

    await clickControl('Load demo season');

    await expectVisible(phone.getByText(/^\d+-week streak$/));
  });

  it('clears the sessions', async () => {
    const { phone, clickControl } = await openTestPreview({ sessions: [{}] });
    await expectVisible(phone.getByText('Practice', { exact: true }));

    await clickControl('Clear sessions');

    await expectVisible(phone.getByText('Play a session on your watch to see it here.'));
  });
});
