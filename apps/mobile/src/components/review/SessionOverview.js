/** The cards above a session's putt list. */

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../design-system/components/Card';
import EmptyState from '../../design-system/components/EmptyState';
import SectionHeader from '../../design-system/components/SectionHeader';
import { spacing } from '../../design-system/spacing';
import DrillResultCard from '../drills/DrillResultCard';
import DispersionCard from './DispersionCard';
import FigureCards from './FigureCards';
import NoteCard from './NoteCard';
import { puttsPropType, sessionPropType, summaryPropType } from './propTypes';

const styles = StyleSheet.create({
  cards: { gap: spacing.sm, paddingBottom: spacing.sm },
});

function SessionOverview({ session, putts, summary }) {
  const { t } = useTranslation('session');
  return (
    <View style={styles.cards}>
      {session.drillType && <DrillResultCard session={session} putts={putts} />}
      {summary.puttCount > 0 ? (
        <>
          <DispersionCard putts={putts} summary={summary} />
          <FigureCards summary={summary} />
        </>
      ) : (
        <Card padding="none">
          <EmptyState
            icon="eye-off-outline"
            title={t('unmeasured.title')}
            message={t('unmeasured.message')}
          />
        </Card>
      )}
      <NoteCard session={session} />
      {putts.length > 0 && <SectionHeader title={t('putts')} />}
    </View>
  );
}

SessionOverview.propTypes = {
  session: sessionPropType.isRequired,
  putts: puttsPropType.isRequired,
  summary: summaryPropType.isRequired,
};

export default SessionOverview;
