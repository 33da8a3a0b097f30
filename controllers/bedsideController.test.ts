import {
  launchPhone,
  launchProPhone,
  lockScreen,
  returnAfter,
} from '@/controllers/testing/testPhone';

async function enterBedside() {
  const phone = await launchProPhone();
  phone.controllers.bedside.enterBedside();
  phone.controllers.bedside.setBrightness(0.05);
  await phone.settle();
  return phone;
}

test('bedside mode dims the screen and keeps it awake', async () => {
  expect((await enterBedside()).display).toMatchObject({ brightness: 0.05, isKeptAwake: true });
});

test('leaving restores the screen', async () => {
  const phone = await enterBedside();
  phone.controllers.bedside.exitBedside();
  await phone.settle();
  expect(phone.display).toMatchObject({ brightness: null, isKeptAwake: false });
});

test('the brightness is restored in the background and reapplied on return', async () => {
  const phone = await enterBedside();
  lockScreen(phone);
  await phone.settle();
  expect(phone.display.brightness).toBeNull();
  await returnAfter(phone, 0);
  expect(phone.display.brightness).toBe(0.05);
});

test('a free user is refused', async () => {
  expect((await launchPhone()).controllers.bedside.enterBedside()).toBe('proRequired');
});
