import { Platform } from 'react-native';

import { APP_ICON_IDS, DEFAULT_APP_ICON_ID } from '@/domain/appIcon';
import { requireAppIconModule } from '@/modules/app-icon';
import { getIconComponentName } from '@/modules/app-icon/componentName';
import type { AppIcon } from '@/services/appIcon';

export function createPhoneAppIcon(): AppIcon {
  const appIcon = requireAppIconModule();

  return {
    setIcon(iconId) {
      const name = getIconComponentName(iconId);
      return Platform.OS === 'ios'
        ? appIcon.setAlternateIcon(iconId === DEFAULT_APP_ICON_ID ? null : name)
        : appIcon.selectLauncherAlias(name, APP_ICON_IDS.map(getIconComponentName));
    },
  };
}
