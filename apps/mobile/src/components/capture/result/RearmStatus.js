/** Says when capture will be ready for the next putt. */

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext';
import AppText from '../../../design-system/components/AppText';
import Icon from '../../../design-system/components/Icon';
import { spacing } from '../../../design-system/spacing';
import { COUNTDOWN_SECONDS } from '../../../hooks/capture/useRearmCountdown';
import { capturePropType } from '../propTypes';

const RING = { cx: 9, cy: 9, r: 7, fill: 'none', strokeWidth: 3 };
const RING_LENGTH = 2 * Math.PI * RING.r;

const STATUS_ICONS = {
  nextBall: { name: 'scan-outline', color: 'textSecondary' },
  ballReady: { name: 'checkmark-circle', color: 'success' },
  phoneMoved: { name: 'warning', color: 'primaryText' },
  cameraFailed: { name: 'warning', color: 'primaryText' },
};

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  text: { flexShrink: 1 },
});

function getStatusKey({ hasCameraError, hasPhoneMoved, rearmTrigger, isBallReady }) {
  if (hasCameraError || hasPhoneMoved) {
    return hasCameraError ? 'cameraFailed' : 'phoneMoved';
  }
  if (rearmTrigger === 'countdown') {
    return 'countdown';
  }
  return isBallReady ? 'ballReady' : 'nextBall';
}

function RearmStatus({ capture }) {
  const { t } = useTranslation('capture');
  const { colors } = useTheme();
  const statusKey = getStatusKey(capture);
  const seconds = capture.countdownSeconds;
  return (
    <View style={styles.row}>
      {statusKey === 'countdown' ? (
        <Svg width={18} height={18}>
          <Circle {...RING} stroke={colors.surfaceMuted} />
          <Circle
            {...RING}
            stroke={colors.success}
            strokeDasharray={[(RING_LENGTH * seconds) / COUNTDOWN_SECONDS, RING_LENGTH]}
            transform={`rotate(-90 ${RING.cx} ${RING.cy})`}
          />
        </Svg>
      ) : (
        <Icon size={18} {...STATUS_ICONS[statusKey]} />
      )}
      <AppText variant="label" color="textSecondary" style={styles.text}>
        {t(`rearm.${statusKey}`, { seconds })}
      </AppText>
    </View>
  );
}

RearmStatus.propTypes = {
  capture: capturePropType.isRequired,
};

export default RearmStatus;
