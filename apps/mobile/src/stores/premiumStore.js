/** The subscription: its entitlement, purchases, and whether the Premium sheet is open. */

import { createStore } from 'zustand';
import { BillingError, INACTIVE_ENTITLEMENT } from '../services/billingService';

// Timers do not advance while the phone sleeps, so the expiry is checked again at this interval.
const EXPIRY_CHECK_INTERVAL_MS = 60_000;

export function selectIsPremium(state) {
  return state.entitlement.active || state.isGrantedByServer;
}

/**
 * @param {object} services
 * @param {import('../services/billingService').BillingService} services.billing
 */
export default function createPremiumStore({ billing, lifecycle }) {
  let expiryTimer;

  return createStore(set => {
    function applyEntitlement(entitlement) {
      clearTimeout(expiryTimer);
      const { expiresAt } = entitlement;
      const remainingMs = expiresAt ? Date.parse(expiresAt) - Date.now() : Infinity;
      const active = entitlement.active && remainingMs > 0;
      set({ entitlement: { ...entitlement, active } });
      if (active && expiresAt) {
        const delayMs = Math.min(remainingMs, EXPIRY_CHECK_INTERVAL_MS);
        expiryTimer = setTimeout(() => applyEntitlement(entitlement), delayMs);
      }
      return active;
    }

    /** @returns {Promise<'granted' | 'notFound' | 'refused' | 'unavailable'>} */
    async function requestEntitlement(sendRequest) {
      try {
        return applyEntitlement(await sendRequest()) ? 'granted' : 'notFound';
      } catch (error) {
        return error instanceof BillingError ? error.code : 'unavailable';
      }
    }

    return {
      entitlement: INACTIVE_ENTITLEMENT,
      isGrantedByServer: false,
      isSheetOpen: false,

      openSheet: () => set({ isSheetOpen: true }),
      closeSheet: () => set({ isSheetOpen: false }),
      setGrantedByServer: isGrantedByServer => set({ isGrantedByServer }),
      purchaseProduct: productId => requestEntitlement(() => billing.purchase(productId)),
      restorePurchase: () => requestEntitlement(() => billing.restore()),

      /** Follows the store's entitlement until the returned function is called. */
      watchEntitlement() {
        const refreshEntitlement = () => requestEntitlement(() => billing.getEntitlement());
        refreshEntitlement();
        const stopFunctions = [
          billing.addEntitlementListener(applyEntitlement),
          lifecycle.addForegroundListener(refreshEntitlement),
          () => clearTimeout(expiryTimer),
        ];
        return () => stopFunctions.forEach(stopListener => stopListener());
      },
    };
  });
}
