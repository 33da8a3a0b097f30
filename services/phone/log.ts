import type { Log } from '@/services/log';

export function createPhoneLog(): Log {
  return { logError: (message, cause) => console.error(message, cause) };
}
