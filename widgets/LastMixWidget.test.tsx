import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';

import { PLAY_LINK } from '@/domain/command';
import { getSoundPalette } from '@/domain/skyPalette';

import { LastMixWidget } from './LastMixWidget';

const SNAPSHOT = {
  title: '<b>Rain & "fire"</b>',
  subtitle: 'Rain · Fire',
  playLabel: 'Reproducir',
  palette: getSoundPalette('rain'),
};

const flattenProps = ({ props, children = [] }) => [props, ...children.flatMap(flattenProps)];

/** The props of every node, as the library sends them to Android. */
function renderWidget(size) {
  return flattenProps(buildWidgetTree(<LastMixWidget snapshot={SNAPSHOT} size={size} />));
}

describe.each([
  ['small', { width: 150, height: 170 }],
  ['medium', { width: 330, height: 170 }],
])('the %s widget', (_, size) => {
  test('shows the name and sounds unchanged, on one line each', () => {
    expect(renderWidget(size).filter(({ text }) => text)).toMatchObject([
      { text: SNAPSHOT.title, maxLines: 1, truncate: 'END' },
      { text: SNAPSHOT.subtitle, maxLines: 1, truncate: 'END' },
    ]);
  });

  test('has one labelled 48 dp button that opens the play link', () => {
    expect(
      renderWidget(size).filter(({ clickAction }) => clickAction === 'OPEN_URI'),
    ).toMatchObject([
      {
        clickActionData: { uri: PLAY_LINK },
        accessibilityLabel: 'Reproducir',
        width: 48,
        height: 48,
      },
    ]);
  });

  test('opens the app from its background', () => {
    expect(renderWidget(size)[0].clickAction).toBe('OPEN_APP');
  });

  test('draws the sky of the mix at its own size', () => {
    const { svgString } = renderWidget(size).find((props) => props.svgString);
    expect(svgString).toContain(`width="${size.width}" height="${size.height}"`);
    expect(svgString).toContain(SNAPSHOT.palette.horizon);
  });
});
