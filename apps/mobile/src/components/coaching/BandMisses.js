/** How the putts of one distance band divide into left, on line and right. */

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../design-system/components/AppText';
import { spacing } from '../../design-system/spacing';
import { MISS_SIDE_COLORS } from '../../design-system/themes';
import useFaultText from '../../hooks/progress/useFaultText';
import ProportionBar from './ProportionBar';
import { profilePropType } from './propTypes';

const styles = StyleSheet.create({
  band: { paddingVertical: spacing.dense, gap: spacing.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});

function BandMisses({ profile }) {
  const { t } = useTranslation('coaching');
  const { formatBand } = useFaultText();
  const { band, puttCount, leftMissCount, rightMissCount } = profile;
  const segments = Object.entries({
    left: leftMissCount,
    onLine: puttCount - leftMissCount - rightMissCount,
    right: rightMissCount,
  }).map(([side, sideCount]) => ({
    side,
    sideCount,
    fraction: sideCount / puttCount,
    color: MISS_SIDE_COLORS[side],
  }));

  return (
    <View accessible testID={`misses-${band}`} style={styles.band}>
      <View style={styles.line}>
        <AppText variant="label">{formatBand(band)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {puttCount > 0 ? t('common:puttCount', { count: puttCount }) : t('misses.none')}
        </AppText>
      </View>
      {puttCount > 0 && (
        <>
          <ProportionBar segments={segments} />
          <View style={styles.line}>
            {segments.map(({ side, sideCount, color }) => (
              <AppText key={side} variant="captionStrong" color={color}>
                {t(`session:sideCount.${side}`, { puttCount: sideCount })}
              </AppText>
            ))}
          </View>
        </>
      )}
    </View>
  );
}

BandMisses.propTypes = {
  profile: profilePropType.isRequired,
};

export default BandMisses;
