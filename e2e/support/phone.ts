import type { Page } from '@playwright/test';

import type { SimulationState } from '@/dev/simulation';
import type { AudioEvent } from '@/services/audio';

export function advanceClock(page: Page, durationMs: number) {
  return page.evaluate((stepMs) => phone.advanceClock(stepMs), durationMs);
}

export function updateSimulation(page: Page, change: Partial<SimulationState>) {
  return page.evaluate((state) => phone.simulation.setState(state), change);
}

/** Sends the app to the background and brings it back. */
export function returnToForeground(page: Page) {
  return page.evaluate(() => {
    phone.services.lifecycle.setForeground(false);
    phone.services.lifecycle.setForeground(true);
  });
}

export function emitAudioEvent(page: Page, event: AudioEvent) {
  return page.evaluate((audioEvent) => phone.services.audio.emit(audioEvent), event);
}

export function getOutputGain(page: Page) {
  return page.evaluate(() => phone.services.audio.getState().gain);
}

/**
 * Call before `launchApp`. It connects an analyser to whatever reaches the browser's speaker, so
 * that `getOutputLevel` measures real output.
 */
export function attachOutputProbe(page: Page) {
  return page.addInitScript(`{
    const connect = AudioNode.prototype.connect;
    AudioNode.prototype.connect = function (target, ...rest) {
      if (target instanceof AudioDestinationNode) {
        window.outputAnalyser = new AnalyserNode(this.context, { fftSize: 32768 });
        connect.call(this, window.outputAnalyser);
      }
      return connect.call(this, target, ...rest);
    };
    window.readOutput = () => {
      const samples = new Float32Array(32768);
      if (window.outputAnalyser?.context.state === 'running') {
        window.outputAnalyser.getFloatTimeDomainData(samples);
      }
      return samples;
    };
    window.getOutputLevel = () => Math.hypot(...readOutput().subarray(-1024)) / Math.sqrt(1024);
  }`);
}

/** The RMS of the last 32 ms of output. */
export function getOutputLevel(page: Page): Promise<number> {
  return page.evaluate('getOutputLevel()');
}
