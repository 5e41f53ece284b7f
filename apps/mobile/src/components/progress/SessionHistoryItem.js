/** A session's card in the history, under a heading when it is the newest of its month. */

import { memo } from 'react';
import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import Card from '../../design-system/components/Card';
import SectionHeader from '../../design-system/components/SectionHeader';
import { spacing } from '../../design-system/spacing';
import useFormatter from '../../hooks/useFormatter';
import { sessionPropType } from './propTypes';
import SessionRow from './SessionRow';

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.sm, gap: spacing.sm },
});

function SessionHistoryItem({ session, hasMonthHeading }) {
  const { formatDate } = useFormatter();
  return (
    <View style={styles.item}>
      {hasMonthHeading && <SectionHeader title={formatDate(session.startedAt, 'monthYear')} />}
      <Card padding="horizontal">
        <SessionRow session={session} />
      </Card>
    </View>
  );
}

SessionHistoryItem.propTypes = {
  session: sessionPropType.isRequired,
  hasMonthHeading: PropTypes.bool.isRequired,
};

export default memo(SessionHistoryItem);
