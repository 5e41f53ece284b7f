import formatTargetRange from './formatTargetRange';

/** Returns null for a session without analysed putts, and for a Ladder drill, which has no target. */
export default function formatSessionTarget({ drillType }, { targetDistanceRangeM }, formatter) {
  const hasTarget = targetDistanceRangeM !== null && drillType !== 'ladder';
  return hasTarget ? formatTargetRange(targetDistanceRangeM, formatter) : null;
}
