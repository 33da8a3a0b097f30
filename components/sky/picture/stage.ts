import { createBox, type Box } from '@/components/sky/geometry/shape';
import { clamp, interpolate } from '@/domain/math';

/** World units are points on a 390 × 844 phone. Other sizes scale the world and widen it. */
export const REFERENCE_WIDTH = 390;
export const HORIZON_Y = 446;
/** The near edge of the picture. Below it the ground fades into the backdrop of the controls. */
export const GROUND_Y = 604;
const REFERENCE_SKY_TOP = 140;
const SKYLINE_Y = 345;
const PANORAMA_WIDTH = 1200;
/** Sprites that span the stage overlap its edges by this much, to hide pixel rounding. */
const BLEED = 8;

export interface Size {
  width: number;
  height: number;
}

/** The part of the world that a view shows, and where the landmarks stand in it. */
export interface Stage {
  /** Points per world unit. */
  scale: number;
  left: number;
  right: number;
  top: number;
  bottom: number;
  width: number;
  /** The mix's name ends at this y. */
  titleBottom: number;
  /** Features of the sky stay below this y. */
  skyTop: number;
  /** The size of the open sky relative to the reference phone's. */
  skyScale: number;
  cliffX: number;
  valleyX: number;
  hillX: number;
  islandX: number;
  campX: number;
}

/** Lengths in points. */
interface Framing {
  scale: number;
  controlsHeight: number;
  titleHeight: number;
  /** Height at the top that the sky's features avoid. A wide view has room beside the name. */
  headerHeight: number;
}

const PORTRAIT_CONTROLS_HEIGHT = 240;
const LANDSCAPE_CONTROLS_HEIGHT = 104;
const MAX_BANNER_WIDTH = 540;
const MIN_TABLET_HEIGHT = 600;

function chooseFraming({ width, height }: Size): Framing {
  if (height > width || height >= MIN_TABLET_HEIGHT) {
    const controlsHeight = Math.min(PORTRAIT_CONTROLS_HEIGHT, height * 0.42);
    const pictureHeight = height - controlsHeight;
    const titleHeight = Math.min(130, height * 0.19);
    const headerHeight = titleHeight + 10;
    const fittedScale = (pictureHeight - headerHeight) / (GROUND_Y - REFERENCE_SKY_TOP);
    // A short screen gives up sky before it shrinks the landscape.
    const minScale = Math.min(0.62, pictureHeight / 520);
    const scale = Math.min(width / REFERENCE_WIDTH, Math.max(fittedScale, minScale));
    return { scale, controlsHeight, titleHeight, headerHeight };
  }
  if (width <= MAX_BANNER_WIDTH) {
    return { scale: height / 440, controlsHeight: 0, titleHeight: 0, headerHeight: 6 };
  }
  const controlsHeight = Math.min(LANDSCAPE_CONTROLS_HEIGHT, height * 0.3);
  const scale = (height - controlsHeight) / 450;
  return { scale, controlsHeight, titleHeight: height * 0.2, headerHeight: 14 };
}

export function createStage(size: Size): Stage {
  const { scale, controlsHeight, titleHeight, headerHeight } = chooseFraming(size);
  const width = size.width / scale;
  const left = (REFERENCE_WIDTH - width) / 2;
  const top = GROUND_Y - (size.height - controlsHeight) / scale;
  const skyTop = top + headerHeight / scale;
  const wideness = clamp((width - REFERENCE_WIDTH) / (PANORAMA_WIDTH - REFERENCE_WIDTH), 0, 1);
  const getLandmarkX = (portraitFraction: number, panoramaFraction: number): number =>
    left + width * interpolate(portraitFraction, panoramaFraction, wideness);
  return {
    scale,
    left,
    right: left + width,
    top,
    bottom: top + size.height / scale,
    width,
    titleBottom: top + titleHeight / scale,
    skyTop,
    skyScale: clamp((SKYLINE_Y - skyTop) / (SKYLINE_Y - REFERENCE_SKY_TOP), 0.55, 1.25),
    cliffX: getLandmarkX(0.29, 0.36),
    valleyX: getLandmarkX(0.595, 0.69),
    hillX: getLandmarkX(0.76, 0.76),
    islandX: getLandmarkX(0.79, 0.85),
    campX: getLandmarkX(0.47, 0.2),
  };
}

/** Maps a height in the reference phone's sky to this stage's sky. */
export function getSkyY(stage: Stage, referenceY: number): number {
  return SKYLINE_Y - (SKYLINE_Y - referenceY) * stage.skyScale;
}

export function getStageX(stage: Stage, fraction: number): number {
  return stage.left + stage.width * fraction;
}

/** Scales an item count on the reference phone to the stage's width. */
export function scaleCount(stage: Stage, referenceCount: number): number {
  return referenceCount * (stage.width / REFERENCE_WIDTH) ** 0.75;
}

/** A box across the whole stage. `overhang` leaves room for horizontal motion. */
export function createBand(stage: Stage, top: number, bottom: number, overhang = BLEED): Box {
  return createBox(stage.left - overhang, top, stage.right + overhang, bottom);
}

/** A box across the stage, from above its top edge down to `bottom`. */
export function createSkyBand(stage: Stage, bottom: number): Box {
  return createBand(stage, stage.top - BLEED, bottom);
}
