/** The chip that shows the green speed, and its sheet: a manual stimp or a calibrated surface. */

import { useState } from 'react';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../design-system/components/AppText';
import BottomSheet from '../../design-system/components/BottomSheet';
import Button from '../../design-system/components/Button';
import ButtonRow from '../../design-system/components/ButtonRow';
import Chip from '../../design-system/components/Chip';
import IconButton from '../../design-system/components/IconButton';
import { STIMP_RANGE_FT } from '../../domain/puttMetrics';
import useFormatter from '../../hooks/useFormatter';
import useSettings from '../../hooks/useSettings';
import useToast from '../../hooks/useToast';
import SurfaceOption from './SurfaceOption';

const STIMP_STEP_FT = 0.5;

function StimpControl({ onCalibrate }) {
  const { t } = useTranslation('calibration');
  const { formatStimp } = useFormatter();
  const showToast = useToast();
  const { stimpFt, surfaces, surfaceName, updateSettings } = useSettings();
  const [isOpen, setIsOpen] = useState(false);
  const describeStimp = valueFt => t('common:stimp', { value: formatStimp(valueFt) });
  const describeCalibration = entry =>
    t('sheet.calibration', { stimp: describeStimp(entry.stimpFt), fps: entry.captureFps });

  function stepStimp(direction) {
    updateSettings({ stimpFt: stimpFt + direction * STIMP_STEP_FT, surfaceName: null });
  }

  function deleteSurface({ name }) {
    updateSettings({
      surfaces: surfaces.filter(surface => surface.name !== name),
      surfaceName: surfaceName === name ? null : surfaceName,
    });
    // The sheet would cover the toast.
    setIsOpen(false);
    showToast({
      message: t('sheet.deleted', { name }),
      actionLabel: t('common:undo'),
      onAction: () => updateSettings({ surfaces, surfaceName }),
    });
  }

  const startCalibration = () => {
    setIsOpen(false);
    onCalibrate();
  };

  return (
    <>
      <Chip
        testID="stimp-control"
        icon="speedometer-outline"
        label={surfaceName ?? describeStimp(stimpFt)}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isOpen={isOpen} title={t('sheet.title')} onClose={() => setIsOpen(false)}>
        <AppText color="textSecondary">{t('sheet.message')}</AppText>
        <View role="radiogroup" aria-label={t('sheet.title')}>
          <SurfaceOption
            title={describeStimp(stimpFt)}
            subtitle={t('sheet.manual')}
            isSelected={surfaceName === null}
            onSelect={() => updateSettings({ surfaceName: null })}
          >
            <IconButton
              variant="tonal"
              icon="remove"
              label={t('sheet.slower')}
              isDisabled={stimpFt - STIMP_STEP_FT < STIMP_RANGE_FT.min}
              onPress={() => stepStimp(-1)}
            />
            <IconButton
              variant="tonal"
              icon="add"
              label={t('sheet.faster')}
              isDisabled={stimpFt + STIMP_STEP_FT > STIMP_RANGE_FT.max}
              onPress={() => stepStimp(1)}
            />
          </SurfaceOption>
          {surfaces.map(surface => (
            <SurfaceOption
              key={surface.name}
              title={surface.name}
              subtitle={surface.calibrations.map(describeCalibration).join('\n')}
              isSelected={surface.name === surfaceName}
              onSelect={() => updateSettings({ surfaceName: surface.name })}
            >
              <IconButton
                variant="tonal"
                icon="trash-outline"
                label={t('sheet.delete', { name: surface.name })}
                onPress={() => deleteSurface(surface)}
              />
            </SurfaceOption>
          ))}
        </View>
        <ButtonRow>
          <Button variant="tonal" label={t('common:done')} onPress={() => setIsOpen(false)} />
          <Button label={t('sheet.calibrate')} onPress={startCalibration} />
        </ButtonRow>
      </BottomSheet>
    </>
  );
}

StimpControl.propTypes = {
  onCalibrate: PropTypes.func.isRequired,
};

export default StimpControl;
