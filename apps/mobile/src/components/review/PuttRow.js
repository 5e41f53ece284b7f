/** One putt of a session's list; it opens the replay. Consecutive rows join into one card. */

import { memo } from 'react';
import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../design-system/components/AppText';
import DirectionLabel from '../../design-system/components/DirectionLabel';
import Divider from '../../design-system/components/Divider';
import Icon from '../../design-system/components/Icon';
import PressableScale from '../../design-system/components/PressableScale';
import createThemedStyles from '../../design-system/createThemedStyles';
import { radii, spacing } from '../../design-system/spacing';
import { getMissSide } from '../../domain/puttMetrics';
import useFormatter from '../../hooks/useFormatter';
import { puttPropType } from './propTypes';

const useStyles = createThemedStyles(({ colors, cardEdge: { borderWidth, borderColor } }) => ({
  segment: {
    paddingHorizontal: spacing.md,
    borderColor,
    borderLeftWidth: borderWidth,
    borderRightWidth: borderWidth,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: borderWidth,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomWidth: borderWidth,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  row: {
    minHeight: 48,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  values: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.dense },
  index: { minWidth: 28, fontVariant: ['tabular-nums'] },
  speed: { minWidth: 66, fontVariant: ['tabular-nums'] },
  angle: { fontVariant: ['tabular-nums'] },
  outcome: { marginLeft: 'auto', marginRight: spacing.xs },
}));

function describePutt(putt, t, { formatAngle, formatOffset, formatSpeed }) {
  if (putt.status === 'failed') {
    return [t('putt.failed'), t('putt.notCounted')];
  }
  const amount = formatOffset(putt.offlineCm).text;
  return [
    formatSpeed(putt.speedMps).text,
    formatAngle(putt.startAngleDeg),
    t(`common:directionSpoken.${getMissSide(putt.offlineCm)}`, { amount }),
  ];
}

function PuttRow({ putt, isFirst, isLast }) {
  const styles = useStyles();
  const { t } = useTranslation('session');
  const formatter = useFormatter();
  const navigation = useNavigation();
  const title = t('putt.title', { index: putt.index });
  const isFailed = putt.status === 'failed';
  const hasClip = Boolean(putt.clipLocalUri || putt.clipRemoteKey);

  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      <PressableScale
        testID={`putt-row-${putt.index}`}
        aria-label={[title, ...describePutt(putt, t, formatter)].join(', ')}
        onPress={() => navigation.navigate('Replay', { puttId: putt.id })}
        style={styles.row}
      >
        <AppText variant="label" color="textSecondary" style={styles.index}>
          {putt.index}
        </AppText>
        {isFailed ? (
          <View style={styles.values}>
            <AppText variant="label">{t('putt.failed')}</AppText>
            <AppText variant="label" color="textSecondary" style={styles.outcome}>
              {t('putt.notCounted')}
            </AppText>
          </View>
        ) : (
          <View style={styles.values}>
            <AppText variant="label" style={styles.speed}>
              {formatter.formatSpeed(putt.speedMps).text}
            </AppText>
            <AppText variant="label" style={styles.angle}>
              {formatter.formatAngle(putt.startAngleDeg)}
            </AppText>
            <DirectionLabel
              side={getMissSide(putt.offlineCm)}
              amount={formatter.formatOffset(putt.offlineCm).text}
              style={styles.outcome}
            />
          </View>
        )}
        <Icon
          name={hasClip ? 'play-circle-outline' : 'chevron-forward'}
          color={hasClip ? 'textPrimary' : 'textSecondary'}
        />
      </PressableScale>
    </View>
  );
}

PuttRow.propTypes = {
  putt: puttPropType.isRequired,
  isFirst: PropTypes.bool.isRequired,
  isLast: PropTypes.bool.isRequired,
};

export default memo(PuttRow);
