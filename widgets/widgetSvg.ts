import { serializeHex } from 'culori/fn';

import type { SkyPalette } from '@/domain/skyPalette';

import { type ArtworkLayer, createWidgetArtwork } from './widgetArtwork';

export interface WidgetSize {
  width: number;
  height: number;
}

const SVG_NAMESPACE = 'xmlns="http://www.w3.org/2000/svg"';

export const PLAY_BUTTON_SVG =
  `<svg ${SVG_NAMESPACE} viewBox="0 0 48 48" width="192" height="192">` +
  '<circle cx="24" cy="24" r="24" fill="#456eea"/>' +
  '<path d="M19.5 16.5v15l13-7.5z" fill="#fff" stroke="#fff" stroke-width="3" stroke-linejoin="round"/>' +
  '</svg>';

function renderLayer({ polygons, stops }: ArtworkLayer, id: string, height: number): string {
  const stopElements = stops.map(({ red, green, blue, opacity, location }) => {
    const color = serializeHex({ mode: 'rgb', r: red, g: green, b: blue });
    return `<stop offset="${location}" stop-color="${color}" stop-opacity="${opacity}"/>`;
  });
  const pathData = polygons.map((points) => `M${points.join('L')}Z`).join('');
  return (
    `<linearGradient id="${id}" gradientUnits="userSpaceOnUse" x1="0" y1="0" x2="0" y2="${height}">` +
    `${stopElements.join('')}</linearGradient><path d="${pathData}" fill="url(#${id})"/>`
  );
}

/** The artwork, centred and cropped to cover `size`. */
export function renderArtworkSvg(palette: SkyPalette, size: WidgetSize): string {
  const { width, height, layers } = createWidgetArtwork(palette);
  return (
    `<svg ${SVG_NAMESPACE} width="${size.width}" height="${size.height}" ` +
    `viewBox="0 0 ${width} ${height}" preserveAspectRatio="xMidYMid slice">` +
    `${layers.map((layer, index) => renderLayer(layer, `layer${index}`, height)).join('')}</svg>`
  );
}
