import {
  getOutputLevel,
  getRenderedSoundIds,
  getStatus,
  launchPhone,
  launchProPhone,
  returnAfter,
  selectSounds,
} from '@/controllers/testing/testPhone';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';

function getTier(phone) {
  return phone.stores.entitlement.getState().status;
}

function getOutcome(phone) {
  return phone.stores.purchase.getState().outcome;
}

async function startTrial(options = {}) {
  const phone = await launchPhone(options);
  phone.controllers.entitlement.startTrial();
  await phone.settle();
  return phone;
}

describe('purchase', () => {
  test.each([
    ['succeed', 'purchased', 'pro'],
    ['pending', 'pending', 'free'],
    ['cancelled', 'cancelled', 'free'],
    ['unavailable', 'unavailable', 'free'],
  ])(
    'store outcome %s reports %s and leaves the tier %s',
    async (billingOutcome, outcome, tier) => {
      const phone = await launchPhone({ simulation: { billingOutcome } });
      phone.controllers.entitlement.purchasePro();
      await phone.settle();
      expect([getOutcome(phone), getTier(phone)]).toEqual([outcome, tier]);
    },
  );

  test('a double tap makes one purchase', async () => {
    const phone = await launchPhone();
    const purchase = jest.spyOn(phone.billing, 'purchase');
    phone.controllers.entitlement.purchasePro();
    phone.controllers.entitlement.purchasePro();
    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test('a pending purchase unlocks when it completes', async () => {
    const phone = await launchPhone({ simulation: { ownership: 'pending' } });
    phone.simulation.setState({ ownership: 'owned' });
    await phone.settle();
    expect(getTier(phone)).toBe('pro');
  });

  test('a restore can find nothing', async () => {
    const phone = await launchPhone();
    phone.controllers.entitlement.restorePurchase();
    await phone.settle();
    expect(getOutcome(phone)).toBe('nothingToRestore');
  });

  test('an unreachable store never removes Pro', async () => {
    const phone = await launchProPhone();
    phone.simulation.setState({ billingOutcome: 'unavailable', ownership: 'notOwned' });
    expect(getTier(await phone.relaunch(30 * DAY_MS))).toBe('pro');
  });

  test('a refund removes Pro', async () => {
    const phone = await launchProPhone();
    phone.simulation.setState({ ownership: 'notOwned' });
    await phone.settle();
    expect(getTier(phone)).toBe('free');
  });

  test('an ownership answer that predates a purchase does not remove it', async () => {
    const phone = await launchPhone();
    let answerOwnership;
    jest
      .spyOn(phone.billing, 'getOwnership')
      .mockReturnValueOnce(new Promise((resolve) => (answerOwnership = resolve)));
    await returnAfter(phone, 0);
    phone.controllers.entitlement.purchasePro();
    await phone.settle();
    answerOwnership({ status: 'notOwned' });
    await phone.settle();
    expect(getTier(phone)).toBe('pro');
  });
});

describe('trial', () => {
  test('it starts offline', async () => {
    expect(getTier(await startTrial({ simulation: { billingOutcome: 'unavailable' } }))).toBe(
      'trial',
    );
  });

  test('it ends at 168 h while the app is open', async () => {
    const phone = await startTrial();
    await returnAfter(phone, 7 * DAY_MS - SECOND_MS);
    expect(getTier(phone)).toBe('trial');
    await phone.run(SECOND_MS);
    expect(getTier(phone)).toBe('free');
  });

  test('it ends while the app is closed', async () => {
    expect(getTier(await (await startTrial()).relaunch(7 * DAY_MS))).toBe('free');
  });

  test('it can be used once', async () => {
    const phone = await (await startTrial()).relaunch(8 * DAY_MS);
    phone.controllers.entitlement.startTrial();
    expect(getTier(phone)).toBe('free');
  });

  test('setting the clock back does not extend it', async () => {
    const phone = await startTrial();
    await returnAfter(phone, 6 * DAY_MS);
    await returnAfter(phone, -6 * DAY_MS);
    await returnAfter(phone, DAY_MS);
    expect(getTier(phone)).toBe('free');
  });

  test('a receipt dated after its deadline ends it', async () => {
    const phone = await startTrial();
    phone.simulation.setState({ receiptDatesMs: [phone.clock.nowMs + 8 * DAY_MS] });
    await returnAfter(phone, 0);
    expect(getTier(phone)).toBe('free');
  });
});

describe('after the trial', () => {
  async function expireWhilePlaying() {
    const phone = await startTrial();
    phone.controllers.playback.playSelection(selectSounds('thunder', 'rain'));
    await returnAfter(phone, 7 * DAY_MS);
    await phone.run(MINUTE_MS);
    return phone;
  }

  test('sound that is playing continues', async () => {
    await expireWhilePlaying();
    expect(getRenderedSoundIds()).toEqual(['thunder', 'rain']);
  });

  test('at the next noon the sound changes to its free layers', async () => {
    const phone = await expireWhilePlaying();
    await returnAfter(phone, 14 * HOUR_MS);
    expect(getRenderedSoundIds()).toEqual(['rain']);
  });

  test('Play of a mix with Pro layers is a preview', async () => {
    const phone = await expireWhilePlaying();
    phone.controllers.playback.pause();
    phone.controllers.playback.play();
    await phone.run(34 * SECOND_MS);
    expect(getStatus(phone)).toBe('paused');
  });

  test('the widget offers the free layers', async () => {
    const phone = await expireWhilePlaying();
    expect(phone.surfaces.widget?.title).toBe('Rain');
  });

  test('bedside mode continues until the next noon', async () => {
    const phone = await startTrial();
    phone.controllers.bedside.enterBedside();
    await returnAfter(phone, 7 * DAY_MS + 13 * HOUR_MS);
    expect(phone.display.isKeptAwake).toBe(true);
    await returnAfter(phone, HOUR_MS);
    expect(phone.display.isKeptAwake).toBe(false);
  });

  test('the cap stays editable and enforced', async () => {
    const phone = await expireWhilePlaying();
    phone.controllers.nursery.setVolumeCap(0.25);
    await phone.run(500);
    expect(getOutputLevel(phone)).toBeCloseTo(0.25);
  });
});
