import { registerRootComponent } from 'expo';

import { createAppRoot } from '@/AppRoot';

import { type BrowserPhone, createBrowserPhone } from './browserPhone';
import { DevPanel } from './panel/DevPanel';

declare global {
  /** For the browser tests and the browser's console. */
  var phone: BrowserPhone;
}

globalThis.phone = createBrowserPhone();

// Under automation the panel's button would cover the app in tests and screenshots.
const overlay = navigator.webdriver ? null : <DevPanel phone={phone} />;
registerRootComponent(createAppRoot(phone.services, overlay));
