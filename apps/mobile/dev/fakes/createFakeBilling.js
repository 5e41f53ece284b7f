import { addMonths } from 'date-fns/addMonths';
import { BillingError, INACTIVE_ENTITLEMENT } from '../../src/services/billingService';
import createListenerSet from './createListenerSet';

const PRODUCTS = [
  { id: 'premium.yearly', period: 'year', price: 29.99, currency: 'USD' },
  { id: 'premium.monthly', period: 'month', price: 4.99, currency: 'USD' },
];
const PERIOD_MONTHS = { year: 12, month: 1 };

/** A store that grants or refuses a purchase, is unreachable, or expires the subscription. */
export default function createFakeBilling(entries = new Map()) {
  const { addListener, notifyListeners } = createListenerSet();
  let outcome = 'grant';

  const readEntitlement = () =>
    JSON.parse(entries.get('entitlement') ?? null) ?? INACTIVE_ENTITLEMENT;

  function writeEntitlement(active, expiryDate) {
    const entitlement = { ...INACTIVE_ENTITLEMENT, active, expiresAt: expiryDate.toISOString() };
    entries.set('entitlement', JSON.stringify(entitlement));
    notifyListeners(entitlement);
    return entitlement;
  }

  async function sendRequest(getResponse) {
    if (outcome === 'unreachable') {
      throw new BillingError('unavailable');
    }
    return getResponse();
  }

  function purchaseProduct(productId) {
    if (outcome === 'refuse') {
      throw new BillingError('refused');
    }
    const { period } = PRODUCTS.find(product => product.id === productId);
    return writeEntitlement(true, addMonths(new Date(), PERIOD_MONTHS[period]));
  }

  return {
    getEntitlement: () => sendRequest(readEntitlement),
    getProducts: () => sendRequest(() => PRODUCTS),
    purchase: productId => sendRequest(() => purchaseProduct(productId)),
    restore: () => sendRequest(readEntitlement),
    addEntitlementListener: addListener,
    controls: {
      /** @param {'grant' | 'refuse' | 'unreachable'} nextOutcome */
      setOutcome(nextOutcome) {
        outcome = nextOutcome;
      },
      grantEntitlement: (expiryDate = addMonths(new Date(), 1)) =>
        writeEntitlement(true, expiryDate),
      expireEntitlement: () => writeEntitlement(false, new Date()),
    },
  };
}
