import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createSwing, createSwings } from '../../../../../test/factories/session.js';
import { renderSessionRoute, WON_MATCH } from './renderSession.js';

const renderCard = (session, options) => renderSessionRoute('ShareCard', session, options);
const findShareButton = () => screen.findByRole('button', { name: 'Share card', busy: false });

describe('the share card', () => {
  it('leads with the score of a match', async () => {
    await renderCard(WON_MATCH);

    expect(await screen.findByText('3–1')).toBeOnTheScreen();
    expect(screen.getByText('Match won')).toBeOnTheScreen();
  });

  it('leads with the points of a single game', async () => {
    await renderCard({ gameScores: [[11, 7]], format: { bestOf: 1 } });

    expect(await screen.findByText('11–7')).toBeOnTheScreen();
  });

  it('leads with the quality of a drill', async () => {
    await renderCard({ drillType: 'boast', swings: createSwings(6, { type: 'boast', score: 83 }) });

    expect(await screen.findByText('Boast drill')).toBeOnTheScreen();
    expect(screen.getByText('83')).toBeOnTheScreen();
  });

  it('leads with the duration of a practice without swings', async () => {
    await renderCard({ swings: [] });

    expect(await screen.findByText('Minutes on court')).toBeOnTheScreen();
  });

  it('shows rallies won in place of grades for a score-only match', async () => {
    await renderCard({ ...WON_MATCH, swings: [] });

    expect(await screen.findByText('43')).toBeOnTheScreen();
    expect(screen.queryByText(/% Best/)).toBeNull();
  });

  it('names the top shot', async () => {
    await renderCard({ swings: [...createSwings(9), ...createSwings(5, { type: 'lob', score: 90 })] });

    expect(await screen.findByText('Lob')).toBeOnTheScreen();
  });

  it('has a grade mix that adds up to 100', async () => {
    await renderCard({ swings: [90, 70, 30].map((score) => createSwing({ score })) });

    const shares = await screen.findAllByText(/^\d+% /);

    expect(shares.map((share) => share.props.children)).toEqual(['33% Best', '34% Good', '33% Needs work']);
  });

  it('has no name or note by default', async () => {
    await renderCard({ ...WON_MATCH, opponentName: 'Sam', notes: 'Great length' });

    await findShareButton();
    expect(screen.queryByText(/Sam|Great length/)).toBeNull();
  });

  it.each([['Show names', 'v Sam'], ['Show the note', 'Great length']])('with "%s" on shows "%s"', async (name, text) => {
    await renderCard({ ...WON_MATCH, opponentName: 'Sam', notes: 'Great length' });

    fireEvent(await screen.findByRole('switch', { name }), 'valueChange', true);

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });
});

describe('sharing the card', () => {
  it.each([['Post', '1080x1350'], ['Story', '1080x1920']])('sends a %s of %s pixels', async (name, size) => {
    const { services, user } = await renderCard();
    await user.press(await screen.findByRole('radio', { name }));

    await user.press(await findShareButton());

    await waitFor(() => expect(services.shareSheet.sharedFiles).toMatchObject([
      { uri: `memory:${size}.png`, mimeType: 'image/png' },
    ]));
  });

  it('reports a failure', async () => {
    const imageCapture = { captureView: () => Promise.reject(new Error('Failed to snapshot view')) };
    const { user } = await renderCard({}, { services: { imageCapture } });

    await user.press(await findShareButton());

    expect(await screen.findByText(/The card couldn’t be shared/)).toBeOnTheScreen();
  });

  it('shows no error when cancelled', async () => {
    const shareSheet = { shareFile: jest.fn(async () => 'cancelled') };
    const { user } = await renderCard({}, { services: { shareSheet } });

    await user.press(await findShareButton());

    await waitFor(() => expect(shareSheet.shareFile).toHaveBeenCalled());
    await findShareButton();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});
