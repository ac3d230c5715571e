import i18next from 'i18next';
import { describe, expect, it } from 'vitest';
import {
  CORE_TRANSLATIONS, formatTip, SHOT_TYPES, SKILL_LEVELS,
} from '../../src/index.js';
import { TOUCH_SHOT_TYPES } from '../../src/motion/grading.js';

const FAULTS = [
  ...SHOT_TYPES.flatMap((shotType) => (
    ['smoothness', 'followThrough', 'tooSlow'].map((code) => ({ shotType, code }))
  )),
  ...TOUCH_SHOT_TYPES.map((shotType) => ({ shotType, code: 'tooFast' })),
];
const MAX_CUE_LENGTH = 22;

const t = await i18next.createInstance().init({
  lng: 'en', resources: CORE_TRANSLATIONS, interpolation: { escapeValue: false },
});

function formatCorrection({ speedUnit = 'kmh', parameters, ...overrides } = {}) {
  const tip = {
    shotType: 'drop',
    level: 'intermediate',
    code: 'followThrough',
    parameters: {
      strokeSide: 'backhand',
      swingCount: 22,
      faultCount: 14,
      successCount: 8,
      componentScore: 58,
      speed: 64,
      referenceSpeed: 80,
      ...parameters,
    },
    ...overrides,
  };
  return formatTip(tip, { t, speedUnit });
}

const allCorrections = FAULTS.flatMap((fault) => (
  SKILL_LEVELS.map((level) => formatCorrection({ ...fault, level }))
));

describe('formatTip', () => {
  it('names the side and the shot in the title', () => {
    expect(formatCorrection().title).toBe('Finish your backhand drop');
  });

  it('tells a beginner what went right', () => {
    expect(formatCorrection({ level: 'beginner' }).body).toMatch(/^Good work: 8 of 22/);
  });

  it('does not tell a beginner that almost nothing went right', () => {
    const { body } = formatCorrection({ level: 'beginner', parameters: { successCount: 2 } });

    expect(body).toMatch(/^You put in 22 of these/);
  });

  it('gives an intermediate player the count of the fault', () => {
    expect(formatCorrection().body).toMatch(/^Your swing stopped short on 14 of 22\./);
  });

  it('gives an advanced player speeds in speedUnit', () => {
    const { body } = formatCorrection({ level: 'advanced', code: 'tooSlow', speedUnit: 'mph' });

    expect(body).toContain('averaging 40 mph against a target of 50');
  });

  it('states the gain over the baseline', () => {
    const parameters = { qualityScore: 84, swingCount: 30, scoreGain: 6 };

    const { body } = formatTip({ shotType: 'drive', code: 'improved', parameters }, { t });

    expect(body).toBe('They averaged 84 over 30 swings, 6 above your usual.');
  });

  it('has distinct advice for every shot type, level and fault', () => {
    expect(new Set(allCorrections.map((tip) => tip.body)).size).toBe(allCorrections.length);
  });

  it('leaves no translation key or placeholder in any correction', () => {
    expect(allCorrections.flatMap(Object.values).join('\n')).not.toMatch(/\{\{|[a-z]\.[a-z]/);
  });

  it('keeps every cue short enough for the wrist', () => {
    expect(allCorrections.filter((tip) => tip.cue.length > MAX_CUE_LENGTH)).toEqual([]);
  });
});
