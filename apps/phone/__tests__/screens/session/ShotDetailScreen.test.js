import { screen } from '@testing-library/react-native';
import { createSwing } from '../../../../../test/factories/session.js';
import { renderSessionRoute } from './renderSession.js';

const swings = [
  createSwing({ score: 90, followThroughScore: 40, peakSpeed: 100 }),
  createSwing({
    score: 60, followThroughScore: 50, peakSpeed: 60, strokeSide: 'backhand',
  }),
  createSwing({ score: 10, peakSpeed: 20, type: 'drop' }),
  createSwing({ score: 10, peakSpeed: 20, confidence: 0.2 }),
];

describe('ShotDetailScreen', () => {
  beforeEach(() => renderSessionRoute('ShotDetail', { swings }, { params: { shotType: 'drive' } }));

  it('counts the swings of the shot in its headline', async () => {
    expect(await screen.findByRole('heading', { name: '2 drives' })).toBeOnTheScreen();
  });

  it('shows the components of the shot', async () => {
    expect(await screen.findByLabelText('Follow-through: 45')).toBeOnTheScreen();
  });

  it('shows the consistency of the shot alone', async () => {
    expect(await screen.findByLabelText('Consistency: 75')).toBeOnTheScreen();
  });

  it('sets forehand against backhand', async () => {
    expect(await screen.findByLabelText('Quality: Forehand 90, Backhand 60')).toBeOnTheScreen();
  });
});
