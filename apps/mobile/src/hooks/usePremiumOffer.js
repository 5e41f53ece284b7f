import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices, useStores } from '../context/RuntimeContext';
import useToast from './useToast';

/** Loads the store's products, and buys or restores one. A success closes the Premium sheet. */
export default function usePremiumOffer() {
  const { t } = useTranslation('premium');
  const { billing } = useServices();
  const premium = useStore(useStores().premium);
  const showToast = useToast();
  const [catalog, setCatalog] = useState({ status: 'loading' });
  const [pendingRequest, setPendingRequest] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);

  const loadProducts = useCallback(() => {
    setCatalog({ status: 'loading' });
    billing.getProducts().then(
      products => setCatalog({ status: products.length > 0 ? 'ready' : 'unavailable', products }),
      () => setCatalog({ status: 'unavailable' }),
    );
  }, [billing]);

  useEffect(loadProducts, [loadProducts]);

  async function runRequest(requestName, sendRequest) {
    setErrorMessage(null);
    setPendingRequest(requestName);
    const outcome = await sendRequest();
    setPendingRequest(null);
    if (outcome === 'granted') {
      premium.closeSheet();
      showToast({ message: t('outcomes.granted') });
    } else {
      setErrorMessage(t(`outcomes.${outcome}`));
    }
  }

  return {
    ...catalog,
    pendingRequest,
    errorMessage,
    loadProducts,
    purchaseProduct: productId => runRequest('purchase', () => premium.purchaseProduct(productId)),
    restorePurchase: () => runRequest('restore', premium.restorePurchase),
  };
}
