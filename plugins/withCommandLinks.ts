import type { ExpoConfig } from 'expo/config';
import { CodeGenerator, withMainActivity } from 'expo/config-plugins';

import { SCENES } from '@/data/catalog';
import { PLAY_LINK } from '@/domain/command';

import {
  ANDROID_NAMESPACE,
  ANDROID_RESOURCE_DIRECTORY,
  formatXml,
  type GeneratedFiles,
  withGeneratedFiles,
} from './generatedFiles';
import { getResourceName, getSceneResourceName } from './stringResources';

/** `glyph` is path data in a 48 dp square. */
const LAUNCHER_SHORTCUTS = [
  { id: 'play', label: getResourceName('playLastMix'), link: PLAY_LINK, glyph: 'M20,17V31L32,24Z' },
  {
    id: 'timer',
    label: getResourceName('timerShortcut'),
    link: 'lullmere://command/timer?minutes=30',
    glyph: 'M18,16H30L18,32H30Z',
  },
  {
    id: 'scene',
    label: getSceneResourceName('steadyRain'),
    link: 'lullmere://command/scene?id=steadyRain',
    glyph: 'M24,15L29,23.5A6,6 0 1 1 19,23.5Z',
  },
  {
    id: 'stop',
    label: getResourceName('stop'),
    link: 'lullmere://command/stop',
    glyph: 'M18,18H30V30H18Z',
  },
];

const DISCARD_REPLAYED_LINK = `    // Android passes the original intent again from Recents and when it restores the activity.
    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isFromRecents || savedInstanceState != null) {
      intent = android.content.Intent(intent).setData(null)
    }`;

const KEEP_NEW_INTENT = `  // A link that restores the activity arrives here before JavaScript, which then reads \`intent\`.
  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }
`;

function createShortcutIcon(glyph: string): string {
  const size = { 'android:width': '48dp', 'android:height': '48dp' };
  const viewport = { 'android:viewportWidth': '48', 'android:viewportHeight': '48' };
  const path = [
    {
      'android:pathData': 'M2,24A22,22 0 1 0 46,24A22,22 0 1 0 2,24Z',
      'android:fillColor': '#191e2a',
    },
    {
      'android:pathData': glyph,
      'android:strokeColor': '#b4c5ff',
      'android:strokeWidth': '2',
      'android:strokeLineJoin': 'round',
    },
  ].map(($) => ({ $ }));
  return formatXml({ vector: { $: { ...ANDROID_NAMESPACE, ...size, ...viewport }, path } });
}

function createShortcutFiles(packageName: string | undefined): GeneratedFiles {
  const shortcut = LAUNCHER_SHORTCUTS.map(({ id, label, link }) => ({
    $: {
      'android:shortcutId': id,
      'android:icon': `@drawable/shortcut_${id}`,
      'android:shortcutShortLabel': `@string/${label}`,
    },
    intent: {
      $: {
        'android:action': 'android.intent.action.VIEW',
        'android:data': link,
        'android:targetPackage': packageName,
        'android:targetClass': 'com.lullmere.surfaces.ShortcutActivity',
      },
    },
  }));
  const icons = LAUNCHER_SHORTCUTS.map(({ id, glyph }) => [
    `${ANDROID_RESOURCE_DIRECTORY}/drawable/shortcut_${id}.xml`,
    createShortcutIcon(glyph),
  ]);
  return {
    ...Object.fromEntries(icons),
    [`${ANDROID_RESOURCE_DIRECTORY}/xml/shortcuts.xml`]: formatXml({
      shortcuts: { $: ANDROID_NAMESPACE, shortcut },
    }),
  };
}

/** Xcode extracts an intent parameter's values from literals at build time. */
function createSceneEnum(): string {
  const cases = SCENES.map(({ id }) => `  case ${id}`);
  const names = SCENES.map(({ id }) => `    .${id}: "${getSceneResourceName(id)}",`);
  return `import AppIntents

enum SleepScene: String, AppEnum {
${cases.join('\n')}

  static let typeDisplayRepresentation: TypeDisplayRepresentation = "${getResourceName('scene')}"
  static let caseDisplayRepresentations: [SleepScene: DisplayRepresentation] = [
${names.join('\n')}
  ]
}
`;
}

function insertBefore(src: string, anchor: RegExp, tag: string, newSrc: string): string {
  return CodeGenerator.mergeContents({ src, newSrc, anchor, tag, offset: 0, comment: '//' })
    .contents;
}

/** Launcher shortcuts, Siri's scene list, and exactly one delivery of each link on Android. */
export default function withCommandLinks(baseConfig: ExpoConfig): ExpoConfig {
  let config = withGeneratedFiles(baseConfig, 'ios', () => ({
    'targets/intents/generated/SleepScene.swift': createSceneEnum(),
  }));
  config = withGeneratedFiles(config, 'android', () =>
    createShortcutFiles(baseConfig.android?.package),
  );
  return withMainActivity(config, (modConfig) => {
    let source = modConfig.modResults.contents;
    source = insertBefore(source, /super\.onCreate\(/, 'replayed-link', DISCARD_REPLAYED_LINK);
    source = insertBefore(source, /override fun onCreate\(/, 'new-intent', KEEP_NEW_INTENT);
    modConfig.modResults.contents = source;
    return modConfig;
  });
}
