/** Sets the length of the practice putt. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import BottomSheet from '../../../design-system/components/BottomSheet';
import Button from '../../../design-system/components/Button';
import useSettings from '../../../hooks/useSettings';
import TargetDistanceControl from '../../practice/TargetDistanceControl';

function PracticeDistanceSheet({ isOpen, onClose }) {
  const { t } = useTranslation('green');
  const distanceM = useSettings(settings => settings.greenPracticeDistanceM);
  const updateSettings = useSettings(settings => settings.updateSettings);
  return (
    <BottomSheet isOpen={isOpen} title={t('play.changeDistance')} onClose={onClose}>
      <TargetDistanceControl
        distanceM={distanceM}
        onChange={greenPracticeDistanceM => updateSettings({ greenPracticeDistanceM })}
      />
      <Button label={t('common:done')} onPress={onClose} />
    </BottomSheet>
  );
}

PracticeDistanceSheet.propTypes = {
  isOpen: PropTypes.bool.isRequired,
  onClose: PropTypes.func.isRequired,
};

export default PracticeDistanceSheet;
