import PropTypes from 'prop-types';

const { arrayOf, bool, func, number, object, shape, string } = PropTypes;

export const pointPropType = shape({ x: number.isRequired, y: number.isRequired });

export const sharedValuePropType = shape({ get: func.isRequired });

export const viewportPropType = shape({
  width: number.isRequired,
  height: number.isRequired,
  horizonY: number.isRequired,
});

export const liePropType = shape({
  key: string.isRequired,
  holeNumber: number.isRequired,
  puttNumber: number.isRequired,
  position: pointPropType.isRequired,
  distanceM: number.isRequired,
  headingRad: number.isRequired,
});

const rollOutPropType = shape({
  path: arrayOf(pointPropType).isRequired,
  end: pointPropType.isRequired,
  isHoled: bool.isRequired,
  missDistanceM: number.isRequired,
});

export const strokePropType = shape({
  lie: liePropType.isRequired,
  putt: object.isRequired,
  rollOut: rollOutPropType.isRequired,
});

export const greenSettingsPropType = shape({
  speedLevel: number.isRequired,
  slope: string.isRequired,
  firmness: string.isRequired,
});

export const holePropType = shape({
  number: number.isRequired,
  distanceM: number.isRequired,
  slopePct: number.isRequired,
  slopeSide: string.isRequired,
  holed: bool.isRequired,
});

export const roundPropType = shape({
  id: string.isRequired,
  sessionId: string.isRequired,
  mode: string.isRequired,
  state: string.isRequired,
  settings: greenSettingsPropType.isRequired,
  holes: arrayOf(holePropType).isRequired,
});

/** The result of `useGreenPlay`. */
export const playPropType = shape({
  round: roundPropType.isRequired,
  lie: liePropType.isRequired,
  phase: PropTypes.oneOf(['address', 'rolling', 'result']).isRequired,
  lastStroke: strokePropType,
});
