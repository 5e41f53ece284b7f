/** The capture state, in letters that can be read from the ball. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import AppText from '../../design-system/components/AppText';
import { radii, spacing } from '../../design-system/spacing';
import { typography } from '../../design-system/typography';
import useFormatter from '../../hooks/useFormatter';
import { DENSE_TEXT_PROPS } from '../denseText';
import { capturePropType } from './propTypes';
import getStatusColors from './statusColors';

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.dense,
    paddingTop: spacing.sm,
    paddingBottom: spacing.dense,
    borderRadius: radii.card,
  },
  // Every state's banner is as tall as that of `armed`, so the camera above keeps its size.
  word: { justifyContent: 'center' },
  longWord: { fontSize: 52, lineHeight: 64 },
});

function StatusBanner({ capture, isCompact }) {
  const { t } = useTranslation('capture');
  const { colors, controlEdge } = useTheme();
  const { formatTargetDistance } = useFormatter();
  const variant = isCompact ? 'hero' : 'display';
  const isLongWord = variant === 'display' && capture.status !== 'armed';
  const { background, content } = getStatusColors(capture.status);
  const stateKey = capture.reason ?? capture.status;
  return (
    <View accessible style={[styles.banner, controlEdge, { backgroundColor: colors[background] }]}>
      <View style={[styles.word, { height: typography[variant].lineHeight }]}>
        <AppText
          variant={variant}
          style={isLongWord ? styles.longWord : undefined}
          color={content}
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          allowFontScaling={false}
        >
          {t(`status.${stateKey}`)}
        </AppText>
      </View>
      <AppText variant="headline" color={content} align="center" {...DENSE_TEXT_PROPS}>
        {t(`statusHint.${stateKey}`, {
          index: capture.nextPuttIndex,
          distance: formatTargetDistance(capture.targetDistanceM).text,
          context: capture.hasHole ? undefined : 'noHole',
        })}
      </AppText>
    </View>
  );
}

StatusBanner.propTypes = {
  capture: capturePropType.isRequired,
  isCompact: PropTypes.bool.isRequired,
};

export default StatusBanner;
