/** A finding, its evidence, and the button that starts the matching drill. */

import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../design-system/components/AppText';
import Badge from '../../design-system/components/Badge';
import Button from '../../design-system/components/Button';
import Card from '../../design-system/components/Card';
import Icon from '../../design-system/components/Icon';
import createThemedStyles from '../../design-system/createThemedStyles';
import { radii, spacing } from '../../design-system/spacing';

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.dense },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.dense },
  marker: {
    width: 36,
    height: 36,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.secondary,
  },
  successMarker: { backgroundColor: colors.success },
  titles: { flex: 1 },
  cost: { alignItems: 'flex-start' },
}));

/** @param {number} [props.rank] 1 for the costliest fault; absent when the finding is no fault. */
function FindingCard({ rank = undefined, title, scope, evidence, cost = undefined, drillType }) {
  const styles = useStyles();
  const { t } = useTranslation('coaching');
  const navigation = useNavigation();
  return (
    <Card testID="finding-card" style={styles.card}>
      <View style={styles.header}>
        <View style={[styles.marker, !rank && styles.successMarker]}>
          {rank ? (
            <AppText variant="headline" color="onSecondary">
              {rank}
            </AppText>
          ) : (
            <Icon name="checkmark" color="onMiss" />
          )}
        </View>
        <View style={styles.titles}>
          <AppText role="heading" variant="headline">
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {scope}
          </AppText>
        </View>
      </View>
      <AppText variant="bodySmall">{evidence}</AppText>
      {cost && (
        <View style={styles.cost}>
          <Badge label={cost} />
        </View>
      )}
      <Button
        isCompact
        variant={rank > 1 ? 'tonal' : 'primary'}
        icon="play"
        label={t('startDrill', { drill: t(`drills:${drillType}.title`) })}
        onPress={() => navigation.navigate('Drill', { drillType })}
      />
    </Card>
  );
}

FindingCard.propTypes = {
  rank: PropTypes.number,
  title: PropTypes.string.isRequired,
  scope: PropTypes.string.isRequired,
  evidence: PropTypes.string.isRequired,
  cost: PropTypes.string,
  drillType: PropTypes.oneOf(['gate', 'ladder', 'streak']).isRequired,
};

export default FindingCard;
