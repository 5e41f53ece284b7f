/** Where the putt is aimed, between the buttons that rotate the aim. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../design-system/components/AppText';
import IconButton from '../../../design-system/components/IconButton';
import { spacing } from '../../../design-system/spacing';
import { describeSlope } from '../../../domain/green/strokes';
import { computeOfflineCm } from '../../../domain/puttMetrics';
import useFormatter from '../../../hooks/useFormatter';
import { formatLength } from '../../../i18n/greenText';
import { DENSE_TEXT_PROPS } from '../../denseText';
import { liePropType } from '../propTypes';

const AIM_SIDES = { '-1': 'left', 0: 'straight', 1: 'right' };

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  texts: { flex: 1, gap: 2 },
});

function AimControl({ lie, offsetDeg, idealPutt = undefined, onRotate }) {
  const { t } = useTranslation('green');
  const formatter = useFormatter();
  const offsetM = computeOfflineCm(Math.abs(offsetDeg), lie.distanceM) / 100;
  const amount = formatLength(formatter, offsetM).text;
  const detail = idealPutt
    ? t('play.idealPutt', {
        speed: formatter.formatSpeed(idealPutt.speedMps).text,
        angle: formatter.formatAngle(idealPutt.aimOffsetDeg),
      })
    : [
        t('play.puttNumber', { number: lie.puttNumber }),
        t(`falls.${describeSlope(lie).fall}`),
        formatter.formatAngle(offsetDeg),
      ].join(' · ');

  return (
    <View style={styles.row}>
      <IconButton
        variant="tonal"
        icon="chevron-back"
        label={t('play.rotateLeft')}
        onPress={() => onRotate(-1)}
      />
      <View style={styles.texts}>
        <AppText
          testID="green-aim"
          variant="title2"
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          {...DENSE_TEXT_PROPS}
        >
          {t(`play.aim.${AIM_SIDES[Math.sign(offsetDeg)]}`, { amount })}
        </AppText>
        <AppText
          variant="label"
          color={idealPutt ? 'primaryText' : 'textSecondary'}
          align="center"
          {...DENSE_TEXT_PROPS}
        >
          {detail}
        </AppText>
      </View>
      <IconButton
        variant="tonal"
        icon="chevron-forward"
        label={t('play.rotateRight')}
        onPress={() => onRotate(1)}
      />
    </View>
  );
}

AimControl.propTypes = {
  lie: liePropType.isRequired,
  offsetDeg: PropTypes.number.isRequired,
  idealPutt: PropTypes.shape({
    aimOffsetDeg: PropTypes.number.isRequired,
    speedMps: PropTypes.number.isRequired,
  }),
  onRotate: PropTypes.func.isRequired,
};

export default AimControl;
