import type { Billing, StoreUnavailable } from '@/services/billing';

import type { Simulation } from './simulation';

const SLOW_RESPONSE_MS = 4000;
const UNAVAILABLE: StoreUnavailable = { status: 'unavailable', reason: 'Simulated store outage' };

/** A store that behaves as `billingOutcome` says. A change of `ownership` notifies the app. */
export function createFakeBilling(simulation: Simulation): Billing {
  async function respond<Result>(getResult: () => Result): Promise<Result | StoreUnavailable> {
    const { billingOutcome } = simulation.getState();
    if (billingOutcome === 'unavailable') return UNAVAILABLE;
    if (billingOutcome === 'slow') await new Promise((done) => setTimeout(done, SLOW_RESPONSE_MS));
    return getResult();
  }

  const getOwnership: Billing['getOwnership'] = () =>
    respond(() => ({ status: simulation.getState().ownership }));

  return {
    getProduct: () =>
      respond(() => ({
        status: 'loaded',
        product: { displayPrice: '$9.99', isFamilyShareable: true },
      })),
    purchase: () =>
      respond(() => {
        const { billingOutcome } = simulation.getState();
        if (billingOutcome === 'cancelled') return { status: 'cancelled' };
        const isPending = billingOutcome === 'pending';
        simulation.setState({ ownership: isPending ? 'pending' : 'owned' });
        return { status: isPending ? 'pending' : 'purchased' };
      }),
    restore: getOwnership,
    getOwnership,
    getReceiptDates: () =>
      respond(() => ({ status: 'loaded', datesMs: simulation.getState().receiptDatesMs })),
    subscribe: (listener) =>
      simulation.subscribe(({ ownership }, previous) => {
        if (ownership !== previous.ownership) listener();
      }),
  };
}
