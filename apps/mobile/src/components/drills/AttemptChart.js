/** The attempts of a Gate or Ladder drill, one column each, above their values. */

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import AppText from '../../design-system/components/AppText';
import SvgLabel from '../../design-system/components/SvgLabel';
import { spacing } from '../../design-system/spacing';
import { fixedColors } from '../../design-system/themes';
import useLayoutSize from '../../hooks/useLayoutSize';
import { formatSignedNumber } from '../../i18n/createFormatter';
import GateChart from './GateChart';
import LadderChart from './LadderChart';
import { progressPropType } from './propTypes';

const PLOT_HEIGHT = 112;
const LABEL_HEIGHT = 16;

const CHARTS = {
  gate: { Chart: GateChart, formatValue: ({ angleDeg }) => formatSignedNumber(angleDeg, 1) },
  ladder: {
    Chart: LadderChart,
    formatValue: ({ stepPct }) => (stepPct === null ? '' : formatSignedNumber(stepPct, 0)),
  },
};

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT + LABEL_HEIGHT, marginTop: spacing.xs },
});

function AttemptChart({ progress }) {
  const { t } = useTranslation('drills');
  const { size, onLayout } = useLayoutSize();
  const { drillType, attempts, remainingCount } = progress;
  const { Chart, formatValue } = CHARTS[drillType];
  const title = t(`${drillType}.chart`);
  const values = attempts.map(formatValue);
  const columnWidth = size && size.width / (attempts.length + remainingCount);
  return (
    <View accessible role="img" aria-label={`${title}: ${values.filter(Boolean).join(', ')}`}>
      <AppText variant="caption" color="onOverlayMuted">
        {title}
      </AppText>
      <View onLayout={onLayout} style={styles.plot}>
        {size && (
          <Svg {...size}>
            <Chart attempts={attempts} columnWidth={columnWidth} height={PLOT_HEIGHT} />
            {attempts.map(({ puttId }, index) => (
              <SvgLabel
                key={puttId}
                x={(index + 0.5) * columnWidth}
                y={PLOT_HEIGHT + LABEL_HEIGHT / 2}
                fill={fixedColors.onOverlayMuted}
              >
                {values[index]}
              </SvgLabel>
            ))}
          </Svg>
        )}
      </View>
    </View>
  );
}

AttemptChart.propTypes = {
  progress: progressPropType.isRequired,
};

export default AttemptChart;
