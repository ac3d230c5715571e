import { screen } from '@testing-library/react-native';
import {
  Delta, Figure, GradeBar, QualityRing,
} from '../../src/design-system/index.js';
import { renderComponent } from '../support/renderApp.js';

describe('Figure', () => {
  it('joins label, value and unit in its accessibility label', async () => {
    await renderComponent(<Figure label="Energy" value={1186.4} unit="kcal" />);

    expect(screen.getByLabelText('Energy: 1,186 kcal')).toBeVisible();
  });

  it('shows a dash and no unit for null', async () => {
    await renderComponent(<Figure label="Energy" value={null} unit="kcal" />);

    expect(screen.getByLabelText('Energy: not recorded')).toHaveTextContent('–Energy');
  });
});

describe('Delta', () => {
  it.each([[4, 'Up 4'], [-2, 'Down 2']])('reads %d as "%s"', async (value, label) => {
    await renderComponent(<Delta value={value} />);

    expect(screen.getByLabelText(label)).toBeVisible();
  });
});

describe('QualityRing', () => {
  it.each([
    [80, 'Quality: 80, Best'], [0, 'Quality: 0, Needs work'], [null, 'Quality: not recorded'],
  ])('reads a score of %s as "%s"', async (score, label) => {
    await renderComponent(<QualityRing score={score} />);

    expect(screen.getByLabelText(label)).toBeVisible();
  });
});

describe('GradeBar', () => {
  it('lists the grade counts in its accessibility label', async () => {
    await renderComponent(<GradeBar counts={{ greenCount: 5, yellowCount: 3, redCount: 0 }} />);

    expect(screen.getByLabelText('5 best, 3 good, 0 needs work')).toBeVisible();
  });
});
