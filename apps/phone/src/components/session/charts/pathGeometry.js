import { WRIST_PATH_CONTACT_INDEX } from '@tinless/core';
import { curveCatmullRom, line } from 'victory-vendor/d3-shape';

export const VIEW_BOX = { width: 160, height: 124 };
const MARGIN = 6;

/** Keeps a swing with almost no movement from being magnified. */
const MIN_EXTENT_METERS = 0.3;

const createCurve = line((point) => point.x, (point) => point.y).curve(curveCatmullRom);

/**
 * Projects the paths of a pattern onto the plane of its mean path, where every swing is an arc.
 * x is forward. y runs from contact toward the arc's centre, and the other way for an overhead.
 */
function projectOntoSwingPlane({ meanPath, samplePaths }) {
  const sumAxis = (axis) => meanPath.reduce((sum, point) => sum + point[axis], 0);
  const tiltRadians = Math.atan2(sumAxis('up'), sumAxis('sideways'));
  const isOverhead = -sumAxis('up') > Math.abs(sumAxis('sideways'));
  return [meanPath, ...samplePaths].map((path) => path.map(({ forward, sideways, up }) => {
    const inward = sideways * Math.cos(tiltRadians) + up * Math.sin(tiltRadians);
    return { x: forward, y: isOverhead ? -inward : inward };
  }));
}

function getRange(paths, axis) {
  const values = paths.flat().map((point) => point[axis]);
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  const extent = Math.max(MIN_EXTENT_METERS, maximum - minimum);
  return { center: (minimum + maximum) / 2, extent };
}

function getFittingScale(paths) {
  return Math.min(
    (VIEW_BOX.width - 2 * MARGIN) / getRange(paths, 'x').extent,
    (VIEW_BOX.height - 2 * MARGIN) / getRange(paths, 'y').extent,
  );
}

function createDrawing(paths, scale) {
  const centerX = getRange(paths, 'x').center;
  const centerY = getRange(paths, 'y').center;
  const [meanPath, ...samplePaths] = paths.map((path) => path.map(({ x, y }) => ({
    x: VIEW_BOX.width / 2 + (x - centerX) * scale,
    y: VIEW_BOX.height / 2 - (y - centerY) * scale,
  })));
  return {
    meanCurve: createCurve(meanPath),
    sampleCurves: samplePaths.map((path) => createCurve(path)).join(''),
    contact: meanPath[WRIST_PATH_CONTACT_INDEX],
  };
}

/** Returns SVG path data in VIEW_BOX for each of listPathPatterns, all at one scale. */
export function createPathDrawings(patterns) {
  const pathsByPattern = patterns.map(projectOntoSwingPlane);
  const scale = Math.min(...pathsByPattern.map(getFittingScale));
  return pathsByPattern.map((paths) => createDrawing(paths, scale));
}
