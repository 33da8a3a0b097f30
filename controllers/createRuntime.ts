import type { i18n as I18n } from 'i18next';

import { createMixer, type Mixer } from '@/dsp/createMixer';
import { SAMPLE_RATE } from '@/dsp/format';
import { createI18n } from '@/i18n';
import type { Services } from '@/services';
import type { Clock } from '@/services/clock';
import { createStores, type Stores } from '@/stores';
import { selectLanguage } from '@/stores/selectors';

import { type Controllers, createControllers } from './createControllers';
import { createNoticeController } from './noticeController';
import { createStorageController } from './storageController';

/** The app without its screens. It lives as long as the process, which can outlast them. */
export interface Runtime {
  stores: Stores;
  controllers: Controllers;
  i18n: I18n;
  clock: Clock;
}

function createRandomlySeededMixer(): Mixer {
  return createMixer({ sampleRate: SAMPLE_RATE, seed: Math.floor(Math.random() * 2 ** 32) });
}

/** Loads the stored data and the language, and starts the controllers. It starts no sound. */
export async function createRuntime(
  services: Services,
  createOutputMixer: () => Mixer = createRandomlySeededMixer,
): Promise<Runtime> {
  const stores = createStores();
  const notices = createNoticeController(stores.notice, services.log);
  const storage = await createStorageController(services, stores, notices);

  stores.device.setState({ locale: services.deviceLocale.getPreferences() });
  const i18n = await createI18n(selectLanguage(stores));

  const context = { services, stores, i18n, notices };
  const controllers = createControllers(context, storage, createOutputMixer);
  return { stores, controllers, i18n, clock: services.clock };
}
