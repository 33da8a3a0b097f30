import { type AppIconId, DEFAULT_APP_ICON_ID } from '@/domain/appIcon';
import type { LanguageSetting } from '@/domain/language';
import { switchLanguage } from '@/i18n';
import type { HapticEffect } from '@/services/haptics';
import { selectIsUnlocked, selectLanguage } from '@/stores/selectors';

import type { ControllerContext } from './context';
import { observeStores } from './observeStores';

export interface SettingsController {
  setLanguage(language: LanguageSetting): void;
  /** The setting changes once the system has accepted the icon. */
  setIcon(iconId: AppIconId): 'proRequired' | null;
  setHaptics(isEnabled: boolean): void;
  /** Does nothing while haptics are off. */
  playHaptic(effect: HapticEffect): void;
  /** Applies a new time zone. */
  restartApp(): void;
}

export function createSettingsController({
  services,
  stores,
  i18n,
  notices,
}: ControllerContext): SettingsController {
  const { settings } = stores;
  const { log } = services;

  observeStores(stores, ['settings', 'device'], () => {
    switchLanguage(i18n, selectLanguage(stores)).catch((cause: unknown) =>
      log.logError('switchLanguage failed', cause),
    );
  });

  return {
    setLanguage: (language) => settings.setState({ language }),

    setIcon(iconId) {
      if (iconId === settings.getState().iconId) return null;
      if (iconId !== DEFAULT_APP_ICON_ID && !selectIsUnlocked(stores)) return 'proRequired';
      services.appIcon.setIcon(iconId).then(
        () => settings.setState({ iconId }),
        (cause: unknown) => notices.reportFailure('iconFailed', cause),
      );
      return null;
    },

    setHaptics: (haptics) => settings.setState({ haptics }),

    restartApp() {
      services.lifecycle
        .restartApp()
        .catch((cause: unknown) => log.logError('Lifecycle.restartApp failed', cause));
    },

    playHaptic(effect) {
      if (!settings.getState().haptics) return;
      services.haptics
        .playEffect(effect)
        .catch((cause: unknown) => log.logError(`Haptic effect "${effect}" failed`, cause));
    },
  };
}
