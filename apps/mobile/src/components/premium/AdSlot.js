/** The space for an advertisement. It belongs between sessions, and premium users never see it. */

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../design-system/components/AppText';
import Button from '../../design-system/components/Button';
import createThemedStyles from '../../design-system/createThemedStyles';
import { radii, sizes, spacing } from '../../design-system/spacing';
import usePremium from '../../hooks/usePremium';

const useStyles = createThemedStyles(({ colors }) => ({
  slot: {
    minHeight: sizes.row,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radii.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));

export default function AdSlot() {
  const styles = useStyles();
  const { t } = useTranslation('premium');
  const { isPremium, openPremiumSheet } = usePremium();
  if (isPremium) {
    return null;
  }
  return (
    <View testID="ad-slot" style={styles.slot}>
      <AppText variant="caption" color="textSecondary">
        {t('advertisement')}
      </AppText>
      <Button variant="text" label={t('removeAds')} onPress={openPremiumSheet} />
    </View>
  );
}
