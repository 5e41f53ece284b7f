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
import useSessionDetails from '../../hooks/progress/useSessionDetails';
import useFormatter from '../../hooks/useFormatter';
import DispersionPlot from '../review/DispersionPlot';
import describeSession from './describeSession';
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
  texts: { flex: 1, minHeight: 36, marginLeft: spacing.xs, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});

const preventLineBreaks = text => text.replace(/ /g, '\u00A0');

function SessionRow({ session }) {
  const { t } = useTranslation('progress');
  const formatter = useFormatter();
  const navigation = useNavigation();
  const { data: details } = useSessionDetails(session);
  const description = details && describeSession({ session, ...details }, { t, formatter });
  const isGreen = session.kind === 'green';

  const openSummary = () =>
    navigation.navigate(isGreen ? 'RoundSummary' : 'SessionSummary', { sessionId: session.id });

  return (
    <PressableScale testID="session-row" onPress={openSummary} style={styles.row}>
      {isGreen ? (
        <View style={styles.greenTile}>
          <Icon name="golf" color="onOverlay" />
        </View>
      ) : (
        <DispersionPlot putts={details?.putts ?? []} variant="thumbnail" />
      )}
      <View testID={`session-row-${session.id}`} style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText variant="label">{formatter.formatDay(session.startedAt)}</AppText>
          {description?.meanMiss && <DirectionLabel {...description.meanMiss} />}
          {description?.score && <AppText variant="label">{description.score}</AppText>}
        </View>
        <AppText variant="caption" color="textSecondary">
          {description?.facts.map(preventLineBreaks).join(' · ')}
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
