/** One drill on Practice home, with its personal best once it has one. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../design-system/components/AppText';
import Card from '../../design-system/components/Card';
import Icon from '../../design-system/components/Icon';
import PressableScale from '../../design-system/components/PressableScale';
import { spacing } from '../../design-system/spacing';
import usePersonalBest from '../../hooks/drills/usePersonalBest';
import DrillIllustration from './DrillIllustration';
import { drillTypePropType } from './propTypes';

const styles = StyleSheet.create({
  column: { flex: 1 },
  card: { flexGrow: 1 },
  illustration: { aspectRatio: 114 / 72 },
  texts: { padding: spacing.dense, paddingTop: 10, paddingRight: spacing.xs, gap: 2 },
  best: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});

function DrillCard({ drillType, onPress }) {
  const { t } = useTranslation('drills');
  const { bestScore } = usePersonalBest(drillType);
  const skill = t(`${drillType}.skill`);
  const best = bestScore > 0 && t('best.short', { score: bestScore });
  return (
    <PressableScale
      testID={`drill-${drillType}`}
      aria-label={[t(`${drillType}.title`), skill, best].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.column}
    >
      <Card padding="none" style={styles.card}>
        <DrillIllustration drillType={drillType} style={styles.illustration} />
        <View style={styles.texts}>
          <AppText variant="label">{t(`${drillType}.name`)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {skill}
          </AppText>
          {best && (
            <View style={styles.best}>
              <Icon name="trophy" size={12} color="primaryText" />
              <AppText variant="captionStrong" color="primaryText">
                {best}
              </AppText>
            </View>
          )}
        </View>
      </Card>
    </PressableScale>
  );
}

DrillCard.propTypes = {
  drillType: drillTypePropType.isRequired,
  onPress: PropTypes.func.isRequired,
};

export default DrillCard;
