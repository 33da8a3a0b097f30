import { interpolate, interpolateGeometrically } from '@/domain/math';
import { createColoredNoise, type NoiseSpectrum } from '@/dsp/primitives/coloredNoise';
import type { CreateSoundModel } from '@/dsp/soundModel';

/** The spectra at intensity 0, 0.5 and 1. The neutral one defines the colour. */
interface ToneRange {
  dark: NoiseSpectrum;
  neutral: NoiseSpectrum;
  bright: NoiseSpectrum;
}

/** A zero this low blocks DC. */
const DC_HZ = 0.01;
/** A zero this high has no audible effect. */
const ULTRASONIC_HZ = 40_000;

function interpolateSpectrum(range: ToneRange, intensity: number): NoiseSpectrum {
  const { neutral } = range;
  const extreme = intensity < 0.5 ? range.dark : range.bright;
  const fraction = Math.abs(2 * intensity - 1);
  const interpolateCorners = (startsHz: number[], endsHz: number[]): number[] =>
    startsHz.map((startHz, index) => interpolateGeometrically(startHz, endsHz[index], fraction));
  return {
    polesHz: interpolateCorners(neutral.polesHz, extreme.polesHz),
    zerosHz: interpolateCorners(neutral.zerosHz, extreme.zerosHz),
    levelDb: interpolate(neutral.levelDb, extreme.levelDb, fraction),
  };
}

function defineNoise(range: ToneRange): CreateSoundModel {
  return ({ output, random }) => {
    const noise = createColoredNoise(output, random);
    let designedIntensity: number | undefined;
    return (intensity) => {
      if (intensity !== designedIntensity) noise.setSpectrum(interpolateSpectrum(range, intensity));
      designedIntensity = intensity;
      noise.render();
    };
  };
}

/** Flat: the upper poles and zeros cancel. */
export const createWhiteNoise = defineNoise({
  dark: { polesHz: [15, 1500, 6000], zerosHz: [DC_HZ, 5000, 12_000], levelDb: -25 },
  neutral: { polesHz: [15, 1500, 6000], zerosHz: [DC_HZ, 1500, 6000], levelDb: -26.2 },
  bright: { polesHz: [15, 1500, 6000], zerosHz: [DC_HZ, 800, 4000], levelDb: -26.6 },
});

/** −3 dB per octave: poles and zeros alternate at equal ratios. */
export const createPinkNoise = defineNoise({
  dark: { polesHz: [35, 350, 1500], zerosHz: [120, 1300, 16_000], levelDb: -21.5 },
  neutral: { polesHz: [35, 350, 2700], zerosHz: [113, 980, 8100], levelDb: -22.8 },
  bright: { polesHz: [35, 350, 2700], zerosHz: [85, 600, 4400], levelDb: -24.8 },
});

/** −6 dB per octave above 35 Hz. The top pole offsets the digital filter's rise near Nyquist. */
export const createBrownNoise = defineNoise({
  dark: { polesHz: [18, 35, 450], zerosHz: [DC_HZ, ULTRASONIC_HZ, ULTRASONIC_HZ], levelDb: -19.5 },
  neutral: {
    polesHz: [18, 35, 12_000],
    zerosHz: [DC_HZ, ULTRASONIC_HZ, ULTRASONIC_HZ],
    levelDb: -19.5,
  },
  bright: { polesHz: [18, 110, 12_000], zerosHz: [DC_HZ, 2500, ULTRASONIC_HZ], levelDb: -21.3 },
});

/** The inverse of A-weighting (the 40-phon equal-loudness contour), levelled off below 50 Hz. */
export const createGrayNoise = defineNoise({
  dark: { polesHz: [35, 45, 3500], zerosHz: [130, 765, 9000], levelDb: -17.5 },
  neutral: { polesHz: [35, 45, 30_000], zerosHz: [130, 765, 6600], levelDb: -20.6 },
  bright: { polesHz: [35, 45, 30_000], zerosHz: [100, 450, 5000], levelDb: -24.4 },
});

/** A band-pass centred on the geometric mean of the lower poles: 500 Hz when neutral. */
export const createGreenNoise = defineNoise({
  dark: {
    polesHz: [250, 310, 2500],
    zerosHz: [DC_HZ, ULTRASONIC_HZ, ULTRASONIC_HZ],
    levelDb: -23,
  },
  neutral: {
    polesHz: [450, 555, 12_000],
    zerosHz: [DC_HZ, ULTRASONIC_HZ, ULTRASONIC_HZ],
    levelDb: -24,
  },
  bright: {
    polesHz: [810, 1000, 12_000],
    zerosHz: [DC_HZ, ULTRASONIC_HZ, ULTRASONIC_HZ],
    levelDb: -25,
  },
});
