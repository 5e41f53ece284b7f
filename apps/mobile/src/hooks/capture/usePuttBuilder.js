import { resolveStimp } from '../../domain/calibration';
import buildPuttFields from '../../domain/capture/puttFields';
import chooseTip from '../../domain/tips';
import useCoachingFaults from '../useCoachingFaults';
import useSettings from '../useSettings';

/** Returns the function that turns a tracker outcome into a putt's fields, with stimp and tip. */
export default function usePuttBuilder({ sessionFields, targetDistanceM, stimpFt, putts }) {
  const settings = useSettings();
  const faults = useCoachingFaults();

  return function buildPutt(outcome, { clip, geometry }) {
    const { captureFps } = outcome.measurement ?? outcome;
    const surface = stimpFt ? { stimpFt, isCalibrated: false } : resolveStimp(settings, captureFps);
    const putt = buildPuttFields(outcome, { ...surface, targetDistanceM, clip, geometry });
    if (putt.status === 'failed' || sessionFields.kind === 'green') {
      return putt;
    }
    const tip = chooseTip(putt, putts, {
      handedness: settings.handedness,
      tempoRatio: settings.tempoRatio,
      isPaceVaried: sessionFields.drillType === 'ladder',
      faultCodes: faults.map(fault => fault.code),
    });
    return { ...putt, tip };
  };
}
