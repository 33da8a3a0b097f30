import { clamp, interpolate } from '@/domain/math';

import type { NativeAudioEvents, ThreadPool } from './nativeAudioEvents';
import { createNativeAudioParam } from './nativeAudioParam';

type Frame = number[];

interface NativeNode {
  input: NativeNode | null;
  renderFrame(): Frame;
}

interface ContextEnvironment {
  events: NativeAudioEvents;
  threadPool: ThreadPool;
  canStartDriver(): boolean;
}

const SILENT_FRAME = [0, 0];

export function createNativeAudioBuffer(channelCount: number, length: number, sampleRate: number) {
  const channels = Array.from({ length: channelCount }, () => new Float32Array(length));
  return {
    length,
    sampleRate,
    numberOfChannels: channelCount,
    getChannelData: (channelIndex: number) => channels[channelIndex],
  };
}

function createNode<Members>(processFrame: (frame: Frame) => Frame, members: Members) {
  const node = {
    ...members,
    input: null as NativeNode | null,
    connect(destination: NativeNode) {
      destination.input = node;
    },
    renderFrame: (): Frame => processFrame(node.input?.renderFrame() ?? SILENT_FRAME),
  };
  return node;
}

/** Copies each buffer, never resamples, and emits no event for a buffer that is removed. */
function createQueueNode(events: NativeAudioEvents, startDriver: () => void) {
  let buffers: { bufferId: number; channels: Float32Array[] }[] = [];
  let bufferCount = 0;
  let readIndex = 0;
  let isStarted = false;

  function readFrame(): Frame {
    if (!isStarted || buffers.length === 0) return SILENT_FRAME;
    const [{ bufferId, channels }] = buffers;
    const frame = channels.map((channel) => channel[readIndex]);
    if (++readIndex === channels[0].length) {
      buffers.shift();
      readIndex = 0;
      events.dispatch('bufferEnded', { bufferId: String(bufferId) }, node.onBufferEnded);
    }
    return frame;
  }

  const node = createNode(readFrame, {
    detune: createNativeAudioParam(0),
    playbackRate: createNativeAudioParam(1),
    onBufferEnded: '0',
    start() {
      isStarted = true;
      readIndex = 0;
      startDriver();
    },
    enqueueBuffer(buffer: ReturnType<typeof createNativeAudioBuffer>) {
      const channels = [0, 1].map((channelIndex) => buffer.getChannelData(channelIndex).slice());
      buffers.push({ bufferId: bufferCount, channels });
      return String(bufferCount++);
    },
    dequeueBuffer(bufferId: number) {
      if (buffers[0]?.bufferId === bufferId) readIndex = 0;
      buffers = buffers.filter((buffer) => buffer.bufferId !== bufferId);
    },
    clearBuffers() {
      buffers = [];
      readIndex = 0;
    },
  });
  return node;
}

/** Clamps its input to ±1 before it reads the curve. */
function createWaveShaperNode() {
  let curve = Float32Array.of(-1, 1);

  function shapeSample(sample: number) {
    const position = ((curve.length - 1) * (clamp(sample, -1, 1) + 1)) / 2;
    const index = Math.min(Math.floor(position), curve.length - 2);
    return interpolate(curve[index], curve[index + 1], position - index);
  }

  return createNode((frame) => frame.map(shapeSample), {
    setCurve: (value: Float32Array<ArrayBuffer>) => (curve = value),
  });
}

/** The library's native `AudioContext`. Its time advances only while it is running. */
export function createNativeAudioContext(sampleRate: number, environment: ContextEnvironment) {
  const { events, threadPool, canStartDriver } = environment;
  const destination = createNode((frame) => frame, {});
  let frameIndex = 0;

  function startDriver() {
    if (context.state === 'suspended' && canStartDriver()) context.state = 'running';
  }

  const context = {
    sampleRate,
    destination,
    state: 'suspended',
    get currentTime() {
      return frameIndex / sampleRate;
    },
    createBufferQueueSource: () => createQueueNode(events, startDriver),
    createWaveShaper: createWaveShaperNode,
    createGain() {
      const gain = createNativeAudioParam(1);
      return createNode(
        (frame) => frame.map((sample) => sample * gain.renderValue(context.currentTime)),
        { gain },
      );
    },
    resume: () =>
      threadPool.submit(() => {
        startDriver();
        if (context.state !== 'running') throw new Error('Failed to resume audio context.');
      }),
    suspend: () =>
      threadPool.submit(() => {
        if (context.state === 'closed') throw new Error('Failed to suspend audio context.');
        context.state = 'suspended';
      }),
    close: () => threadPool.submit(() => void (context.state = 'closed')),
    renderFrame() {
      if (context.state !== 'running') return SILENT_FRAME;
      const frame = destination.renderFrame();
      frameIndex++;
      return frame;
    },
  };
  return context;
}
