/**
 * Lays out a dispersion plot. Each putt is placed relative to its own target, so putts from
 * different distances share one hole. The lateral axis is magnified.
 */

import clamp from './clamp';
import { getMissSide, HOLE_RADIUS_M, toDegrees } from './puttMetrics';
import {
  computeCovariance,
  computeMean,
  computeRange,
  computeStandardDeviation,
  selectAnalysedPutts,
} from './statistics';

const ELLIPSE_STANDARD_DEVIATIONS = 2;
const MIN_ELLIPSE_POINT_COUNT = 3;
const MIN_LENGTH_SPAN_M = 0.8;
const FENCE_INTERQUARTILE_RANGES = 3;
const MIN_FENCE_MARGINS_M = { lateralM: 0.2, lengthM: 0.8 };

/** Returns Tukey's outer fences, widened so that a tight group has no outliers close by. */
function computeFences(misses, axisName) {
  const sortedValues = misses.map(miss => miss[axisName]).sort((a, b) => a - b);
  const quartileIndex = Math.floor((sortedValues.length - 1) / 4);
  const lowerQuartile = sortedValues[quartileIndex];
  const upperQuartile = sortedValues[sortedValues.length - 1 - quartileIndex];
  const margin = Math.max(
    FENCE_INTERQUARTILE_RANGES * (upperQuartile - lowerQuartile),
    MIN_FENCE_MARGINS_M[axisName],
  );
  return { axisName, min: lowerQuartile - margin, max: upperQuartile + margin };
}

function removeOutliers(misses) {
  const fences = [computeFences(misses, 'lateralM'), computeFences(misses, 'lengthM')];
  return misses.filter(miss =>
    fences.every(({ axisName, min, max }) => miss[axisName] >= min && miss[axisName] <= max),
  );
}

/** Returns the range on one axis that holds the hole's centre, `values` and their ellipse. */
function computeExtent(values) {
  if (values.length < MIN_ELLIPSE_POINT_COUNT) {
    return computeRange([0, ...values]);
  }
  const mean = computeMean(values);
  const radius = ELLIPSE_STANDARD_DEVIATIONS * computeStandardDeviation(values);
  return computeRange([0, mean - radius, mean + radius, ...values]);
}

/** Returns the two-standard-deviation ellipse of `points`, or null when they are too few. */
export function computeEllipse(points) {
  if (points.length < MIN_ELLIPSE_POINT_COUNT) {
    return null;
  }
  const xValues = points.map(point => point.x);
  const yValues = points.map(point => point.y);
  const xVariance = computeCovariance(xValues, xValues);
  const yVariance = computeCovariance(yValues, yValues);
  const covariance = computeCovariance(xValues, yValues);
  const meanEigenvalue = (xVariance + yVariance) / 2;
  const eigenvalueOffset = Math.hypot((xVariance - yVariance) / 2, covariance);
  const toRadius = eigenvalue => ELLIPSE_STANDARD_DEVIATIONS * Math.sqrt(Math.max(eigenvalue, 0));
  return {
    x: computeMean(xValues),
    y: computeMean(yValues),
    majorRadius: toRadius(meanEigenvalue + eigenvalueOffset),
    minorRadius: toRadius(meanEigenvalue - eigenvalueOffset),
    rotationDeg: toDegrees(Math.atan2(2 * covariance, xVariance - yVariance) / 2),
  };
}

/** Returns the hole and the largest scales, in points per metre, at which `misses` fit `area`. */
function fitScales(misses, area, maxHoleRadius) {
  const lateral = computeExtent(misses.map(miss => miss.lateralM));
  const length = computeExtent(misses.map(miss => miss.lengthM));
  const height = area.bottom - area.top;
  const longM = length.max;
  const shortM = Math.abs(length.min);

  const lateralScale = Math.min(
    Math.min(maxHoleRadius, height / 3) / HOLE_RADIUS_M,
    (area.right - area.left) / 2 / Math.max(Math.abs(lateral.min), lateral.max),
  );
  const radius = HOLE_RADIUS_M * lateralScale;
  const lengthScale = Math.min(
    height / Math.max(longM + shortM, MIN_LENGTH_SPAN_M),
    (height - radius) / Math.max(longM, shortM),
  );
  const heightAbove = Math.max(longM * lengthScale, radius);
  const heightBelow = Math.max(shortM * lengthScale, radius);
  const x = (area.left + area.right) / 2;
  const y = (area.top + area.bottom + heightAbove - heightBelow) / 2;
  return { hole: { x, y, radius }, lateralScale, lengthScale };
}

/**
 * Outliers affect neither the scales nor the ellipse. One that falls outside `area` is moved to
 * its edge and has `isClamped`.
 * @param {{left: number, right: number, top: number, bottom: number}} area In points.
 * @param {number} maxHoleRadius Limits the lateral scale, to which the hole is drawn.
 */
export function computeDispersionLayout(putts, area, maxHoleRadius) {
  const misses = selectAnalysedPutts(putts).map(putt => ({
    lateralM: putt.offlineCm / 100,
    lengthM: putt.distanceM - putt.targetDistanceM,
    side: getMissSide(putt.offlineCm),
  }));
  const inliers = removeOutliers(misses);
  const { hole, lateralScale, lengthScale } = fitScales(inliers, area, maxHoleRadius);
  const projectMiss = ({ lateralM, lengthM }) => ({
    x: hole.x + lateralM * lateralScale,
    y: hole.y - lengthM * lengthScale,
  });

  const dots = misses.map(miss => {
    const point = projectMiss(miss);
    const x = clamp(point.x, area.left, area.right);
    const y = clamp(point.y, area.top, area.bottom);
    return { x, y, side: miss.side, isClamped: Math.hypot(x - point.x, y - point.y) > 1 };
  });
  const ellipse = computeEllipse(inliers.map(projectMiss));
  return { hole, lateralScale, lengthScale, dots, ellipse };
}

/** Returns the smallest of 1, 2 and 5 times a power of ten that is at least `minimumStep`. */
export function computeTickStep(minimumStep) {
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  return [1, 2, 5, 10].map(factor => factor * magnitude).find(step => step >= minimumStep);
}
