/** One session of a list. It reads its own putts, so a long list holds only the visible ones. */

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../design-system/components/AppText';
import DirectionLabel from '../../design-system/components/DirectionLabel';
import Icon from '../../design-system/components/Icon';
import PressableScale from '../../design-system/components/PressableScale';
import { radii, spacing } from '../../design-system/spacing';
import { fixedColors } from '../../design-system/themes';
import { getMissSide } from '../../domain/puttMetrics';
import { summarizePutts } from '../../domain/statistics';
import useSessionDetails from '../../hooks/progress/useSessionDetails';
import useFormatter from '../../hooks/useFormatter';
import formatTargetRange from '../../i18n/formatTargetRange';
import DispersionPlot from '../review/DispersionPlot';
import { sessionPropType } from './propTypes';

export const SESSION_ROW_HEIGHT = 62;

const styles = StyleSheet.create({
  row: {
    minHeight: SESSION_ROW_HEIGHT,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  greenTile: {
    width: 42,
    height: 42,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: fixedColors.turf500,
  },
  texts: { flex: 1, marginLeft: spacing.xs, gap: 2 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});

function SessionRow({ session }) {
  const { t } = useTranslation('progress');
  const formatter = useFormatter();
  const navigation = useNavigation();
  const { data: details } = useSessionDetails(session);
  const putts = details?.putts ?? [];
  const { puttCount, offlineCm, targetDistanceRangeM } = summarizePutts(putts);
  const isGreen = session.kind === 'green';
  const hasMetrics = !isGreen && puttCount > 0;

  function getSessionName() {
    if (isGreen) {
      return t(`sessions.green.${details?.round?.mode ?? 'unknown'}`);
    }
    return session.drillType
      ? t(`sessions.drills.${session.drillType}`)
      : formatter.formatDate(session.startedAt, 'time');
  }

  const subtitleParts = [
    getSessionName(),
    details && t('common:puttCount', { count: puttCount }),
    hasMetrics && formatTargetRange(targetDistanceRangeM, formatter),
  ];

  const openSummary = () =>
    navigation.navigate(isGreen ? 'RoundSummary' : 'SessionSummary', { sessionId: session.id });

  return (
    <PressableScale testID="session-row" onPress={openSummary} style={styles.row}>
      {isGreen ? (
        <View style={styles.greenTile}>
          <Icon name="golf" color="onOverlay" />
        </View>
      ) : (
        <DispersionPlot putts={putts} variant="thumbnail" />
      )}
      <View testID={`session-row-${session.id}`} style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText variant="label">{formatter.formatDay(session.startedAt)}</AppText>
          {hasMetrics && (
            <DirectionLabel
              side={getMissSide(offlineCm.mean)}
              amount={formatter.formatOffset(offlineCm.mean).text}
            />
          )}
        </View>
        <AppText variant="caption" color="textSecondary">
          {subtitleParts.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </PressableScale>
  );
}

SessionRow.propTypes = {
  session: sessionPropType.isRequired,
};

export default SessionRow;
