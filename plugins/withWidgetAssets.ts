import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import type { Widget } from 'react-native-android-widget';
import sharp from 'sharp';

import { createWidgetArtwork } from '@/widgets/widgetArtwork';
import { ANDROID_WIDGET_NAMES, PLACEHOLDER_PALETTE, WIDGET_FONTS } from '@/widgets/widgetConfig';
import { PLAY_BUTTON_SVG, renderArtworkSvg } from '@/widgets/widgetSvg';

import { type GeneratedFiles, withGeneratedFiles } from './generatedFiles';
import { getResourceName } from './stringResources';

const PREVIEW_HEIGHT_PX = 510;
const PREVIEW_BUTTON_SIZE_PX = 144;
const PREVIEW_MARGIN_PX = 48;

const PREVIEW_PATHS = {
  small: './.expo/widget-previews/small.png',
  medium: './.expo/widget-previews/medium.png',
} as const;

const COMMON_WIDGET_OPTIONS = {
  label: `@string/${getResourceName('widgetName')}`,
  description: `@string/${getResourceName('widgetDescription')}`,
  minHeight: '110dp',
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
} as const;

export const ANDROID_WIDGETS: Widget[] = [
  {
    ...COMMON_WIDGET_OPTIONS,
    name: ANDROID_WIDGET_NAMES.small,
    minWidth: '110dp',
    targetCellWidth: 2,
    previewImage: PREVIEW_PATHS.small,
  },
  {
    ...COMMON_WIDGET_OPTIONS,
    name: ANDROID_WIDGET_NAMES.medium,
    minWidth: '250dp',
    targetCellWidth: 4,
    previewImage: PREVIEW_PATHS.medium,
  },
];

export const WIDGET_FONT_PATHS = Object.values(WIDGET_FONTS).map(
  (name) => `node_modules/@expo-google-fonts/manrope/${name.split('_')[1]}/${name}.ttf`,
);

/** The widget picker's picture. It has no text, so it suits every language. */
async function renderPreview(widthPx: number, buttonTopPx: number): Promise<Buffer> {
  const svg = renderArtworkSvg(PLACEHOLDER_PALETTE, { width: widthPx, height: PREVIEW_HEIGHT_PX });
  const input = await sharp(Buffer.from(PLAY_BUTTON_SVG)).resize(PREVIEW_BUTTON_SIZE_PX).toBuffer();
  const left = widthPx - PREVIEW_MARGIN_PX - PREVIEW_BUTTON_SIZE_PX;
  return sharp(Buffer.from(svg))
    .composite([{ input, left, top: buttonTopPx }])
    .png()
    .toBuffer();
}

async function createPreviews(): Promise<GeneratedFiles> {
  const lowerButtonTopPx = PREVIEW_HEIGHT_PX - PREVIEW_MARGIN_PX - PREVIEW_BUTTON_SIZE_PX;
  return {
    [PREVIEW_PATHS.small]: await renderPreview(PREVIEW_HEIGHT_PX, PREVIEW_MARGIN_PX),
    [PREVIEW_PATHS.medium]: await renderPreview(2 * PREVIEW_HEIGHT_PX, lowerButtonTopPx),
  };
}

function createExtensionFiles(projectRoot: string): GeneratedFiles {
  const directory = 'targets/widget/generated';
  const copiedPaths = [...WIDGET_FONT_PATHS, 'modules/surfaces/ios/CountdownAttributes.swift'];
  const copies = copiedPaths.map((sourcePath) => [
    `${directory}/${path.basename(sourcePath)}`,
    readFileSync(path.join(projectRoot, sourcePath)),
  ]);
  const artwork = createWidgetArtwork(PLACEHOLDER_PALETTE);
  return {
    ...Object.fromEntries(copies),
    [`${directory}/PlaceholderArtwork.json`]: JSON.stringify(artwork),
  };
}

/** List after react-native-android-widget, so that the previews exist when it copies them. */
export default function withWidgetAssets(baseConfig: ExpoConfig): ExpoConfig {
  const config = withGeneratedFiles(baseConfig, 'android', createPreviews);
  return withGeneratedFiles(config, 'ios', createExtensionFiles);
}
