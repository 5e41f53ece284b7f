/** Where a practice round's putts finished, and each putt with a link to its replay. */

import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../design-system/components/AppText';
import Button from '../../../design-system/components/Button';
import Card from '../../../design-system/components/Card';
import ListCard from '../../../design-system/components/ListCard';
import ListRow from '../../../design-system/components/ListRow';
import SectionHeader from '../../../design-system/components/SectionHeader';
import useFormatter from '../../../hooks/useFormatter';
import { formatLength } from '../../../i18n/greenText';
import { strokePropType } from '../propTypes';
import FinishMap from './FinishMap';

const MAP_SIZE = { width: 320, height: 220 };
const PAGE_SIZE = 30;

const styles = StyleSheet.create({
  map: { alignItems: 'center' },
  outcome: { maxWidth: '45%' },
});

function StrokeRow({ stroke: { lie, putt, rollOut } }) {
  const { t } = useTranslation('green');
  const formatter = useFormatter();
  const navigation = useNavigation();
  const distance = formatter.formatTargetDistance(lie.distanceM).text;
  const amount = formatLength(formatter, rollOut.missDistanceM).text;
  return (
    <ListRow
      hasChevron
      title={t('summary.puttRow', { number: lie.puttNumber, distance })}
      subtitle={`${formatter.formatSpeed(putt.speedMps).text} · ${formatter.formatAngle(putt.startAngleDeg)}`}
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
};

function PracticeDetails({ strokes }) {
  const { t } = useTranslation('green');
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return (
    <>
      <SectionHeader title={t('summary.misses')} />
      <Card variant="turf" padding="none" style={styles.map}>
        <FinishMap strokes={strokes} {...MAP_SIZE} />
      </Card>
      <SectionHeader title={t('putts')} />
      <ListCard>
        {strokes
          .slice(-rowCount)
          .reverse()
          .map(stroke => (
            <StrokeRow key={stroke.putt.id} stroke={stroke} />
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

PracticeDetails.propTypes = {
  strokes: PropTypes.arrayOf(strokePropType).isRequired,
};

export default PracticeDetails;
