/** @jest-environment node */
import { wcagContrast } from 'culori';
import sharp from 'sharp';

import { SOUNDS } from '@/data/catalog';
import { getSoundPalette } from '@/domain/skyPalette';

import { renderArtworkSvg } from './widgetSvg';

function renderArtwork(soundId, size) {
  return sharp(Buffer.from(renderArtworkSvg(getSoundPalette(soundId), size)));
}

test.each([
  { width: 110, height: 240 },
  { width: 420, height: 110 },
])('the artwork covers a widget of %j', async (size) => {
  expect((await renderArtwork('rain', size).stats()).isOpaque).toBe(true);
});

test.each(SOUNDS.map(({ id }) => id))(
  'text has a contrast of 4.5 on the %s sky',
  async (soundId) => {
    const textArea = { left: 16, top: 98, width: 240, height: 44 };
    const background = await renderArtwork(soundId, { width: 338, height: 158 })
      .extract(textArea)
      .toBuffer();
    const [r, g, b] = (await sharp(background).stats()).channels.map(({ max }) => max / 255);
    expect(wcagContrast({ mode: 'rgb', r, g, b }, '#c3c9dc')).toBeGreaterThanOrEqual(4.5);
  },
);
