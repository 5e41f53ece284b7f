/** The times of the start, top and impact ticks. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../design-system/components/AppText';
import MetricValue from '../../design-system/components/MetricValue';
import { spacing } from '../../design-system/spacing';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
});

function TickTimes({ topMs, impactMs }) {
  const { t } = useTranslation('tempo');
  return (
    <View style={styles.row}>
      {Object.entries({ start: 0, top: topMs, impact: impactMs }).map(([kind, timeMs]) => (
        <View key={kind} accessible style={styles.column}>
          <AppText
            variant="label"
            align="center"
            color={kind === 'impact' ? 'primaryText' : 'onOverlayMuted'}
          >
            {t(`ticks.${kind}`)}
          </AppText>
          <MetricValue
            testID={`tick-time-${kind}`}
            value={Math.round(timeMs)}
            unit={t('common:units.ms')}
          />
        </View>
      ))}
    </View>
  );
}

TickTimes.propTypes = {
  topMs: PropTypes.number.isRequired,
  impactMs: PropTypes.number.isRequired,
};

export default TickTimes;
