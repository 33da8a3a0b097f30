import type { CrySensitivity } from '@/domain/nursery';

import { createDownsampler, createFramer, FRAME_SECONDS } from './cry/frames';
import { estimatePitch } from './cry/pitch';
import { createSpectrumAnalyzer } from './cry/spectrum';

export interface CryDetectorOptions {
  sampleRate: number;
  sensitivity: CrySensitivity;
}

export interface CryDetector {
  /** Takes mono samples in chunks of any length. Returns true on a detection. */
  processSamples(samples: Float32Array): boolean;
}

const BURST_COUNTS: Record<CrySensitivity, number> = { low: 4, medium: 3, high: 2 };

export function createCryDetector({ sampleRate, sensitivity }: CryDetectorOptions): CryDetector {
  const downsample = createDownsampler(sampleRate);
  const analyzeSpectrum = createSpectrumAnalyzer();
  let seconds = 0;
  let voicedSeconds = 0;
  let burstTimes: number[] = [];
  let isDetected = false;

  const pushSamples = createFramer((frame) => {
    const { frequencyHz, salienceDb } = estimatePitch(analyzeSpectrum(frame));
    seconds += FRAME_SECONDS;
    if (salienceDb > 15 && frequencyHz >= 300 && frequencyHz <= 600) {
      voicedSeconds += FRAME_SECONDS;
      return;
    }
    if (voicedSeconds > 0.25)
      burstTimes = [...burstTimes.filter((time) => time > seconds - 10), seconds];
    voicedSeconds = 0;
    if (burstTimes.length < BURST_COUNTS[sensitivity]) return;
    burstTimes = [];
    isDetected = true;
  });

  return {
    processSamples(samples) {
      isDetected = false;
      pushSamples(downsample(samples));
      return isDetected;
    },
  };
}
