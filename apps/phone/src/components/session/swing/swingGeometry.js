/*
 * The picture's origin is the racket shoulder, with x towards the front wall and y down.
 * A swing angle is in degrees from contact, which is on +y: negative in the backswing.
 */

const PICTURE_SIZE = 328;
export const VIEW_BOX = `${-PICTURE_SIZE / 2} ${-PICTURE_SIZE / 2} ${PICTURE_SIZE} ${PICTURE_SIZE}`;
export const FLOOR_Y = 144;
export const FRONT_WALL_X = 162;

export const RADIUS = {
  racketHead: 93, usualArc: 115, firstSample: 122, lastSample: 137, zone: 141, label: 150,
};

/** A swing at shoulder height is tilted towards the viewer, which foreshortens it. */
const SCALE_Y_BY_HEIGHT = { low: 1, shoulder: -0.6, overhead: -1 };

const MAX_SWING_DEGREES = 180;
const OPEN_ZONE_DEGREES = { minWidth: 60, margin: 8 };

const RADIANS_PER_DEGREE = Math.PI / 180;

export function getSwingPoint(radius, degrees) {
  const radians = degrees * RADIANS_PER_DEGREE;
  return { x: radius * Math.sin(radians), y: radius * Math.cos(radians) };
}

function formatSwingPoint(radius, degrees) {
  const { x, y } = getSwingPoint(radius, degrees);
  return `${x.toFixed(1)},${y.toFixed(1)}`;
}

/** Returns an arc's start point and `A` commands. Two halves keep each one within 180°. */
function formatArc(radius, startDegrees, endDegrees) {
  const sweepFlag = endDegrees > startDegrees ? 0 : 1;
  return [startDegrees, (startDegrees + endDegrees) / 2, endDegrees]
    .map((degrees) => formatSwingPoint(radius, degrees))
    .join(`A${radius},${radius} 0 0 ${sweepFlag} `);
}

export function createArcPath(radius, startDegrees, endDegrees) {
  return `M${formatArc(radius, startDegrees, endDegrees)}`;
}

/** Returns the closed path of the ring segment between two radii and two angles. */
export function createBandPath([innerRadius, outerRadius], startDegrees, endDegrees) {
  const outerArc = createArcPath(outerRadius, startDegrees, endDegrees);
  return `${outerArc}L${formatArc(innerRadius, endDegrees, startDegrees)}Z`;
}

/** Returns the angles between which the finish zone is drawn. An open zone ends past every dot. */
export function getZoneRange({ finishZone: { min, max }, usualSwing, sampleSwings }) {
  const finishes = [usualSwing, ...sampleSwings]
    .map((swing) => swing.followThroughDegrees + OPEN_ZONE_DEGREES.margin);
  const openEnd = Math.max(min + OPEN_ZONE_DEGREES.minWidth, ...finishes);
  return [min, max ?? Math.min(openEnd, MAX_SWING_DEGREES)];
}

/**
 * Returns the scale factors that orient the picture. The viewer is at the side wall that
 * the player faces, so the front wall is on the right for a right-hander's forehand.
 */
export function getProjection({ strokeSide, racketHand, contactHeight }) {
  const facesRightWall = (strokeSide === 'forehand') === (racketHand === 'right');
  return { scaleX: facesRightWall ? 1 : -1, scaleY: SCALE_Y_BY_HEIGHT[contactHeight] };
}

/** Returns the transform that sets upright text along the projected outer ring, at degrees. */
export function getRingTransform(degrees, { scaleX, scaleY }) {
  const radiusX = RADIUS.label * scaleX;
  const radiusY = RADIUS.zone * scaleY + (RADIUS.label - RADIUS.zone) * Math.sign(scaleY);
  const { x, y } = getSwingPoint(1, degrees);
  const tangentDegrees = Math.atan((-radiusY * x) / (radiusX * y)) / RADIANS_PER_DEGREE;
  return `translate(${Math.round(radiusX * x)} ${Math.round(radiusY * y)}) rotate(${Math.round(tangentDegrees)})`;
}
