/** The name and promise of the app over a green at dusk. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OverlayTheme } from '../../context/ThemeContext';
import AppText from '../../design-system/components/AppText';
import Chip from '../../design-system/components/Chip';
import FocusedStatusBar from '../../design-system/components/FocusedStatusBar';
import IconButton from '../../design-system/components/IconButton';
import Illustration from '../../design-system/components/Illustration';
import { radii, sizes, spacing } from '../../design-system/spacing';
import { computeDistanceM, DEFAULT_STIMP_FT } from '../../domain/puttMetrics';
import useFormatter from '../../hooks/useFormatter';
import useLayoutSize from '../../hooks/useLayoutSize';
import AppIcon from './AppIcon';

// In the units of green-dusk.svg. Each bottom includes the part that the form covers.
const SCENE = { width: 390, height: 620, holeBottom: 440, ballTop: 452, ballBottom: 524 };
const EXAMPLE_SPEED_MPS = 2;
const MIN_TALL_WINDOW_HEIGHT = 760;

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    marginBottom: -radii.sheet,
    paddingHorizontal: spacing.lg,
    paddingBottom: radii.sheet + 2 * spacing.xl,
    gap: spacing.xs,
  },
  brand: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.dense,
  },
  tallBrand: { marginVertical: spacing.dense },
  name: { flex: 1 },
  example: { position: 'absolute', left: '38%' },
});

function DuskScene() {
  const { formatSpeed, formatDistance } = useFormatter();
  const { size, onLayout } = useLayoutSize();
  const scale = size ? size.width / SCENE.width : 1;
  const visibleHeight = size ? size.height / scale : SCENE.ballBottom;
  const top = Math.max(0, SCENE.holeBottom - visibleHeight);
  const distance = formatDistance(computeDistanceM(EXAMPLE_SPEED_MPS, DEFAULT_STIMP_FT));
  return (
    <View aria-hidden style={StyleSheet.absoluteFill} onLayout={onLayout}>
      <Illustration
        name="green-dusk"
        viewBox={`0 ${top} ${SCENE.width} ${SCENE.height - top}`}
        preserveAspectRatio="xMidYMin slice"
      />
      {visibleHeight >= SCENE.ballBottom && (
        <Chip
          variant="overlay"
          label={`${formatSpeed(EXAMPLE_SPEED_MPS).text} · ${distance.text}`}
          style={[styles.example, { top: SCENE.ballTop * scale }]}
        />
      )}
    </View>
  );
}

function SignInHero({ onClose = undefined }) {
  const { t } = useTranslation('account');
  const { top } = useSafeAreaInsets();
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  return (
    <OverlayTheme>
      <View style={[styles.hero, { paddingTop: top + spacing.sm }]}>
        <FocusedStatusBar />
        <DuskScene />
        <View style={[styles.brand, isTall && styles.tallBrand]}>
          <AppIcon size={sizes.touchTarget} />
          <AppText variant="title2" style={styles.name}>
            {t('common:appName')}
          </AppText>
          {onClose && (
            <IconButton variant="tonal" icon="close" label={t('common:close')} onPress={onClose} />
          )}
        </View>
        <AppText role="heading" variant={isTall ? 'hero' : 'title1'} maxFontSizeMultiplier={1}>
          {t('signIn.title')}
        </AppText>
        <AppText>{t('signIn.subtitle')}</AppText>
      </View>
    </OverlayTheme>
  );
}

SignInHero.propTypes = {
  onClose: PropTypes.func,
};

export default SignInHero;
