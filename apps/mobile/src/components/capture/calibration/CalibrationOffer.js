/** Offers to calibrate from the last putt. Capture goes on whether or not it is answered. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../design-system/components/AppText';
import Button from '../../../design-system/components/Button';
import Icon from '../../../design-system/components/Icon';
import PressableScale from '../../../design-system/components/PressableScale';
import createThemedStyles from '../../../design-system/createThemedStyles';
import { radii, spacing } from '../../../design-system/spacing';

const useStyles = createThemedStyles(({ colors, controlEdge }) => ({
  offer: {
    ...controlEdge,
    paddingHorizontal: spacing.dense,
    borderRadius: radii.button,
    backgroundColor: colors.primaryContainer,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  question: {
    flex: 1,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.dense,
  },
  texts: { flex: 1 },
}));

function CalibrationOffer({ onAccept, onSkip }) {
  const styles = useStyles();
  const { t } = useTranslation('calibration');
  return (
    <View style={styles.offer}>
      <PressableScale testID="calibration-offer" onPress={onAccept} style={styles.question}>
        <Icon name="speedometer-outline" color="primaryText" />
        <View style={styles.texts}>
          <AppText variant="label">{t('question')}</AppText>
          <AppText variant="captionStrong" color="primaryText">
            {t('offer')}
          </AppText>
        </View>
      </PressableScale>
      <Button variant="text" label={t('skip')} onPress={onSkip} />
    </View>
  );
}

CalibrationOffer.propTypes = {
  onAccept: PropTypes.func.isRequired,
  onSkip: PropTypes.func.isRequired,
};

export default CalibrationOffer;
