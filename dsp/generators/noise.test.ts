import {
  convertGainToDecibels,
  measureDensityDb,
  measureSpectrum,
} from '@/dsp/testing/signalAnalysis';
import { renderSound } from '@/scripts/audio/renderPcm';

const REFERENCE_HZ = 1000;
const THIRD_OCTAVES_HZ = Array.from({ length: 19 }, (_, index) => 125 * 2 ** (index / 3));

/** A-weighting by IEC 61672, without its constant offset. */
function getAWeightingDb(frequencyHz) {
  const getPoleGain = (poleHz) => Math.hypot(frequencyHz, poleHz);
  return convertGainToDecibels(
    frequencyHz ** 4 /
      (getPoleGain(20.6) ** 2 * getPoleGain(107.7) * getPoleGain(737.9) * getPoleGain(12_194) ** 2),
  );
}

function getBandPassDb(frequencyHz, centreHz, q) {
  return -convertGainToDecibels(
    Math.hypot(1, q * (frequencyHz / centreHz - centreHz / frequencyHz)),
  );
}

it.each([
  ['white', 'is flat', () => 0],
  ['pink', 'falls 3 dB per octave', (frequencyHz) => -10 * Math.log10(frequencyHz)],
  ['brown', 'falls 6 dB per octave', (frequencyHz) => -20 * Math.log10(frequencyHz)],
  ['gray', 'is the inverse of A-weighting', (frequencyHz) => -getAWeightingDb(frequencyHz)],
  ['green', 'is a band-pass around 500 Hz', (frequencyHz) => getBandPassDb(frequencyHz, 500, 0.5)],
])('%s noise %s, within 1 dB from 125 Hz to 8 kHz', (soundId, _, getExpectedDb) => {
  const spectrum = measureSpectrum(
    renderSound(soundId, 0.5, { durationSeconds: 120, seed: 7 }).left,
  );
  const getErrorDb = (frequencyHz) =>
    measureDensityDb(spectrum, frequencyHz) - getExpectedDb(frequencyHz);

  const errorsDb = THIRD_OCTAVES_HZ.map((frequencyHz) =>
    Math.abs(getErrorDb(frequencyHz) - getErrorDb(REFERENCE_HZ)),
  );

  expect(Math.max(...errorsDb)).toBeLessThan(1);
});
