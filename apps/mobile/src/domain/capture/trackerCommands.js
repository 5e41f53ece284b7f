/** The commands that keep the tracker in step with the capture and aim states. */

import { computeGuideBox } from './aimState';
import { isTracking } from './captureSelectors';

const MANUAL_ARM_TYPES = ['startPressed', 'nextPuttPressed'];

function listAimCommands({ aim, geometry }, event) {
  const { ballPoint, targetPoint, targetDistanceM, aimMode } = aim;
  switch (event.type) {
    case 'ballPlaced':
      return [
        { type: 'setGuideBox', box: computeGuideBox(ballPoint, geometry) },
        { type: 'lockBall', point: ballPoint },
      ];
    // The line starts at the ball, so it is set again when either end changes.
    case 'ballLocked':
    case 'ballNotFound':
    case 'targetPlaced':
      return targetPoint
        ? [{ type: 'setTarget', point: targetPoint, targetDistanceM, aimMode }]
        : [];
    case 'targetDistanceChanged':
      return targetPoint ? [{ type: 'setTargetDistance', targetDistanceM }] : [];
    case 'aimReset':
      return [{ type: 'reset' }];
    default:
      return [];
  }
}

function listArmCommands(previous, next, event) {
  if (!isTracking(next)) {
    return isTracking(previous) ? [{ type: 'disarm' }] : [];
  }
  const isManual = next !== previous && MANUAL_ARM_TYPES.includes(event.type);
  return isManual || !isTracking(previous) ? [{ type: 'arm', isAutomatic: !isManual }] : [];
}

/**
 * `previous` and `next` are `{machine, aim, geometry}` before and after `event`.
 * @returns {import('../../analysis/trackerProtocol').TrackerCommand[]}
 */
export default function listTrackerCommands(previous, next, event) {
  return [
    ...listAimCommands(next, event),
    ...listArmCommands(previous.machine, next.machine, event),
  ];
}
