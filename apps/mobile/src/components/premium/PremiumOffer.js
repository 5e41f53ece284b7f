/** The Premium sheet's content: benefits, plans, and the state of an unavailable store. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../design-system/components/Button';
import IconTile from '../../design-system/components/IconTile';
import InlineError from '../../design-system/components/InlineError';
import ListRow from '../../design-system/components/ListRow';
import Notice from '../../design-system/components/Notice';
import SkeletonLoader from '../../design-system/components/SkeletonLoader';
import { spacing } from '../../design-system/spacing';
import useIsShortScreen from '../../hooks/useIsShortScreen';
import useIsLargeText from '../../hooks/useIsLargeText';
import usePremiumOffer from '../../hooks/usePremiumOffer';
import PlanPicker from './PlanPicker';
import PremiumIllustration from './PremiumIllustration';

const BENEFIT_ICONS = { trends: 'stats-chart', export: 'film', noAds: 'eye-off' };

const styles = StyleSheet.create({
  links: {
    marginTop: -spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
});

function PremiumOffer({ onOpenDocument }) {
  const { t } = useTranslation('premium');
  const offer = usePremiumOffer();
  const isShortScreen = useIsShortScreen();
  const isLargeText = useIsLargeText();
  // Otherwise the illustration would push the prices out of view.
  const hasIllustration = !isShortScreen && !isLargeText;

  return (
    <>
      {hasIllustration && <PremiumIllustration />}
      <View>
        {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
          <ListRow
            key={benefit}
            leading={<IconTile icon={icon} size={40} />}
            title={t(`benefits.${benefit}.title`)}
            subtitle={t(`benefits.${benefit}.description`)}
          />
        ))}
      </View>
      {offer.errorMessage && <InlineError message={offer.errorMessage} />}
      {offer.status === 'loading' && <SkeletonLoader heights={[102, 88]} />}
      {offer.status === 'unavailable' && (
        <Notice
          tone="warning"
          message={t('storeUnavailable')}
          actionLabel={t('common:retry')}
          onAction={offer.loadProducts}
        />
      )}
      {offer.status === 'ready' && (
        <PlanPicker
          products={offer.products}
          isPurchasing={offer.pendingRequest === 'purchase'}
          onPurchase={offer.purchaseProduct}
        />
      )}
      <View style={styles.links}>
        <Button
          variant="text"
          label={t('restore')}
          isDisabled={offer.pendingRequest !== null}
          onPress={offer.restorePurchase}
        />
        <Button variant="text" label={t('terms')} onPress={() => onOpenDocument('terms')} />
        <Button variant="text" label={t('privacy')} onPress={() => onOpenDocument('privacy')} />
      </View>
    </>
  );
}

PremiumOffer.propTypes = {
  onOpenDocument: PropTypes.func.isRequired,
};

export default PremiumOffer;
