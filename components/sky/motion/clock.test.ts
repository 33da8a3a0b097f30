import { createEvent, findPeakSeconds, simulateClock } from '@/components/sky/testing/fixtures';

import { advanceClock, STILL_CLOCK } from './clock';
import { appendCue, type Cue } from './cues';

test('the sky drifts at less than half speed while paused', () => {
  const clock = simulateClock(60, { isPlaying: false }).at(-1)!;

  expect(clock.driftSeconds).toBeGreaterThan(15);
  expect(clock.driftSeconds).toBeLessThan(30);
});

test('the first frame after an hour in the background does not jump', () => {
  const input = {
    nowSeconds: 3600,
    frameSeconds: 3600,
    isPlaying: true,
    isFollowingSound: true,
    cues: [],
  };

  expect(advanceClock(STILL_CLOCK, input).driftSeconds).toBeLessThanOrEqual(0.1);
});

test('the gust level peaks with the sound', () => {
  const clocks = simulateClock(12, {
    events: [createEvent({ kind: 'gust', delaySeconds: 1, attackSeconds: 3 })],
  });

  expect(findPeakSeconds(clocks.map(({ gustLevel }) => gustLevel))).toBeCloseTo(4, 0);
});

describe('the train', () => {
  const pass = createEvent({
    kind: 'trainPass',
    delaySeconds: 2,
    attackSeconds: 14,
    durationSeconds: 34,
  });
  const initialClock = { trainProgress: 0 };

  test('waits in the tunnel until it is heard', () => {
    expect(simulateClock(2, { events: [pass], initialClock }).at(-1)!.trainProgress).toBe(0);
  });

  test('is in the middle of the viaduct when it is loudest', () => {
    expect(simulateClock(16, { events: [pass], initialClock }).at(-1)!.trainProgress).toBeCloseTo(
      0.5,
      1,
    );
  });

  test('has left once its sound has ended', () => {
    expect(simulateClock(37, { events: [pass], initialClock }).at(-1)!.trainProgress).toBe(0);
  });

  test('keeps crossing while paused', () => {
    expect(
      simulateClock(20, { isPlaying: false, initialClock }).at(-1)!.trainProgress,
    ).toBeGreaterThan(0.2);
  });
});

describe('cues', () => {
  test('do not accumulate over a night of heartbeats', () => {
    let cues: Cue[] = [];
    for (let second = 0; second < 8 * 3600; second++) {
      cues = appendCue(cues, createEvent({ kind: 'beat', durationSeconds: 0.5 }), second);
    }

    expect(cues.length).toBeLessThan(10);
  });

  test('keep counting across a long silence of their kind', () => {
    const thunder = createEvent({ kind: 'thunder' });
    const earlierCues = appendCue(appendCue([], thunder, 0), createEvent({ kind: 'wave' }), 100);

    expect(appendCue(earlierCues, thunder, 200).at(-1)!.index).toBe(1);
  });
});
