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

const MONTHS_PER_YEAR = 12;

const styles = StyleSheet.create({
  picker: { gap: spacing.dense },
  plans: { flexDirection: 'row', gap: spacing.sm },
});

function PlanPicker({ products, isPurchasing, onPurchase }) {
  const { t, i18n } = useTranslation('premium');
  const [selectedProduct, setSelectedProduct] = useState(products[0]);
  const monthlyProduct = products.find(product => product.period === 'month');

  const formatPrice = ({ price, currency }) =>
    new Intl.NumberFormat(i18n.language, { style: 'currency', currency }).format(price);

  function describeBilling({ period, price, currency }) {
    if (period === 'month' || !monthlyProduct) {
      return t(`plans.${period}.billing`);
    }
    const monthlyPrice = price / MONTHS_PER_YEAR;
    return t('plans.year.saving', {
      price: formatPrice({ price: monthlyPrice, currency }),
      percent: Math.round(100 * (1 - monthlyPrice / monthlyProduct.price)),
    });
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
            <MetricValue value={formatPrice(product)} />
            <AppText variant="caption" color="textSecondary">
              {describeBilling(product)}
            </AppText>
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
