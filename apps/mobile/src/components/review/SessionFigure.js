/** One statistic of a session: its label, its value and an optional caption. */

import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import AppText from '../../design-system/components/AppText';
import DirectionLabel from '../../design-system/components/DirectionLabel';
import MetricValue from '../../design-system/components/MetricValue';
import { stylePropType } from '../../design-system/propTypes';
import { MISS_SIDE_COLORS } from '../../design-system/themes';

const styles = StyleSheet.create({
  // A value is as tall without a unit as with one, so that neighbouring captions align.
  value: { marginTop: 3, minHeight: 26 },
});

function SessionFigure({ name, figure, caption = null, style = undefined }) {
  const { label, value, unit, side } = figure;
  return (
    <View accessible testID={`figure-${name}`} style={style}>
      <AppText variant="caption" color="textSecondary">
        {label} {side && <DirectionLabel variant="captionStrong" side={side} />}
      </AppText>
      <MetricValue
        size={22}
        value={value}
        unit={unit}
        color={MISS_SIDE_COLORS[side]}
        style={styles.value}
      />
      {caption && (
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      )}
    </View>
  );
}

SessionFigure.propTypes = {
  name: PropTypes.string.isRequired,
  figure: PropTypes.shape({
    label: PropTypes.string.isRequired,
    value: PropTypes.string.isRequired,
    unit: PropTypes.string,
    side: PropTypes.oneOf(['left', 'right']),
  }).isRequired,
  caption: PropTypes.string,
  style: stylePropType,
};

export default SessionFigure;
