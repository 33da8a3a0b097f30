import { FRAME_SECONDS } from './frames';

export interface VoicedFrame {
  pitchHz: number;
  /** The mean level of the cry band above the background. */
  bandExcessDb: number;
}

/** A stretch of sound with one continuous pitch contour, such as one exhalation of a cry. */
export interface Burst {
  voicedSeconds: number;
  medianPitchHz: number;
  /** From the 10th to the 90th percentile of the pitch. It is near zero for an electronic tone. */
  pitchRangeCents: number;
  /** The median change of the pitch's slope from one frame to the next. It is large for noise. */
  pitchRoughnessCents: number;
  /** The upper quartile of the same changes. It is large for a contour that keeps breaking. */
  pitchInstabilityCents: number;
  peakBandExcessDb: number;
}

/** A voice does not move further than this between frames. */
const MAXIMUM_PITCH_STEP_CENTS = 170;
/** A contour of this many frames survives a gap. A shorter one is replaced at once. */
const ESTABLISHED_FRAME_COUNT = 3;
const MAXIMUM_GAP_FRAME_COUNT = 5;
/** Noise forms shorter contours by chance. */
const MINIMUM_BURST_FRAME_COUNT = 5;
/** An endless tone is cut into bursts of this length, which bounds the memory. */
const MAXIMUM_BURST_FRAME_COUNT = Math.round(10 / FRAME_SECONDS);

function getIntervalCents(fromHz: number, toHz: number): number {
  return 1200 * Math.log2(toHz / fromHz);
}

function getQuantile(values: number[], fraction: number): number {
  return Float64Array.from(values).sort()[Math.floor(values.length * fraction)];
}

function describeBurst(frames: VoicedFrame[]): Burst {
  const pitchesHz = frames.map((frame) => frame.pitchHz);
  const slopes = pitchesHz.slice(1).map((hz, index) => getIntervalCents(pitchesHz[index], hz));
  const slopeChanges = slopes.slice(1).map((slope, index) => Math.abs(slope - slopes[index]));
  return {
    voicedSeconds: frames.length * FRAME_SECONDS,
    medianPitchHz: getQuantile(pitchesHz, 0.5),
    pitchRangeCents: getIntervalCents(getQuantile(pitchesHz, 0.1), getQuantile(pitchesHz, 0.9)),
    pitchRoughnessCents: getQuantile(slopeChanges, 0.5),
    pitchInstabilityCents: getQuantile(slopeChanges, 0.75),
    peakBandExcessDb: Math.max(...frames.map((frame) => frame.bandExcessDb)),
  };
}

/** Returns a function that takes each frame, null if unvoiced, and returns a burst as it ends. */
export function createBurstTracker(): (frame: VoicedFrame | null) => Burst | null {
  let contour: VoicedFrame[] = [];
  let gapFrameCount = 0;

  function continuesContour({ pitchHz }: VoicedFrame): boolean {
    if (contour.length === 0 || contour.length === MAXIMUM_BURST_FRAME_COUNT) return false;
    const stepCents = getIntervalCents(contour[contour.length - 1].pitchHz, pitchHz);
    return Math.abs(stepCents) < MAXIMUM_PITCH_STEP_CENTS;
  }

  return (frame) => {
    if (frame && continuesContour(frame)) {
      contour.push(frame);
      gapFrameCount = 0;
      return null;
    }
    gapFrameCount++;
    const isEstablished = contour.length >= ESTABLISHED_FRAME_COUNT;
    if (isEstablished && gapFrameCount <= MAXIMUM_GAP_FRAME_COUNT) return null;

    const burst = contour.length >= MINIMUM_BURST_FRAME_COUNT ? describeBurst(contour) : null;
    contour = frame ? [frame] : [];
    gapFrameCount = 0;
    return burst;
  };
}
