/** A secondary action of the bottom bar: an icon above a small label. */

import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';
import AppText from '../../../design-system/components/AppText';
import Icon from '../../../design-system/components/Icon';
import PressableScale from '../../../design-system/components/PressableScale';
import { sizes } from '../../../design-system/spacing';

const styles = StyleSheet.create({
  button: {
    minWidth: 72,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});

function CaptionedButton({ icon, label, ...pressableProps }) {
  return (
    <PressableScale aria-label={label} style={styles.button} {...pressableProps}>
      <Icon name={icon} size={24} />
      <AppText variant="captionStrong">{label}</AppText>
    </PressableScale>
  );
}

CaptionedButton.propTypes = {
  icon: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
};

export default CaptionedButton;
