/** The subscription's status, with Upgrade and Restore on the free plan. */

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useStores } from '../../context/RuntimeContext';
import AppText from '../../design-system/components/AppText';
import Button from '../../design-system/components/Button';
import ButtonRow from '../../design-system/components/ButtonRow';
import Card from '../../design-system/components/Card';
import { radii, spacing } from '../../design-system/spacing';
import { fixedColors } from '../../design-system/themes';
import useFormatter from '../../hooks/useFormatter';
import usePremium from '../../hooks/usePremium';
import useRestorePurchase from '../../hooks/useRestorePurchase';

const BAR_HEIGHTS = [16, 24, 32, 42, 50, 58];
const FREE_BAR_COUNT = 2;

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  bar: { width: 9, borderRadius: radii.full, backgroundColor: fixedColors.ballTrace },
  freeBar: { backgroundColor: fixedColors.onOverlay },
});

const selectExpiry = ({ entitlement }) => (entitlement.active ? entitlement.expiresAt : null);

export default function PlanCard() {
  const { t } = useTranslation('profile');
  const { formatDate } = useFormatter();
  const { isPremium, openPremiumSheet } = usePremium();
  const { restorePurchase, isRestoring } = useRestorePurchase();
  const expiresAt = useStore(useStores().premium, selectExpiry);
  const planName = isPremium ? 'premium' : 'free';

  return (
    <Card variant="overlay" style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.texts}>
          <AppText role="heading" variant="title2">
            {t(`plan.${planName}.title`)}
          </AppText>
          <AppText variant="bodySmall" color="onOverlayMuted">
            {t(`plan.${planName}.description`)}
          </AppText>
        </View>
        <View style={styles.bars}>
          {BAR_HEIGHTS.map((height, index) => (
            <View
              key={height}
              style={[
                styles.bar,
                !isPremium && index < FREE_BAR_COUNT && styles.freeBar,
                { height },
              ]}
            />
          ))}
        </View>
      </View>
      {Boolean(expiresAt) && (
        <AppText variant="label" color="success">
          {t('plan.activeUntil', { date: formatDate(expiresAt) })}
        </AppText>
      )}
      {!isPremium && (
        <ButtonRow hasEqualWidths>
          <Button isCompact label={t('plan.upgrade')} onPress={openPremiumSheet} />
          <Button
            isCompact
            variant="tonal"
            label={t('premium:restore')}
            isLoading={isRestoring}
            onPress={restorePurchase}
          />
        </ButtonRow>
      )}
    </Card>
  );
}
