/** Changes the target distance between putts, or returns to Setup to move the line. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import BottomSheet from '../../design-system/components/BottomSheet';
import Button from '../../design-system/components/Button';
import ButtonRow from '../../design-system/components/ButtonRow';
import useSettings from '../../hooks/useSettings';
import TargetDistanceControl from '../practice/TargetDistanceControl';

function TargetSheet({ isOpen, onMoveLine, onClose }) {
  const { t } = useTranslation('capture');
  const targetDistanceM = useSettings(settings => settings.targetDistanceM);
  const updateSettings = useSettings(settings => settings.updateSettings);
  return (
    <BottomSheet isOpen={isOpen} title={t('targetSheet.title')} onClose={onClose}>
      <TargetDistanceControl
        distanceM={targetDistanceM}
        onChange={distanceM => updateSettings({ targetDistanceM: distanceM })}
      />
      <ButtonRow hasEqualWidths>
        <Button
          variant="tonal"
          label={t('moveLine')}
          onPress={() => {
            onClose();
            onMoveLine();
          }}
        />
        <Button label={t('common:done')} onPress={onClose} />
      </ButtonRow>
    </BottomSheet>
  );
}

TargetSheet.propTypes = {
  isOpen: PropTypes.bool.isRequired,
  onMoveLine: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
};

export default TargetSheet;
