/** The scores of the front and back nine in two rows, for the share card. */

import { StyleSheet, View } from 'react-native';
import AppText from '../../../design-system/components/AppText';
import { spacing } from '../../../design-system/spacing';
import { roundPropType } from '../propTypes';
import ScoreMark from './ScoreMark';

const styles = StyleSheet.create({
  grid: {
    flex: 1,
    paddingHorizontal: spacing.dense,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'space-evenly',
    justifyContent: 'center',
  },
  cell: { width: '11%', alignItems: 'center', gap: spacing.sm },
});

function ScoreGrid({ round }) {
  return (
    <View style={styles.grid}>
      {round.holes.map(hole => (
        <View key={hole.number} style={styles.cell}>
          <AppText variant="caption" color="onTurfMuted" allowFontScaling={false}>
            {hole.number}
          </AppText>
          <ScoreMark hole={hole} size={30} variant="headline" allowFontScaling={false} />
        </View>
      ))}
    </View>
  );
}

ScoreGrid.propTypes = {
  round: roundPropType.isRequired,
};

export default ScoreGrid;
