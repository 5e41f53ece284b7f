import { formatScoreUnit } from './drillText';

/** Returns a session's score, such as "7 of 10", or null when it has none. */
export default function formatDrillScore({ drillType, drillScore }, t) {
  if (!drillType || !Number.isInteger(drillScore)) {
    return null;
  }
  const translateDrillText = (key, values) => t(`drills:${key}`, values);
  return `${drillScore} ${formatScoreUnit(translateDrillText, drillType)}`;
}
