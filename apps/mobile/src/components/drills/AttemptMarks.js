/**
 * A disc for each attempt, then a ring for each putt to come. While `isLive`, the next putt is
 * highlighted and only the latest row is shown.
 */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import Icon from '../../design-system/components/Icon';
import { radii } from '../../design-system/spacing';
import { fixedColors } from '../../design-system/themes';
import { formatVerdict } from '../../i18n/drillText';
import OUTCOME_STYLES from './outcomeStyles';
import { progressPropType } from './propTypes';

const STREAK_COLUMN_COUNT = 10;

const styles = StyleSheet.create({
  rows: { gap: 6 },
  row: { flexDirection: 'row', justifyContent: 'space-around' },
  mark: {
    width: 24,
    height: 24,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pending: { borderWidth: 1.5, borderColor: fixedColors.onOverlay, opacity: 0.45 },
  next: { borderWidth: 3, opacity: 1 },
});

const createRange = (length, getValue) => Array.from({ length }, (_, index) => getValue(index));

/** Returns the attempt indexes of each row. */
function listRows({ attempts, maxScore, remainingCount }, isLive) {
  const columnCount = maxScore === null ? STREAK_COLUMN_COUNT : attempts.length + remainingCount;
  const startIndexes = isLive
    ? [Math.max(0, attempts.length + 1 - columnCount)]
    : createRange(Math.ceil(attempts.length / columnCount), rowIndex => rowIndex * columnCount);
  return startIndexes.map(startIndex => createRange(columnCount, offset => startIndex + offset));
}

function AttemptMarks({ progress, isLive = false }) {
  const { t } = useTranslation('drills');
  const { colors } = useTheme();
  const { drillType, attempts, maxScore, isFinished } = progress;

  function renderMark(index) {
    if (index >= attempts.length) {
      const isPending = isLive || maxScore !== null;
      const isNext = isLive && !isFinished && index === attempts.length;
      return (
        <View
          key={index}
          style={[styles.mark, isPending && styles.pending, isNext && styles.next]}
        />
      );
    }
    const { color, icon } = OUTCOME_STYLES[attempts[index].outcome];
    return (
      <View
        key={index}
        accessible
        role="img"
        aria-label={t('attempt', {
          number: index + 1,
          outcome: formatVerdict(t, drillType, attempts[index]),
        })}
        style={[styles.mark, { backgroundColor: colors[color] }]}
      >
        <Icon name={icon} size={16} color="onMiss" />
      </View>
    );
  }

  return (
    <View style={styles.rows}>
      {listRows(progress, isLive).map(indexes => (
        <View key={indexes[0]} style={styles.row}>
          {indexes.map(renderMark)}
        </View>
      ))}
    </View>
  );
}

AttemptMarks.propTypes = {
  progress: progressPropType.isRequired,
  isLive: PropTypes.bool,
};

export default AttemptMarks;
