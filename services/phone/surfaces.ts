import { Platform } from 'react-native';

import { requireSurfacesModule } from '@/modules/surfaces';
import type { Surfaces } from '@/services/surfaces';

import { createAndroidSurfaces } from './surfacesAndroid';
import { createIosSurfaces } from './surfacesIos';

export function createPhoneSurfaces(): Surfaces {
  const surfaces = requireSurfacesModule();
  return Platform.OS === 'ios' ? createIosSurfaces(surfaces) : createAndroidSurfaces(surfaces);
}
