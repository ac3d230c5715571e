import { convertSpeed } from '../display/index.js';
import { isSpeedFault } from './faults.js';
import { getTipShotTypes, hasFaultLimit, isCorrection } from './tipFields.js';

const PRAISE_CODES = ['highQuality', 'noFault', 'improved'];

/** A beginner is told what went right only when at least this share of swings did. */
const MIN_CITED_SUCCESS_SHARE = 0.25;

function formatShotNoun({ shotType, strokeSide }, t) {
  const shot = t(`terms:shotNoun.${shotType}_one`);
  return strokeSide ? t(`coaching:sideShot.${strokeSide}`, { shot }) : shot;
}

function formatShotList(shotTypes, t) {
  const names = shotTypes.map((shotType) => t(`terms:shotNoun.${shotType}_other`));
  const last = names.pop();
  return names.length === 0 ? last : t('coaching:list', { first: names.join(', '), last });
}

/** Returns the shot's own advice for a fault, or else the advice for any shot. */
function formatAdvice({ shotType, code }, part, t) {
  return t([`coaching:advice.${shotType}.${code}.${part}`, `coaching:generalAdvice.${code}.${part}`]);
}

/** Returns a few words for the wrist. tip needs only shotType, which may be null, and code. */
export function formatTipCue(tip, t) {
  return isCorrection(tip) ? formatAdvice(tip, 'cue', t) : t('coaching:praiseCue');
}

function getEvidenceKey(tip) {
  const { level, parameters: { successCount, swingCount } } = tip;
  if (level === 'advanced' && !hasFaultLimit(tip)) return 'intermediate';
  const hasLittleSuccess = successCount < MIN_CITED_SUCCESS_SHARE * swingCount;
  return level === 'beginner' && hasLittleSuccess ? 'beginnerWithLittleSuccess' : level;
}

function formatEvidence(tip, { t, speedUnit }) {
  const { code, parameters } = tip;
  const convertValue = (value) => (
    isSpeedFault(code) ? Math.round(convertSpeed(value, speedUnit)) : value
  );
  return t(`coaching:evidence.${code}.${getEvidenceKey(tip)}`, {
    ...parameters,
    faultMean: convertValue(parameters.faultMean),
    faultLimit: convertValue(parameters.faultLimit),
    unit: t(`terms:speedUnit.${speedUnit}`),
  });
}

function formatCorrection(tip, { t, speedUnit }) {
  const { code, level, parameters: { strokeSide } } = tip;
  const [shotType, ...otherShotTypes] = getTipShotTypes(tip);
  const sentences = [
    formatEvidence(tip, { t, speedUnit }),
    otherShotTypes.length > 0 && t('coaching:otherShots', { shots: formatShotList(otherShotTypes, t) }),
    formatAdvice(tip, level === 'beginner' ? 'fundamental' : 'refinement', t),
    level === 'advanced' && t(`coaching:advice.${shotType}.routine`),
  ];
  return {
    title: t(`coaching:title.${code}`, { shot: formatShotNoun({ shotType, strokeSide }, t) }),
    body: sentences.filter(Boolean).join(' '),
  };
}

function formatPraise({ code, shotType, parameters }, t) {
  const values = { ...parameters, shots: formatShotList([shotType], t) };
  return {
    title: t(`coaching:praise.${code}.title`, values),
    body: t(`coaching:praise.${code}.body`, values),
  };
}

/**
 * Formats tip as `{ title, body }` with i18next's t. A tip with an unknown code, as from a later
 * release, keeps its stored text.
 */
export function formatTip(tip, { t, speedUnit }) {
  if (isCorrection(tip)) return formatCorrection(tip, { t, speedUnit });
  if (PRAISE_CODES.includes(tip.code)) return formatPraise(tip, t);
  return { title: t(`terms:shotType.${tip.shotType}`), body: tip.text };
}

/**
 * Formats a focus as `{ title, cue, drillText }`. The cue and drillText describe the target zone,
 * so they hold on either side of it.
 */
export function formatFocus(focus, { t }) {
  const { shotType, measurement } = focus;
  const formatPart = (part) => t(`coaching:focus.${measurement}.${part}`, {
    context: shotType, shot: formatShotNoun(focus, t),
  });
  return {
    title: formatPart('title'),
    cue: formatPart('cue'),
    drillText: `${t(`coaching:drillSetup.${shotType}`)} ${formatPart('goal')}`,
  };
}
