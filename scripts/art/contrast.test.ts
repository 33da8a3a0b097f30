import { wcagContrast } from 'culori';

import { createBox } from '@/components/sky/geometry/shape';
import { composePicture } from '@/components/sky/picture/composePicture';
import { createStage } from '@/components/sky/picture/stage';
import { createMix, PHONE } from '@/components/sky/testing/fixtures';
import { SOUND_IDS, type SoundId } from '@/domain/sound';
import { colors } from '@/theme';

import { renderPicture } from './stillPicture';

const STAGE = createStage(PHONE);
/** Averaging over cells about as large as a letter's counter ignores single stars and raindrops. */
const CELL_POINTS = 6;

async function measureLowestContrast(
  soundId: SoundId,
  top: number,
  bottom: number,
  textColor: string,
) {
  const picture = composePicture(createMix({ [soundId]: 1 }, 1), STAGE);
  const crop = createBox(
    STAGE.left,
    STAGE.top + top / STAGE.scale,
    STAGE.right,
    STAGE.top + bottom / STAGE.scale,
  );
  const pixels = await renderPicture(picture, {
    crop,
    widthPixels: PHONE.width / CELL_POINTS,
    sprites: picture.sprites,
  })
    .flatten()
    .raw()
    .toBuffer();
  const backgrounds = pixels.toString('hex').match(/.{6}/g)!;
  return Math.min(...backgrounds.map((background) => wcagContrast(`#${background}`, textColor)));
}

describe.each(SOUND_IDS)('over %s at full intensity', (soundId) => {
  test("the mix's name keeps a contrast of 4.5", async () => {
    expect(await measureLowestContrast(soundId, 68, 130, colors.textOnSky)).toBeGreaterThan(4.5);
  });

  test("the controls' labels keep a contrast of 4.5", async () => {
    expect(await measureLowestContrast(soundId, 610, 844, colors.textSecondary)).toBeGreaterThan(
      4.5,
    );
  });
});
