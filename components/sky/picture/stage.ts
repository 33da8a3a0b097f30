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
  /** Widens the mountains on a wide stage. */
  ridgeStretch: number;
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

const MIN_PORTRAIT_ASPECT_RATIO = 1.25;
const MAX_BANNER_WIDTH = 564;
const MIN_TABLET_HEIGHT = 600;
/** World height from the highest features of a low sky down to GROUND_Y. */
const COMPACT_PICTURE_HEIGHT = 440;

/** Portrait, and tablets either way up: the name above the picture and the controls below it. */
function frameStacked({ width, height }: Size): Framing {
  const controlsHeight = clamp(height * 0.3, Math.min(222, height * 0.42), 250);
  const pictureHeight = height - controlsHeight;
  const titleHeight = Math.min(130, height * 0.17);
  const headerHeight = titleHeight + 10;
  // A short or wide screen gives up sky before it shrinks the landscape.
  const skyTop = width > height || height < 700 ? 230 : REFERENCE_SKY_TOP + 10;
  const scale = Math.min(
    width / REFERENCE_WIDTH,
    (pictureHeight - headerHeight) / (GROUND_Y - skyTop),
  );
  return { scale, controlsHeight, titleHeight, headerHeight };
}

/** A phone on its side: one row of controls, and the sky's features beside the name. */
function frameLandscape({ height }: Size): Framing {
  const controlsHeight = Math.min(112, height * 0.3);
  const scale = (height - controlsHeight) / COMPACT_PICTURE_HEIGHT;
  return { scale, controlsHeight, titleHeight: height * 0.2, headerHeight: 14 };
}

/** A picture with nothing over it. A very low one loses some of its lake and some of its sky. */
function frameBanner({ width, height }: Size): Framing {
  const scale = Math.max(height / COMPACT_PICTURE_HEIGHT, width / 900);
  const croppedHeight = COMPACT_PICTURE_HEIGHT * scale - height;
  return { scale, controlsHeight: -0.6 * croppedHeight, titleHeight: 0, headerHeight: 6 };
}

function chooseFraming(size: Size): Framing {
  const isPortrait = size.height > size.width * MIN_PORTRAIT_ASPECT_RATIO;
  if (isPortrait || size.height >= MIN_TABLET_HEIGHT) return frameStacked(size);
  return size.width <= MAX_BANNER_WIDTH ? frameBanner(size) : frameLandscape(size);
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
    ridgeStretch: interpolate(1, 1.4, wideness),
    cliffX: getLandmarkX(0.29, 0.27),
    valleyX: getLandmarkX(0.595, 0.75),
    hillX: getLandmarkX(0.76, 0.8),
    islandX: getLandmarkX(0.79, 0.86),
    campX: getLandmarkX(0.47, 0.48),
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
  return referenceCount * (stage.width / REFERENCE_WIDTH) ** 0.6;
}

/** A box across the whole stage. `overhang` leaves room for horizontal motion. */
export function createBand(stage: Stage, top: number, bottom: number, overhang = BLEED): Box {
  return createBox(stage.left - overhang, top, stage.right + overhang, bottom);
}

/** A box across the stage, from above its top edge down to `bottom`. */
export function createSkyBand(stage: Stage, bottom: number): Box {
  return createBand(stage, stage.top - BLEED, bottom);
}
