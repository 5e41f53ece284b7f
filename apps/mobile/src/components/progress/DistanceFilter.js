/** A scrolling row of the target distances that were practised; a null `value` means all. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Chip from '../../design-system/components/Chip';
import { spacing } from '../../design-system/spacing';
import useFormatter from '../../hooks/useFormatter';

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -spacing.md, marginBottom: -spacing.xs },
  chips: { paddingHorizontal: spacing.md, gap: spacing.sm },
});

function DistanceFilter({ distancesM, value = null, onChange }) {
  const { t } = useTranslation('progress');
  const { formatTargetDistance } = useFormatter();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('filter.label')}
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {[null, ...distancesM].map(distanceM => (
        <Chip
          key={String(distanceM)}
          role="radio"
          aria-checked={distanceM === value}
          label={distanceM === null ? t('filter.all') : formatTargetDistance(distanceM).text}
          variant={distanceM === value ? 'selected' : 'surface'}
          onPress={() => onChange(distanceM)}
        />
      ))}
    </ScrollView>
  );
}

DistanceFilter.propTypes = {
  distancesM: PropTypes.arrayOf(PropTypes.number).isRequired,
  value: PropTypes.number,
  onChange: PropTypes.func.isRequired,
};

export default DistanceFilter;
