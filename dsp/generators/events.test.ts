import {
  convertGainToDecibels,
  getCurvature,
  getMean,
  measureCentroidHz,
  measureEnvelope,
  measureRms,
  sliceSeconds,
} from '@/dsp/testing/signalAnalysis';
import { renderSound } from '@/scripts/audio/renderPcm';
import { createGenerator } from '@/dsp/createGenerator';
import { SAMPLE_RATE } from '@/dsp/format';

const EVENT_SOUNDS = [
  ['ocean', 'wave'],
  ['wind', 'gust'],
  ['thunder', 'thunder'],
  ['heartbeat', 'beat'],
  ['train', 'trainPass'],
];

/** Event timing does not depend on the sample rate, and the lowest rate renders fastest. */
function collectEvents(soundId, intensity, durationSeconds) {
  return renderSound(soundId, intensity, { durationSeconds, seed: 5, sampleRate: 8000 }).events;
}

function getIntervals(events) {
  return events.slice(1).map((event, index) => event.delaySeconds - events[index].delaySeconds);
}

describe.each(EVENT_SOUNDS)('%s', (soundId, kind) => {
  it(`reports a ${kind} that starts within the first second`, () => {
    const [event] = collectEvents(soundId, 0, 0.1);
    expect(event.kind).toBe(kind);
    expect(event.delaySeconds).toBeLessThan(1);
  });

  it('reports strengths from 0 to 1', () => {
    const strengths = collectEvents(soundId, 1, 120).map((event) => event.strength);
    expect(Math.min(...strengths)).toBeGreaterThan(0);
    expect(Math.max(...strengths)).toBeLessThanOrEqual(1);
  });

  it('is louder at the reported peak than at the reported onset', () => {
    const { left, events } = renderSound(soundId, 0, { durationSeconds: 150, seed: 5 });
    const risesDb = events
      .filter(
        (event) => event.delaySeconds > 1 && event.delaySeconds + 2 * event.attackSeconds < 150,
      )
      .map(({ delaySeconds, attackSeconds }) => {
        const measureAround = (seconds) =>
          measureRms(sliceSeconds(left, seconds - attackSeconds / 4, seconds + attackSeconds / 4));
        return convertGainToDecibels(
          measureAround(delaySeconds + attackSeconds) / measureAround(delaySeconds),
        );
      });
    expect(getMean(risesDb)).toBeGreaterThan(3);
  });

  it('has more events at a higher intensity', () => {
    expect(collectEvents(soundId, 1, 300).length).toBeGreaterThan(
      1.4 * collectEvents(soundId, 0, 300).length,
    );
  });
});

it.each(['rain', 'fire', 'stream', 'birdsong', 'crickets'])(
  '%s has more onsets at a higher intensity',
  (soundId) => {
    const countOnsets = (intensity) => {
      const { left } = renderSound(soundId, intensity, { durationSeconds: 30, seed: 5 });
      const envelope = measureEnvelope(getCurvature(left), 0.004);
      return envelope.filter((level, index) => level - envelope[index - 1] > 0.005).length;
    };
    expect(countOnsets(1)).toBeGreaterThan(1.5 * countOnsets(0));
  },
);

it('keeps a minimum gap between waves', () => {
  expect(Math.min(...getIntervals(collectEvents('ocean', 1, 300)))).toBeGreaterThan(3.5);
});

it('varies the interval between heartbeats by a few percent', () => {
  const intervals = getIntervals(collectEvents('heartbeat', 0.5, 60));
  const spread = Math.max(...intervals) / Math.min(...intervals);
  expect(spread).toBeGreaterThan(1.04);
  expect(spread).toBeLessThan(1.2);
});

describe('thunder', () => {
  let storm;

  beforeAll(() => {
    storm = renderSound('thunder', 1, { durationSeconds: 120, seed: 5 });
  });

  it('is announced at least 0.8 s ahead', () => {
    const generator = createGenerator('thunder', { sampleRate: SAMPLE_RATE, seed: 5 });
    const [left, right] = [new Float32Array(3200), new Float32Array(3200)];
    const events = Array.from({ length: 600 }, () => generator.renderBlock(left, right, 1)).flat();
    expect(events.length).toBeGreaterThan(1);
    expect(Math.min(...events.map((event) => event.delaySeconds))).toBeGreaterThanOrEqual(0.8);
  });

  it('keeps at least 10 s between strikes', () => {
    expect(Math.min(...getIntervals(storm.events))).toBeGreaterThanOrEqual(10);
  });

  it('is still under half of its peak level 0.3 s after the onset', () => {
    const ratios = storm.events.slice(0, -1).map(({ delaySeconds }) => {
      const envelope = measureEnvelope(
        sliceSeconds(storm.left, delaySeconds, delaySeconds + 3),
        0.1,
      );
      return Math.max(...envelope.slice(0, 3)) / Math.max(...envelope);
    });
    expect(Math.max(...ratios)).toBeLessThan(0.5);
  });

  it('darkens as it decays', () => {
    const onsetSeconds = storm.events[0].delaySeconds;
    const measureCentroidAfter = (seconds) =>
      measureCentroidHz(
        sliceSeconds(storm.left, onsetSeconds + seconds, onsetSeconds + seconds + 2),
      );
    expect(measureCentroidAfter(6)).toBeLessThan(0.9 * measureCentroidAfter(1));
  });
});
