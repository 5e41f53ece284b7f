/** Selects the ball or the target, and moves it by one camera pixel per press. */

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import IconButton from '../../../design-system/components/IconButton';
import SegmentedControl from '../../../design-system/components/SegmentedControl';
import { radii } from '../../../design-system/spacing';
import { fixedColors } from '../../../design-system/themes';
import { nudgePoint } from '../../../domain/capture/aimState';
import FloatingRow from '../FloatingRow';
import { captureStorePropType } from '../propTypes';

const POINT_NAMES = ['ball', 'target'];
const DIRECTIONS = [
  { name: 'left', icon: 'chevron-back', vector: [-1, 0] },
  { name: 'up', icon: 'chevron-up', vector: [0, -1] },
  { name: 'down', icon: 'chevron-down', vector: [0, 1] },
  { name: 'right', icon: 'chevron-forward', vector: [1, 0] },
];

const styles = StyleSheet.create({
  points: { flexShrink: 1, minWidth: 112, backgroundColor: fixedColors.overlay },
  arrows: { flexDirection: 'row', borderRadius: radii.full, backgroundColor: fixedColors.overlay },
});

function NudgeBar({ store }) {
  const { t } = useTranslation('capture');
  const selectedPoint = useStore(store, state => state.aim.selectedPoint);
  const { dispatchEvent } = store.getState();

  function nudgeSelectedPoint(vector) {
    const { aim, geometry } = store.getState();
    const point = nudgePoint(aim[`${selectedPoint}Point`], vector, geometry);
    dispatchEvent({ type: `${selectedPoint}Placed`, point });
  }

  return (
    <FloatingRow>
      <SegmentedControl
        label={t('nudge.label')}
        options={POINT_NAMES.map(value => ({ value, label: t(`nudge.${value}`) }))}
        value={selectedPoint}
        onChange={pointName => dispatchEvent({ type: 'pointSelected', pointName })}
        style={styles.points}
      />
      <View style={styles.arrows}>
        {DIRECTIONS.map(({ name, icon, vector }) => (
          <IconButton
            key={name}
            variant="overlay"
            icon={icon}
            label={t(`nudge.${name}`)}
            onPress={() => nudgeSelectedPoint(vector)}
          />
        ))}
      </View>
    </FloatingRow>
  );
}

NudgeBar.propTypes = {
  store: captureStorePropType.isRequired,
};

export default NudgeBar;
