import i18next from 'i18next';
import { describe, expect, it } from 'vitest';
import { FAULT_CODES } from '../../src/coaching/faults.js';
import {
  COACHED_MEASUREMENTS, CORE_TRANSLATIONS, formatFocus, formatTip, formatTipCue, SHOT_TYPES,
  SKILL_LEVELS, TOUCH_SHOT_TYPES,
} from '../../src/index.js';

const FAULTS = SHOT_TYPES
  .flatMap((shotType) => FAULT_CODES.map((code) => ({ shotType, code })))
  .filter(({ shotType, code }) => code !== 'tooFast' || TOUCH_SHOT_TYPES.includes(shotType));
const FOCUSES = SHOT_TYPES.flatMap((shotType) => (
  COACHED_MEASUREMENTS.map((measurement) => ({ shotType, measurement, strokeSide: 'backhand' }))
));
/** One line on a 192 dp watch. */
const MAX_CUE_LENGTH = 26;
const KEY_OR_PLACEHOLDER_PATTERN = /\{\{|[a-z]\.[a-z]/;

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
      faultMean: 64,
      faultLimit: 80,
      ...parameters,
    },
    ...overrides,
  };
  return formatTip(tip, { t, speedUnit });
}

describe('formatTip', () => {
  it('names the side and the shot in the title', () => {
    expect(formatCorrection().title).toBe('Finish your backhand drop');
  });

  it('gives a beginner the count of swings without the fault', () => {
    expect(formatCorrection({ level: 'beginner' }).body).toMatch(/^Good work: 8 of 22/);
  });

  it('omits that count when it is below a quarter', () => {
    const { body } = formatCorrection({ level: 'beginner', parameters: { successCount: 2 } });

    expect(body).toMatch(/^You put in 22 of these/);
  });

  it('gives an intermediate player the count of the fault', () => {
    expect(formatCorrection().body).toMatch(/^Your swing stopped short on 14 of 22\./);
  });

  it('gives an advanced player speeds in speedUnit', () => {
    const { body } = formatCorrection({ level: 'advanced', code: 'tooSlow', speedUnit: 'mph' });

    expect(body).toContain('under 50 mph on 14 of 22. Those averaged 40 mph.');
  });

  it('does not convert degrees to speedUnit', () => {
    expect(formatCorrection({ level: 'advanced', speedUnit: 'mph' }).body).toContain('starts at 80°');
  });

  it('lists the other shots with the fault', () => {
    const { body } = formatCorrection({ parameters: { otherShotTypes: 'drive,crossCourt,lob' } });

    expect(body).toContain('on your drives, cross-courts and lobs too');
  });

  it('cites no target zone in an advanced tip of grading version 1', () => {
    const { body } = formatCorrection({ level: 'advanced', parameters: { faultLimit: undefined } });

    expect(body).toMatch(/^Your swing stopped short on 14 of 22\. Push/);
  });

  it('claims no change for the code improved of grading version 1', () => {
    const parameters = {
      qualityScore: 84, swingCount: 30, greenCount: 20, scoreGain: 6,
    };

    expect(formatTip({ shotType: 'drive', code: 'improved', parameters }, { t }))
      .toMatchObject({ title: 'Your drives', body: 'Their quality averaged 84, with 20 of 30 graded Best.' });
  });

  it('keeps the stored text of an unknown code', () => {
    expect(formatTip({ shotType: 'lob', code: 'footwork', text: 'Lunge earlier' }, { t }))
      .toMatchObject({ title: 'Lob', body: 'Lunge earlier' });
  });

  it('leaves no translation key or placeholder in any correction', () => {
    const texts = FAULTS.flatMap((fault) => (
      SKILL_LEVELS.flatMap((level) => Object.values(formatCorrection({ ...fault, level })))
    ));

    expect(texts.filter((text) => KEY_OR_PLACEHOLDER_PATTERN.test(text))).toEqual([]);
  });
});

describe('formatTipCue', () => {
  it.each([['lob', 'Finish high'], [null, 'Swing through the ball']])('formats the cue of shotType %s', (shotType, expectedCue) => {
    expect(formatTipCue({ shotType, code: 'followThrough' }, t)).toBe(expectedCue);
  });

  it('keeps every cue within MAX_CUE_LENGTH', () => {
    const cues = [...FAULTS, ...FAULT_CODES.map((code) => ({ code, shotType: null }))]
      .map((fault) => formatTipCue(fault, t));

    expect(cues.filter((cue) => cue.length > MAX_CUE_LENGTH)).toEqual([]);
  });
});

describe('formatFocus', () => {
  it('uses a shot’s own cue where it has one', () => {
    const focus = { shotType: 'boast', strokeSide: 'backhand', measurement: 'followThroughDegrees' };

    expect(formatFocus(focus, { t }))
      .toMatchObject({ title: 'Finish your backhand boast', cue: 'Finish to the side wall' });
  });

  it('leaves no translation key or placeholder in any focus', () => {
    const texts = FOCUSES.flatMap((focus) => Object.values(formatFocus(focus, { t })));

    expect(texts.filter((text) => KEY_OR_PLACEHOLDER_PATTERN.test(text))).toEqual([]);
  });
});
