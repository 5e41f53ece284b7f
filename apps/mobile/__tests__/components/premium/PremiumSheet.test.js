import { act, fireEventAsync, screen } from '@testing-library/react-native';
import createFakeServices from '../../../dev/fakes/createFakeServices';
import AdSlot from '../../../src/components/premium/AdSlot';
import PremiumSheet from '../../../src/components/premium/PremiumSheet';
import { renderWithProviders } from '../../../test/renderHelpers';

jest.useFakeTimers();

const pressText = async text => fireEventAsync.press(await screen.findByText(text));

async function openSheet(outcome, services = createFakeServices()) {
  services.billing.controls.setOutcome(outcome);
  await renderWithProviders(
    <>
      <AdSlot />
      <PremiumSheet />
    </>,
    { services },
  );
  await pressText('Remove ads');
  return services.billing.controls;
}

describe('PremiumSheet', () => {
  it("derives the yearly saving from the store's prices", async () => {
    await openSheet('grant');

    expect(screen.getByText('$2.50 a month')).toBeOnTheScreen();
    expect(screen.getByText('50% off')).toBeOnTheScreen();
  });

  it('claims no saving for a year that costs more than twelve months', async () => {
    const services = createFakeServices();
    services.billing.getProducts = async () => [
      { id: 'yearly', period: 'year', price: 15, currency: 'USD' },
      { id: 'monthly', period: 'month', price: 1, currency: 'USD' },
    ];

    await openSheet('grant', services);

    expect(screen.getByText('Billed yearly')).toBeOnTheScreen();
    expect(screen.queryByText(/% off/)).toBeNull();
  });

  it('offers the price of the selected plan', async () => {
    await openSheet('grant');

    await pressText('Monthly');

    expect(screen.getByText('Upgrade for $4.99 a month')).toBeOnTheScreen();
  });

  it('removes the ad after a purchase', async () => {
    await openSheet('grant');

    await pressText('Upgrade for $29.99 a year');

    expect(screen.queryByText('Advertisement')).toBeNull();
  });

  it('stays on the free tier with a message after a refusal', async () => {
    await openSheet('refuse');

    await pressText('Upgrade for $29.99 a year');

    expect(screen.getByText(/still on the free plan/)).toBeOnTheScreen();
    expect(screen.getByText('Advertisement')).toBeOnTheScreen();
  });

  it('loads the plans on a retry after the store was unreachable', async () => {
    const billingControls = await openSheet('unreachable');
    billingControls.setOutcome('grant');

    await pressText('Try again');

    expect(screen.getByText('Yearly')).toBeOnTheScreen();
  });

  it('reports that there is no purchase to restore', async () => {
    await openSheet('grant');

    await pressText('Restore');

    expect(screen.getByText('No active subscription was found.')).toBeOnTheScreen();
  });

  it('shows the ad again when the store expires the subscription', async () => {
    const billingControls = await openSheet('grant');
    await pressText('Upgrade for $29.99 a year');

    await act(async () => billingControls.expireEntitlement());

    expect(screen.getByText('Advertisement')).toBeOnTheScreen();
  });
});
