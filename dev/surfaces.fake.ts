import type { Countdown, Surfaces, WidgetSnapshot } from '@/services/surfaces';

export interface FakeSurfaces extends Surfaces {
  widget: WidgetSnapshot | null;
  countdown: Countdown | null;
}

export function createFakeSurfaces(): FakeSurfaces {
  const surfaces: FakeSurfaces = {
    widget: null,
    countdown: null,
    async updateWidget(snapshot) {
      surfaces.widget = snapshot;
    },
    async startCountdown(countdown) {
      surfaces.countdown = countdown;
    },
    async endCountdown() {
      surfaces.countdown = null;
    },
  };
  return surfaces;
}
