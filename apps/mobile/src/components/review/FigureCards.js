/** A session's tempo, and its mean absolute offline, in which left and right do not cancel. */

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../design-system/components/Card';
import { spacing } from '../../design-system/spacing';
import useFormatter from '../../hooks/useFormatter';
import { formatTempoRatio } from '../../i18n/createFormatter';
import { summaryPropType } from './propTypes';
import SessionFigure from './SessionFigure';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  card: { flex: 1 },
});

function formatTempo(tempo, t) {
  if (!tempo) {
    return { value: '–', caption: t('tempo.notMeasured') };
  }
  return {
    value: formatTempoRatio(tempo.ratio),
    caption: t('tempo.times', {
      backstrokeMs: Math.round(tempo.backstrokeMs.mean),
      forwardMs: Math.round(tempo.forwardMs.mean),
    }),
  };
}

function FigureCards({ summary }) {
  const { t } = useTranslation('session');
  const { formatOffset } = useFormatter();
  const figures = {
    tempo: formatTempo(summary.tempo, t),
    meanMiss: { ...formatOffset(summary.meanAbsoluteOfflineCm), caption: t('meanMiss.caption') },
  };
  return (
    <View style={styles.row}>
      {Object.entries(figures).map(([name, { caption, ...figure }]) => (
        <Card key={name} padding="dense" style={styles.card}>
          <SessionFigure
            name={name}
            figure={{ ...figure, label: t(`${name}.label`) }}
            caption={caption}
          />
        </Card>
      ))}
    </View>
  );
}

FigureCards.propTypes = {
  summary: summaryPropType.isRequired,
};

export default FigureCards;
