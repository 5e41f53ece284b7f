/** Live checks of the phone's position, then what to change or the accuracy to expect. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';
import AppText from '../../../design-system/components/AppText';
import Icon from '../../../design-system/components/Icon';
import { radii, spacing } from '../../../design-system/spacing';
import useFormatter from '../../../hooks/useFormatter';
import { DENSE_TEXT_PROPS } from '../../denseText';

const TONES = {
  unknown: { icon: 'ellipse-outline', color: 'textSecondary', background: 'surfaceMuted' },
  ok: { icon: 'checkmark-circle', color: 'success', background: 'successContainer' },
  problem: { icon: 'warning', color: 'primaryText', background: 'primaryContainer' },
};

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '31%',
    padding: spacing.sm,
    borderRadius: radii.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  // Two lines high, so that a changing message does not resize the camera above it.
  advice: { minHeight: 36, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  adviceText: { flex: 1 },
});

const findProblem = checks => checks.find(check => check?.problem)?.problem;

function CheckTile({ label, checks, okValue = undefined }) {
  const { t } = useTranslation('capture');
  const { colors, controlEdge } = useTheme();
  const problem = findProblem(checks);
  const isKnown = checks.some(check => check?.isOk);
  const tone = problem ? TONES.problem : TONES[isKnown ? 'ok' : 'unknown'];
  const knownValue = isKnown ? okValue : '—';
  return (
    <View
      accessible
      style={[styles.tile, controlEdge, { backgroundColor: colors[tone.background] }]}
    >
      <Icon name={tone.icon} size={20} color={tone.color} />
      <View>
        <AppText variant="caption" color="textSecondary" {...DENSE_TEXT_PROPS}>
          {label}
        </AppText>
        <AppText variant="label" {...DENSE_TEXT_PROPS}>
          {problem ? t(`framing.values.${problem}`) : knownValue}
        </AppText>
      </View>
    </View>
  );
}

CheckTile.propTypes = {
  label: PropTypes.string.isRequired,
  checks: PropTypes.arrayOf(PropTypes.object).isRequired,
  okValue: PropTypes.string,
};

/** Rounds up, so that the text never promises more than the estimate. */
function describeAccuracy(t, accuracy) {
  if (!accuracy) {
    return t('framing.accuracyUnknown');
  }
  return t('framing.accuracy', {
    angle: (Math.ceil(10 * accuracy.angleDeg) / 10).toFixed(1),
    speed: Math.ceil(accuracy.speedPct),
  });
}

function FramingChecklist({ assessment = null, ballRangeM = undefined }) {
  const { t } = useTranslation('capture');
  const { formatTargetDistance } = useFormatter();
  const { checks = {}, accuracy } = assessment ?? {};
  // A target problem comes first, because it can disable Start.
  const problem = findProblem([checks.target, ...Object.values(checks)]);
  const adviceColor = problem ? 'primaryText' : 'textSecondary';
  return (
    <>
      <View style={styles.tiles}>
        <CheckTile
          label={t('framing.distance')}
          checks={[checks.ballSize]}
          okValue={ballRangeM && formatTargetDistance(ballRangeM).text}
        />
        <CheckTile label={t('framing.light')} checks={[checks.light]} okValue={t('framing.good')} />
        <CheckTile
          label={t('framing.phone')}
          checks={[checks.steadiness, checks.viewingAngle]}
          okValue={t('framing.steady')}
        />
      </View>
      <View style={styles.advice}>
        <Icon name={problem ? 'warning' : 'locate'} size={20} color={adviceColor} />
        <AppText
          testID="framing-advice"
          variant="label"
          color={adviceColor}
          style={styles.adviceText}
          {...DENSE_TEXT_PROPS}
        >
          {problem ? t(`framing.advice.${problem}`) : describeAccuracy(t, accuracy)}
        </AppText>
      </View>
    </>
  );
}

FramingChecklist.propTypes = {
  assessment: PropTypes.shape({ checks: PropTypes.object, accuracy: PropTypes.object }),
  ballRangeM: PropTypes.number,
};

export default FramingChecklist;
