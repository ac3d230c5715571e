import { convertSpeed } from '../display/index.js';

const PRAISE_CODES = ['improved', 'highQuality'];

/** A beginner is told what went right, but "1 of 15" does not encourage. */
const MIN_CITED_SUCCESS_SHARE = 0.25;

function formatPraise({ code, shotType, parameters }, t) {
  const values = { ...parameters, shots: t(`terms:shotNoun.${shotType}_other`) };
  return {
    title: t(`coaching:praise.${code}.title`, values),
    body: t(`coaching:praise.${code}.body`, values),
    cue: t(`coaching:praise.${code}.cue`, values),
  };
}

function formatShotName(shotType, strokeSide, t) {
  const shot = t(`terms:shotNoun.${shotType}_one`);
  return strokeSide ? t(`coaching:sideShot.${strokeSide}`, { shot }) : shot;
}

function formatEvidence({ code, level, parameters }, t, speedUnit) {
  const hasLittleSuccess = level === 'beginner'
    && parameters.successCount < MIN_CITED_SUCCESS_SHARE * parameters.swingCount;
  return t(`coaching:evidence.${code}.${hasLittleSuccess ? 'beginnerWithLittleSuccess' : level}`, {
    ...parameters,
    speed: Math.round(convertSpeed(parameters.speed, speedUnit)),
    referenceSpeed: Math.round(convertSpeed(parameters.referenceSpeed, speedUnit)),
    unit: t(`terms:speedUnit.${speedUnit}`),
  });
}

function formatCorrection(tip, t, speedUnit) {
  const { code, shotType, level } = tip;
  const adviceKey = `coaching:advice.${shotType}`;
  return {
    title: t(`coaching:title.${code}`, { shot: formatShotName(shotType, tip.parameters.strokeSide, t) }),
    body: t(`coaching:body.${level}`, {
      evidence: formatEvidence(tip, t, speedUnit),
      fundamental: t(`${adviceKey}.${code}.fundamental`),
      refinement: t(`${adviceKey}.${code}.refinement`),
      routine: t(`${adviceKey}.routine`),
    }),
    cue: t(`${adviceKey}.${code}.cue`),
  };
}

/** Words tip as `{ title, body, cue }` with i18next's t. cue is a few words for the wrist. */
export function formatTip(tip, { t, speedUnit }) {
  return PRAISE_CODES.includes(tip.code)
    ? formatPraise(tip, t)
    : formatCorrection(tip, t, speedUnit);
}
