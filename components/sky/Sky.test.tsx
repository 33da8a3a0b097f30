import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createNanoEvents } from 'nanoevents';
import { Profiler, type ComponentProps } from 'react';
import { AccessibilityInfo } from 'react-native';
import Svg from 'react-native-svg';

import { SOUND_IDS } from '@/domain/sound';

import { Sky } from './Sky';
import { composeMix, createEvent, createMix, PHONE } from './testing/fixtures';

const HIDDEN = { includeHiddenElements: true };
const FRAME_MS = 17;

type SkyProps = Partial<ComponentProps<typeof Sky>>;

async function advanceFrames(frameCount: number) {
  for (let frame = 0; frame < frameCount; frame++) {
    await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));
  }
}

function countPictures() {
  return screen.getAllByTestId('sky-picture', HIDDEN).length;
}

function listSvgProps() {
  return screen.UNSAFE_queryAllByType(Svg).map(({ props }) => props);
}

async function renderSky(initialProps: SkyProps, frameCount = 45) {
  const onCommit = jest.fn();
  const createElement = (props: SkyProps) => (
    <Profiler id="sky" onRender={onCommit}>
      <Sky layers={createMix({ white: 1 })} isPlaying isVisible {...props} />
    </Profiler>
  );
  render(createElement(initialProps));
  fireEvent(screen.getByTestId('sky', HIDDEN), 'layout', { nativeEvent: { layout: PHONE } });
  await advanceFrames(frameCount);
  return { onCommit, update: (props: SkyProps) => screen.rerender(createElement(props)) };
}

// Reanimated sets up its frame callbacks in a real animation frame after it is imported.
beforeAll(() => new Promise((resolve) => setTimeout(resolve, 50)));

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(false);
});

test('a label makes the sky one described image', async () => {
  await renderSky({ accessibilityLabel: 'Rain over a lake' }, 1);

  expect(screen.getByRole('img', { name: 'Rain over a lake' })).toBeOnTheScreen();
});

test('without a label the sky is hidden from screen readers', async () => {
  await renderSky({}, 1);

  expect(screen.queryByTestId('sky')).toBeNull();
});

test('a picture mounts a few sprites a frame', async () => {
  await renderSky({}, 1);

  expect(listSvgProps().length).toBeLessThanOrEqual(4);
});

test.each(SOUND_IDS)('the native SVG components accept every sprite of %s', async (soundId) => {
  const warn = jest.spyOn(console, 'warn');
  const error = jest.spyOn(console, 'error');

  await renderSky({ layers: createMix({ [soundId]: 1 }), isVisible: false }, 15);

  expect(listSvgProps()).toHaveLength(composeMix({ [soundId]: 1 }).sprites.length);
  expect([...warn.mock.calls, ...error.mock.calls]).toEqual([]);
});

test('a steady sky and its sound events cause no React commit', async () => {
  const emitter = createNanoEvents();
  const { onCommit } = await renderSky({
    layers: createMix({ thunder: 1 }),
    subscribeToSoundEvents: (listener) => emitter.on('event', listener),
  });
  await advanceFrames(150);
  onCommit.mockClear();

  emitter.emit('event', createEvent({ kind: 'thunder' }));
  await advanceFrames(120);

  expect(onCommit).not.toHaveBeenCalled();
});

test('a slider drag redraws no SVG', async () => {
  const { update } = await renderSky({ layers: createMix({ pink: 1, fire: 1 }) });
  const propsBeforeDrag = listSvgProps();

  update({ layers: createMix({ pink: 0.2, fire: 1 }, 0.9), isAdjusting: true });
  await advanceFrames(20);

  expect(listSvgProps().map((props, index) => props === propsBeforeDrag[index])).toEqual(
    propsBeforeDrag.map(() => true),
  );
});

test('a changed mix crossfades, then the old picture is released', async () => {
  const { update } = await renderSky({});

  update({ layers: createMix({ gray: 1 }) });
  await advanceFrames(40);
  expect(countPictures()).toBe(2);

  await advanceFrames(60);
  expect(countPictures()).toBe(1);
});

test('quick changes mount at most two pictures and end on the last mix', async () => {
  const { update } = await renderSky({});

  for (const soundId of ['gray', 'pink', 'brown', 'boxFan'] as const) {
    update({ layers: createMix({ [soundId]: 1 }) });
    await advanceFrames(5);
    expect(countPictures()).toBe(2);
  }
  await advanceFrames(200);

  expect(countPictures()).toBe(1);
  expect(screen.getByTestId('sky-moving-sails', HIDDEN)).toBeOnTheScreen();
});
