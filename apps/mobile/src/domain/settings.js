/** The user's preferences: their allowed values and defaults. */

import { z } from 'zod';
import { DEFAULT_STIMP_FT, STIMP_RANGE_FT, TARGET_DISTANCE_RANGE_M } from './puttMetrics';

export const LANGUAGES = ['en', 'ko'];
export const UNIT_SYSTEMS = ['metric', 'imperial'];
export const HANDEDNESS_OPTIONS = ['right', 'left'];
export const THEME_PREFERENCES = ['system', 'light', 'dark', 'highContrast'];
export const TEMPO_RANGE_BPM = { min: 60, max: 100 };
export const TEMPO_RATIOS = ['2:1', '3:1'];
export const GREEN_SLOPES = ['flat', 'gentle', 'moderate', 'severe'];
export const GREEN_FIRMNESS_LEVELS = ['soft', 'medium', 'firm'];
export const GREEN_MODES = ['practice', 'play18'];
export const STROKES_GAINED_BASELINES = ['tour', 'scratch', 'ninetyShooter'];

const createRangeSchema = ({ min, max }) => z.number().min(min).max(max);

const surfaceSchema = z.object({
  name: z.string(),
  calibrations: z.array(
    z.object({ captureFps: z.number(), stimpFt: createRangeSchema(STIMP_RANGE_FT) }),
  ),
});

function createSettingsSchema(phoneLocale) {
  return z.object({
    language: z.enum(LANGUAGES).catch(phoneLocale.language),
    units: z.enum(UNIT_SYSTEMS).catch(phoneLocale.units),
    region: z.string().catch(phoneLocale.region),
    handedness: z.enum(HANDEDNESS_OPTIONS).catch('right'),
    theme: z.enum(THEME_PREFERENCES).catch('system'),
    isClipUploadWifiOnly: z.boolean().catch(false),

    targetDistanceM: createRangeSchema(TARGET_DISTANCE_RANGE_M).catch(3),
    stimpFt: createRangeSchema(STIMP_RANGE_FT).catch(DEFAULT_STIMP_FT),
    surfaces: z.array(surfaceSchema).catch([]),
    surfaceName: z.string().nullable().catch(null),
    hasOfferedCalibration: z.boolean().catch(false),
    cameraPosition: z.enum(['back', 'front']).catch('back'),
    isVoiceEnabled: z.boolean().catch(true),
    isCaptureTempoEnabled: z.boolean().catch(false),

    tempoBpm: createRangeSchema(TEMPO_RANGE_BPM).int().catch(75),
    tempoRatio: z.enum(TEMPO_RATIOS).catch('2:1'),
    isTempoSoundEnabled: z.boolean().catch(true),
    isTempoHapticsEnabled: z.boolean().catch(true),

    greenSpeedLevel: createRangeSchema({ min: 1, max: 5 }).int().catch(3),
    greenSlope: z.enum(GREEN_SLOPES).catch('flat'),
    greenFirmness: z.enum(GREEN_FIRMNESS_LEVELS).catch('medium'),
    greenMode: z.enum(GREEN_MODES).catch('practice'),
    greenPracticeDistanceM: createRangeSchema(TARGET_DISTANCE_RANGE_M).catch(3),
    greenAim: z.object({ lieKey: z.string(), offsetDeg: z.number() }).nullable().catch(null),
    strokesGainedBaseline: z.enum(STROKES_GAINED_BASELINES).catch('scratch'),
  });
}

/**
 * Returns every setting: the value in `choices` where it is valid, and otherwise the default.
 * @param {object} choices The values that the user has set.
 * @param {{language: string, region: string, units: string}} phoneLocale
 */
export function resolveSettings(choices, phoneLocale) {
  return createSettingsSchema(phoneLocale).parse(choices);
}
