import sharp, { type OverlayOptions, type Sharp } from 'sharp';

import { createFadeStops, createVerticalGradient } from '@/components/sky/geometry/paint';
import { traceRectangle } from '@/components/sky/geometry/path';
import { createCenteredBox, type Box } from '@/components/sky/geometry/shape';
import { getBackdropColor } from '@/components/sky/landscape/terrainColors';
import { createEnvironment, MOON_SOUND_IDS } from '@/components/sky/picture/blend';
import {
  composePicture,
  type Picture,
  type PictureSprite,
} from '@/components/sky/picture/composePicture';
import type { DepthSlot } from '@/components/sky/picture/sprite';
import { createStage } from '@/components/sky/picture/stage';
import { SCENES } from '@/data/catalog';
import { SOUND_IDS, type Layer, type Scene, type SoundId } from '@/domain/sound';

import { formatShapes } from './renderSvg';
import { renderPicture } from './stillPicture';

const SOUND_PIXELS = 300;
const SCENE_WIDTH_PIXELS = 495;
const MIX_PIXELS = 240;
const THUMBNAIL_INTENSITY = 0.75;
const RAIN_OUTLINE_WIDTH = 0.55;

const PHONE_STAGE = createStage({ width: 390, height: 844 });
/** A lower sky brings the moon and the campfire into one square. */
const MIX_STAGE = { ...PHONE_STAGE, skyTop: 205, skyScale: 0.68 };
const MIX_CROP: Box = { x: 0, y: 208, width: 390, height: 390 };
const SCENE_ASPECT_RATIO = 205 / 165;

/** The centre and half-width of the square around each sound's focal element. */
const SOUND_CROPS: Record<SoundId, readonly [x: number, y: number, radius: number]> = {
  white: [215, 272, 130],
  pink: [208, 265, 135],
  brown: [234, 338, 112],
  gray: [220, 272, 135],
  green: [200, 275, 140],
  boxFan: [298, 432, 92],
  rain: [225, 305, 105],
  wind: [205, 405, 168],
  ocean: [240, 402, 155],
  fire: [186, 520, 82],
  thunder: [222, 288, 125],
  birdsong: [265, 285, 120],
  crickets: [215, 490, 90],
  stream: [92, 452, 88],
  heartbeat: [212, 256, 115],
  train: [236, 405, 92],
};

/** These sounds have features in both the sky and the foreground. */
const LOW_SKY_SOUND_IDS: SoundId[] = ['ocean', 'wind'];

const OCCLUDING_SLOTS: DepthSlot[] = [
  'ridges',
  'hills',
  'water',
  'headlands',
  'shore',
  'foreground',
];

function createSoloMix(soundId: SoundId): Layer[] {
  return [{ soundId, volume: 1, intensity: THUMBNAIL_INTENSITY }];
}

/** Rain at its own width would vanish in a thumbnail, so its streaks are outlined too. */
function thickenRain(picture: Picture): Picture {
  const thicken = (sprite: PictureSprite): PictureSprite => ({
    ...sprite,
    draw: (random) =>
      sprite
        .draw(random)
        .flatMap((shape) => [shape, { ...shape, strokeWidth: RAIN_OUTLINE_WIDTH }]),
  });
  const sprites = picture.sprites.map((sprite) =>
    sprite.name.includes('Rain') ? thicken(sprite) : sprite,
  );
  return { ...picture, sprites };
}

function renderSound(soundId: SoundId): Sharp {
  const [x, y, radius] = SOUND_CROPS[soundId];
  const picture = composePicture(
    createSoloMix(soundId),
    LOW_SKY_SOUND_IDS.includes(soundId) ? MIX_STAGE : PHONE_STAGE,
  );
  return renderPicture(thickenRain(picture), {
    crop: createCenteredBox([x, y], radius),
    widthPixels: SOUND_PIXELS,
  });
}

/** The card's name covers its lowest quarter, so a scene with a camp is framed lower. */
function renderScene({ layers }: Scene): Sharp {
  const hasCamp = layers.some(({ soundId }) => soundId === 'fire');
  const picture = composePicture(layers, hasCamp ? MIX_STAGE : PHONE_STAGE);
  const frame = hasCamp ? { x: 5, y: 232, width: 380 } : { x: 36, y: 166, width: 350 };
  const crop = { ...frame, height: frame.width * SCENE_ASPECT_RATIO };
  const bottom = crop.y + crop.height;
  const backdrop = getBackdropColor(picture.environment.palette);
  const shade = {
    path: traceRectangle(crop),
    paint: createVerticalGradient(
      bottom - 115,
      bottom,
      createFadeStops(backdrop, [0, 0.55, 0.85, 1]),
    ),
  };
  const overlay = formatShapes([shade], 'shade');
  return renderPicture(thickenRain(picture), {
    crop,
    widthPixels: SCENE_WIDTH_PIXELS,
    overlay,
  }).flatten({ background: backdrop });
}

/** Every part of a mix's thumbnail is drawn on the lake, so that the parts line up. */
function composeMixPart(soundId: SoundId): Picture {
  const layers = createSoloMix(soundId);
  const environment = { ...createEnvironment(layers, MIX_STAGE), isSea: false };
  const picture = thickenRain(composePicture(layers, MIX_STAGE, environment));
  // Translucent swell takes on the colour of whichever backdrop lies under it.
  const sprites = picture.sprites.map((sprite) =>
    sprite.name.startsWith('swell') ? { ...sprite, opacityGain: 0.55 } : sprite,
  );
  return { ...picture, sprites };
}

function renderMixSprites(picture: Picture, sprites: PictureSprite[]): Sharp {
  return renderPicture(picture, { crop: MIX_CROP, widthPixels: MIX_PIXELS, sprites });
}

/** The selected sprites on transparency, erased wherever terrain stands in front of them. */
async function renderCutout(
  picture: Picture,
  isSelected: (sprite: PictureSprite) => boolean,
): Promise<Sharp> {
  const isOccluder = ({ soundId, slot }: PictureSprite): boolean =>
    !soundId && OCCLUDING_SLOTS.includes(slot);
  const steps = await Promise.all(
    picture.sprites
      .filter((sprite) => isSelected(sprite) || isOccluder(sprite))
      .map(async (sprite): Promise<OverlayOptions> => ({
        input: await renderMixSprites(picture, [sprite]).png().toBuffer(),
        blend: isOccluder(sprite) ? 'dest-out' : 'over',
      })),
  );
  return sharp(await renderMixSprites(picture, []).composite(steps).png().toBuffer());
}

async function renderMixParts(soundId: SoundId): Promise<[string, Sharp][]> {
  const picture = composeMixPart(soundId);
  const landscape = picture.sprites.filter((sprite) => !sprite.soundId && sprite.slot !== 'scrim');
  const isMoon = ({ name }: PictureSprite): boolean => name.startsWith('moon');
  const parts: [string, Sharp][] = [
    [`backdrop-${soundId}`, renderMixSprites(picture, landscape)],
    [
      `features-${soundId}`,
      await renderCutout(picture, (sprite) => sprite.soundId === soundId && !isMoon(sprite)),
    ],
  ];
  if (MOON_SOUND_IDS.some((moonSoundId) => moonSoundId === soundId)) {
    parts.push([`moon-${soundId}`, await renderCutout(picture, isMoon)]);
  }
  return parts;
}

/** Every thumbnail, by the name that components/sky/Thumbnails.tsx looks up. */
export async function renderThumbnails(): Promise<[string, Sharp][]> {
  return [
    ...SOUND_IDS.map((soundId): [string, Sharp] => [`sound-${soundId}`, renderSound(soundId)]),
    ...SCENES.map((scene): [string, Sharp] => [`scene-${scene.id}`, renderScene(scene)]),
    ...(await Promise.all(SOUND_IDS.map(renderMixParts))).flat(),
  ];
}
