/** Asks how far `putt` rolled, and on which surface. Closing it keeps what was typed. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../design-system/components/AppText';
import BottomSheet from '../../../design-system/components/BottomSheet';
import Button from '../../../design-system/components/Button';
import Chip from '../../../design-system/components/Chip';
import TextField from '../../../design-system/components/TextField';
import { spacing } from '../../../design-system/spacing';
import { MAX_SURFACE_NAME_LENGTH } from '../../../domain/calibration';
import useCalibrationForm from '../../../hooks/capture/useCalibrationForm';
import useFormatter from '../../../hooks/useFormatter';
import { puttPropType } from '../../review/propTypes';

const styles = StyleSheet.create({
  names: { marginTop: -spacing.sm, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});

function CalibrationSheet({ isOpen, putt, onSaved, onClose }) {
  const { t } = useTranslation('calibration');
  const estimate = useFormatter().formatDistance(putt.distanceM);
  const { fields, errors, suggestedNames, changeField, submitForm } = useCalibrationForm(
    putt,
    onSaved,
  );
  return (
    <BottomSheet isOpen={isOpen} title={t('title')} onClose={onClose}>
      <AppText color="textSecondary">
        {t('message', { index: putt.index, estimate: estimate.text })}
      </AppText>
      <TextField
        label={t('distance')}
        inputMode="decimal"
        returnKeyType="done"
        maxLength={8}
        suffix={estimate.unit}
        value={fields.distance}
        error={errors.distance}
        onChangeText={text => changeField('distance', text)}
      />
      <TextField
        label={t('surface')}
        returnKeyType="done"
        maxLength={MAX_SURFACE_NAME_LENGTH}
        value={fields.name}
        error={errors.name}
        onChangeText={text => changeField('name', text)}
      />
      <View style={styles.names}>
        {suggestedNames.map(name => (
          <Chip
            key={name}
            variant={name === fields.name ? 'selected' : 'tonal'}
            label={name}
            onPress={() => changeField('name', name)}
          />
        ))}
      </View>
      <Button label={t('save')} onPress={submitForm} />
    </BottomSheet>
  );
}

CalibrationSheet.propTypes = {
  isOpen: PropTypes.bool.isRequired,
  putt: puttPropType.isRequired,
  onSaved: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
};

export default CalibrationSheet;
