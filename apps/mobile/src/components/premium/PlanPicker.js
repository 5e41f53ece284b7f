/** The store's plans with their prices, and the button that buys the selected one. */

import { useState } from 'react';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../design-system/components/AppText';
import Button from '../../design-system/components/Button';
import MetricValue from '../../design-system/components/MetricValue';
import RadioCard from '../../design-system/components/RadioCard';
import { spacing } from '../../design-system/spacing';

const MONTH_COUNTS = { year: 12, month: 1 };

const styles = StyleSheet.create({
  picker: { gap: spacing.dense },
  plans: { flexDirection: 'row', gap: spacing.sm },
  billing: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});

function PlanPicker({ products, isPurchasing, onPurchase }) {
  const { t, i18n } = useTranslation('premium');
  const [selectedProduct, setSelectedProduct] = useState(products[0]);
  const monthlyProduct = products.find(product => product.period === 'month');

  const formatPrice = ({ price, currency }) =>
    new Intl.NumberFormat(i18n.language, { style: 'currency', currency }).format(price);

  function renderBilling({ period, price, currency }) {
    const monthlyPrice = price / MONTH_COUNTS[period];
    const savingPct = monthlyProduct
      ? Math.round(100 * (1 - monthlyPrice / monthlyProduct.price))
      : 0;
    const hasSaving = savingPct > 0;
    return (
      <View style={styles.billing}>
        <AppText variant="caption" color="textSecondary">
          {hasSaving
            ? t('plans.monthlyPrice', { price: formatPrice({ price: monthlyPrice, currency }) })
            : t(`plans.${period}.billing`)}
        </AppText>
        {hasSaving && (
          <AppText variant="captionStrong" color="success">
            {t('plans.saving', { percent: savingPct })}
          </AppText>
        )}
      </View>
    );
  }

  return (
    <View style={styles.picker}>
      <View role="radiogroup" style={styles.plans}>
        {products.map(product => (
          <RadioCard
            key={product.id}
            heading={<AppText variant="label">{t(`plans.${product.period}.name`)}</AppText>}
            isSelected={product === selectedProduct}
            onPress={() => setSelectedProduct(product)}
          >
            <MetricValue size={26} value={formatPrice(product)} />
            {renderBilling(product)}
          </RadioCard>
        ))}
      </View>
      <Button
        testID="purchase-premium"
        label={t(`plans.${selectedProduct.period}.purchase`, {
          price: formatPrice(selectedProduct),
        })}
        isLoading={isPurchasing}
        onPress={() => onPurchase(selectedProduct.id)}
      />
      <AppText variant="caption" color="textSecondary" align="center">
        {t(`plans.${selectedProduct.period}.renewal`)}
      </AppText>
    </View>
  );
}

PlanPicker.propTypes = {
  products: PropTypes.arrayOf(PropTypes.object).isRequired,
  isPurchasing: PropTypes.bool.isRequired,
  onPurchase: PropTypes.func.isRequired,
};

export default PlanPicker;
