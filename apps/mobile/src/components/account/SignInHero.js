/** The name and promise of the app over a green at dusk. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OverlayTheme } from '../../context/ThemeContext';
import AppIcon from '../../design-system/components/AppIcon';
import AppText from '../../design-system/components/AppText';
import FocusedStatusBar from '../../design-system/components/FocusedStatusBar';
import IconButton from '../../design-system/components/IconButton';
import { radii, sizes, spacing } from '../../design-system/spacing';
import useIsShortScreen from '../../hooks/useIsShortScreen';
import DuskScene from './DuskScene';

// Keeps the text above the bright horizon.
const MIN_SCENE_HEIGHT = 148;

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    marginBottom: -radii.sheet,
    paddingHorizontal: spacing.lg,
    paddingBottom: radii.sheet + MIN_SCENE_HEIGHT,
    gap: spacing.xs,
  },
  brand: {
    minHeight: sizes.touchTarget,
    marginBottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.dense,
  },
  tallBrand: { marginTop: spacing.dense, marginBottom: spacing.dense },
  name: { flex: 1 },
});

function SignInHero({ onClose = undefined }) {
  const { t } = useTranslation('account');
  const { top } = useSafeAreaInsets();
  const isTall = !useIsShortScreen();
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
        <AppText maxFontSizeMultiplier={1}>{t('signIn.subtitle')}</AppText>
      </View>
    </OverlayTheme>
  );
}

SignInHero.propTypes = {
  onClose: PropTypes.func,
};

export default SignInHero;
