/** A round's putts, newest first, each with a link to its replay. */

import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../design-system/components/AppText';
import Button from '../../../design-system/components/Button';
import ListCard from '../../../design-system/components/ListCard';
import ListRow from '../../../design-system/components/ListRow';
import SectionHeader from '../../../design-system/components/SectionHeader';
import useFormatter from '../../../hooks/useFormatter';
import { formatLength } from '../../../i18n/greenText';
import { strokePropType } from '../propTypes';

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 30;

const styles = StyleSheet.create({
  outcome: { maxWidth: '45%' },
});

function StrokeRow({ stroke, mode }) {
  const { lie, putt, rollOut } = stroke;
  const { t } = useTranslation('green');
  const formatter = useFormatter();
  const navigation = useNavigation();
  const distance = formatter.formatTargetDistance(lie.distanceM).text;
  const speed = formatter.formatSpeed(putt.speedMps).text;
  const amount = formatLength(formatter, rollOut.missDistanceM).text;
  return (
    <ListRow
      hasChevron
      title={t(`modes.${mode}.puttRow`, { ...lie, distance })}
      subtitle={`${speed} · ${formatter.formatAngle(putt.startAngleDeg)}`}
      trailing={
        <AppText
          variant="label"
          align="right"
          color={rollOut.isHoled ? 'success' : 'textSecondary'}
          style={styles.outcome}
        >
          {rollOut.isHoled ? t('result.holed') : t('summary.missedBy', { amount })}
        </AppText>
      }
      onPress={() => navigation.navigate('Replay', { puttId: putt.id })}
    />
  );
}

StrokeRow.propTypes = {
  stroke: strokePropType.isRequired,
  mode: PropTypes.string.isRequired,
};

function StrokeList({ strokes, mode }) {
  const { t } = useTranslation('green');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <>
      <SectionHeader title={t('putts')} />
      <ListCard>
        {strokes
          .slice(-rowCount)
          .reverse()
          .map(stroke => (
            <StrokeRow key={stroke.putt.id} stroke={stroke} mode={mode} />
          ))}
      </ListCard>
      {rowCount < strokes.length && (
        <Button
          variant="text"
          label={t('summary.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

StrokeList.propTypes = {
  strokes: PropTypes.arrayOf(strokePropType).isRequired,
  mode: PropTypes.string.isRequired,
};

export default StrokeList;
