import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  addCalibration,
  computeRollRangeM,
  deriveCalibration,
  normalizeSurfaceName,
} from '../../domain/calibration';
import { parseDecimal, toStoredValue } from '../../domain/units';
import useFormatter from '../useFormatter';
import useSettings from '../useSettings';
import useToast from '../useToast';

/** The fields and errors of the form that calibrates a surface from `putt`. */
export default function useCalibrationForm(putt, onSaved) {
  const { t } = useTranslation('calibration');
  const { units, formatDistance, formatStimp } = useFormatter();
  const showToast = useToast();
  const { surfaces, surfaceName, updateSettings } = useSettings();
  const [fields, setFields] = useState({ distance: '', name: surfaceName ?? t('names.homeMat') });
  const [errors, setErrors] = useState({});

  function changeField(fieldName, text) {
    setFields({ ...fields, [fieldName]: text });
    setErrors({ ...errors, [fieldName]: undefined });
  }

  function parseDistanceField() {
    const value = parseDecimal(fields.distance);
    if (value === null) {
      return { error: t('errors.notNumber') };
    }
    const calibration = deriveCalibration(putt, toStoredValue(value, 'distance', units));
    const { min, max } = computeRollRangeM(putt.speedMps);
    const range = { min: formatDistance(min).text, max: formatDistance(max).text };
    return calibration ? { calibration } : { error: t('errors.outOfRange', range) };
  }

  function submitForm() {
    const { calibration, error } = parseDistanceField();
    const nameError = normalizeSurfaceName(fields.name) ? undefined : t('errors.noName');
    setErrors({ distance: error, name: nameError });
    if (error || nameError) {
      return;
    }
    const changes = addCalibration(surfaces, fields.name, calibration);
    updateSettings(changes);
    const stimp = formatStimp(calibration.stimpFt);
    showToast({ message: t('saved', { name: changes.surfaceName, stimp }) });
    onSaved();
  }

  const storedNames = surfaces.map(surface => surface.name);
  const suggestedNames = [...new Set([...storedNames, t('names.homeMat'), t('names.clubGreen')])];

  return { fields, errors, suggestedNames, changeField, submitForm };
}
