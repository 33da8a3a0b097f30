import { advanceCryResponse, IDLE_CRY_RESPONSE, respondToCry } from '@/domain/cryResponse';
import { hasRunningAccess } from '@/domain/entitlement';
import { createCryDetector, type CryDetector } from '@/dsp/createCryDetector';
import { MIC_SAMPLE_RATE, type MicEvent } from '@/services/mic';

import type { ControllerContext, TimeDriven } from './context';
import { createSynchronizer } from './createSynchronizer';
import { observePause, observeStores } from './observeStores';

export interface CryController extends TimeDriven {
  /** Call on return to the foreground: notices a revoked permission, and restarts a failed mic. */
  refreshListening(): void;
}

/** Listens while sound plays, and raises the gain on a cry. It never starts playback. */
export function createCryController({
  services,
  stores,
  i18n,
  notices,
}: ControllerContext): CryController {
  const { mic, clock, log } = services;
  const { cry, nursery, player } = stores;
  let detector: CryDetector | null = null;

  function shouldListen(): boolean {
    return (
      nursery.getState().cryDetection &&
      player.getState().status === 'playing' &&
      hasRunningAccess(stores.entitlement.getState())
    );
  }

  async function verifyPermission(): Promise<void> {
    if (!nursery.getState().cryDetection || (await mic.getPermission()) === 'granted') return;
    nursery.setState({ cryDetection: false });
    notices.showNotice('micRevoked');
  }

  async function applyListening(isNeeded: boolean): Promise<void> {
    await verifyPermission();
    const { micStatus } = cry.getState();
    if (isNeeded && nursery.getState().cryDetection && micStatus !== 'listening') {
      await mic.start({
        title: i18n.t('system.listeningTitle'),
        body: i18n.t('system.listeningBody'),
      });
      cry.setState({ micStatus: 'listening' });
    } else if (!isNeeded && micStatus !== 'off') {
      detector = null;
      cry.setState({ micStatus: 'off' });
      await mic.stop();
    }
  }

  function handleMicFailure(cause: unknown): void {
    log.logError('The microphone failed', cause);
    cry.setState({ micStatus: shouldListen() ? 'failed' : 'off' });
  }

  function handleMicEvent(event: MicEvent): void {
    if (event.type === 'failed') return handleMicFailure(event.reason);
    if (!shouldListen()) return;
    const { sensitivity } = nursery.getState();
    detector ??= createCryDetector({ sampleRate: MIC_SAMPLE_RATE, sensitivity });
    if (detector.processSamples(event.samples)) {
      cry.setState({ response: respondToCry(cry.getState().response, clock.getNowMs()) });
    }
  }

  const listening = createSynchronizer(shouldListen, applyListening, handleMicFailure);
  observeStores(stores, ['nursery', 'player', 'entitlement'], listening.synchronize);
  mic.subscribe(handleMicEvent);
  nursery.subscribe((settings, previous) => {
    if (settings.sensitivity !== previous.sensitivity) detector = null;
  });
  observePause(stores, () => cry.setState({ response: IDLE_CRY_RESPONSE }));

  return {
    refreshListening: listening.forceSynchronize,
    advanceTime(nowMs) {
      const { response } = cry.getState();
      const advanced = advanceCryResponse(response, nowMs);
      if (advanced !== response) cry.setState({ response: advanced });
    },
  };
}
