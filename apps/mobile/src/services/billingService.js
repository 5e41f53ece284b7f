/**
 * The interface that a store's billing implements.
 *
 * @typedef {{id: string, active: boolean, expiresAt: string | null}} Entitlement
 * @typedef {{id: string, period: 'year' | 'month', price: number, currency: string}} Product
 *
 * @typedef {object} BillingService Each promise rejects with a BillingError.
 * @property {() => Promise<Entitlement>} getEntitlement
 * @property {() => Promise<Product[]>} getProducts
 * @property {(productId: string) => Promise<Entitlement>} purchase
 * @property {() => Promise<Entitlement>} restore
 * @property {(listener: (entitlement: Entitlement) => void) => () => void} addEntitlementListener
 *   Returns the function that removes the listener.
 */

/** @type {Entitlement} */
export const INACTIVE_ENTITLEMENT = { id: 'premium', active: false, expiresAt: null };

export class BillingError extends Error {
  /** @param {'refused' | 'unavailable'} code */
  constructor(code) {
    super(`Billing request failed with code "${code}"`);
    this.code = code;
  }
}
