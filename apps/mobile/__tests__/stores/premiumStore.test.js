import createFakeBilling from '../../dev/fakes/createFakeBilling';
import createFakeLifecycle from '../../dev/fakes/createFakeLifecycle';
import createPremiumStore, { selectIsPremium } from '../../src/stores/premiumStore';

jest.useFakeTimers();

describe('premiumStore', () => {
  it('ends premium at expiresAt without a notification from the store', async () => {
    const billing = createFakeBilling();
    billing.controls.grantEntitlement(new Date(Date.now() + 90_000));
    const store = createPremiumStore({ billing, lifecycle: createFakeLifecycle() });
    store.getState().watchEntitlement();

    await jest.advanceTimersByTimeAsync(89_999);
    expect(selectIsPremium(store.getState())).toBe(true);

    await jest.advanceTimersByTimeAsync(1);
    expect(selectIsPremium(store.getState())).toBe(false);
  });

  it('asks a store that was unreachable at start-up again in the foreground', async () => {
    const billing = createFakeBilling();
    const lifecycle = createFakeLifecycle();
    billing.controls.grantEntitlement();
    billing.controls.setOutcome('unreachable');
    const store = createPremiumStore({ billing, lifecycle });
    store.getState().watchEntitlement();

    billing.controls.setOutcome('grant');
    lifecycle.controls.enterForeground();
    await jest.advanceTimersByTimeAsync(0);

    expect(selectIsPremium(store.getState())).toBe(true);
  });

  it('is premium without an entitlement when the server grants it', () => {
    const store = createPremiumStore({ billing: createFakeBilling() });

    store.getState().setGrantedByServer(true);

    expect(selectIsPremium(store.getState())).toBe(true);
  });
});
