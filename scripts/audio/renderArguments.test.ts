import { findScene } from '@/data/catalog';

import { parseRenderArguments } from './renderArguments';

function parseCommandLine(commandLine) {
  return parseRenderArguments(commandLine.split(' ').filter(Boolean));
}

it('fills in the defaults for a sound', () => {
  expect(parseCommandLine('--sound rain')).toEqual({
    layers: [{ soundId: 'rain', volume: 1, intensity: 0.5 }],
    durationSeconds: 30,
    seed: 1,
    outputPath: 'renders/rain.wav',
  });
});

it('reads every option', () => {
  expect(
    parseCommandLine('--sound fire --intensity 0 --duration-seconds=2.5 --seed 0 --output a/b.WAV'),
  ).toEqual({
    layers: [{ soundId: 'fire', volume: 1, intensity: 0 }],
    durationSeconds: 2.5,
    seed: 0,
    outputPath: 'a/b.WAV',
  });
});

it('uses the layers of a scene', () => {
  expect(parseCommandLine('--scene nightTide').layers).toEqual(findScene('nightTide').layers);
});

it('applies --intensity to every layer of a scene', () => {
  const { layers } = parseCommandLine('--scene nightTide --intensity 1');
  expect(layers.map((layer) => layer.intensity)).toEqual([1, 1]);
});

it.each([
  ['', 'Pass exactly one of --sound and --scene'],
  ['--sound rain --scene nightTide', 'Pass exactly one of --sound and --scene'],
  ['--sound rian', /^--sound must be one of white, .*; received "rian"$/],
  ['--scene rain', /^--scene must be one of deepHush, .*; received "rain"$/],
  ['--sound rain --intensity 2', '--intensity must be a number from 0 to 1; received "2"'],
  ['--sound rain --intensity=', '--intensity must be a number from 0 to 1; received ""'],
  ['--sound rain --duration-seconds 5m', '--duration-seconds must be a number from 1 to 1800'],
  ['--sound rain --seed 1.5', '--seed must be an integer'],
  ['--sound rain --output rain.mp3', '--output must end in .wav'],
  ['--sound rain --volume 1', "Unknown option '--volume'"],
])('rejects "%s"', (commandLine, expectedMessage) => {
  expect(() => parseCommandLine(commandLine)).toThrow(expectedMessage);
});
