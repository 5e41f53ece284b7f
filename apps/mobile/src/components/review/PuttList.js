/** A session's putts, newest first, between `header` and the ad slot. */

import { useMemo } from 'react';
import PropTypes from 'prop-types';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../../design-system/spacing';
import AdSlot from '../premium/AdSlot';
import { puttsPropType } from './propTypes';
import PuttRow from './PuttRow';

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});

function PuttList({ putts, header }) {
  const newestFirst = useMemo(() => [...putts].reverse(), [putts]);
  return (
    <FlatList
      testID="putt-list"
      data={newestFirst}
      renderItem={({ item, index }) => (
        <PuttRow putt={item} isFirst={index === 0} isLast={index === putts.length - 1} />
      )}
      ListHeaderComponent={header}
      ListFooterComponent={AdSlot}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={styles.content}
      windowSize={7}
      // The note's sheet is a descendant: without this, its first tap only hides the keyboard.
      keyboardShouldPersistTaps="handled"
    />
  );
}

PuttList.propTypes = {
  putts: puttsPropType.isRequired,
  header: PropTypes.element.isRequired,
};

export default PuttList;
