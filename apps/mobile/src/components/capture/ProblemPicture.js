/** An icon in a guide box on the green at dusk, above a centred title and message. */

import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import AppText from '../../design-system/components/AppText';
import Card from '../../design-system/components/Card';
import Icon from '../../design-system/components/Icon';
import Illustration from '../../design-system/components/Illustration';
import createThemedStyles from '../../design-system/createThemedStyles';
import { radii, spacing } from '../../design-system/spacing';
import useIsShortScreen from '../../hooks/useIsShortScreen';
import GuideBox from './GuideBox';

const REGULAR_SIZES = { height: 260, boxSide: 148, discSide: 88 };
const SHORT_SIZES = { height: 150, boxSide: 104, discSide: 64 };

const useStyles = createThemedStyles(({ colors }) => ({
  layer: { ...StyleSheet.absoluteFillObject, alignItems: 'center', justifyContent: 'center' },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
  texts: { paddingVertical: spacing.md, gap: spacing.sm },
}));

function ProblemPicture({ icon, title, message }) {
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  const { height, boxSide, discSide } = isShortScreen ? SHORT_SIZES : REGULAR_SIZES;
  return (
    <>
      <Card variant="overlay" padding="none" style={{ height }}>
        <Illustration name="green-dusk" viewBox="0 170 390 290" />
        <View style={styles.layer}>
          <Svg width={height} height={height}>
            <GuideBox center={[height / 2, height / 2]} side={boxSide} />
          </Svg>
        </View>
        <View style={styles.layer}>
          <View style={[styles.disc, { width: discSide, height: discSide }]}>
            <Icon name={icon} size={discSide / 2} color="onPrimary" />
          </View>
        </View>
      </Card>
      <View style={styles.texts}>
        <AppText role="heading" variant={isShortScreen ? 'title2' : 'title1'} align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
    </>
  );
}

ProblemPicture.propTypes = {
  icon: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  message: PropTypes.string.isRequired,
};

export default ProblemPicture;
