import { BillingError, INACTIVE_ENTITLEMENT } from '../services/billingService';

const rejectAsUnavailable = () => Promise.reject(new BillingError('unavailable'));

/**
 * No store's billing is connected, so every request reports the store as unavailable.
 * @type {import('../services/billingService').BillingService}
 */
export default {
  getEntitlement: async () => INACTIVE_ENTITLEMENT,
  getProducts: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  addEntitlementListener: () => () => {},
};
