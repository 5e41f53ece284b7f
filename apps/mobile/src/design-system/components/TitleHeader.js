/** The large title of a tab's first screen; `children` are controls on its right. */

import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../spacing';
import AppText from './AppText';

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  controls: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: spacing.sm },
});

function TitleHeader({ title, children = undefined }) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="title1">
        {title}
      </AppText>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

TitleHeader.propTypes = {
  title: PropTypes.string.isRequired,
  children: PropTypes.node,
};

export default TitleHeader;
