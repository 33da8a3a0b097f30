import type { ReactElement } from 'react';
import { FlexWidget, OverlapWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import { PLAY_LINK } from '@/domain/command';
import type { WidgetSnapshot } from '@/services/surfaces';

import { WIDGET_FONTS } from './widgetConfig';
import { PLAY_BUTTON_SVG, renderArtworkSvg, type WidgetSize } from './widgetSvg';

const MEDIUM_MIN_WIDTH_DP = 230;
const CORNER_RADIUS_DP = 24;
const PLAY_BUTTON_SIZE_DP = 48;
const FILL_PARENT = { width: 'match_parent', height: 'match_parent' } as const;

interface LastMixWidgetProps {
  snapshot: WidgetSnapshot;
  size: WidgetSize;
}

function PlayButton({ label }: { label: string }): ReactElement {
  return (
    <SvgWidget
      svg={PLAY_BUTTON_SVG}
      style={{ width: PLAY_BUTTON_SIZE_DP, height: PLAY_BUTTON_SIZE_DP }}
      clickAction="OPEN_URI"
      clickActionData={{ uri: PLAY_LINK }}
      accessibilityLabel={label}
    />
  );
}

function MixText(props: { snapshot: WidgetSnapshot; titleSize: number }): ReactElement {
  return (
    <FlexWidget>
      <TextWidget
        text={props.snapshot.title}
        maxLines={1}
        truncate="END"
        style={{ color: '#eef1fb', fontFamily: WIDGET_FONTS.title, fontSize: props.titleSize }}
      />
      <TextWidget
        text={props.snapshot.subtitle}
        maxLines={1}
        truncate="END"
        style={{ color: '#c3c9dc', fontFamily: WIDGET_FONTS.subtitle, fontSize: 12 }}
      />
    </FlexWidget>
  );
}

function SmallContent({ snapshot }: { snapshot: WidgetSnapshot }): ReactElement {
  return (
    <FlexWidget style={{ ...FILL_PARENT, padding: 14, justifyContent: 'space-between' }}>
      <FlexWidget style={{ width: 'match_parent', alignItems: 'flex-end' }}>
        <PlayButton label={snapshot.playLabel} />
      </FlexWidget>
      <MixText snapshot={snapshot} titleSize={17} />
    </FlexWidget>
  );
}

function MediumContent({ snapshot }: { snapshot: WidgetSnapshot }): ReactElement {
  return (
    <FlexWidget
      style={{ ...FILL_PARENT, padding: 16, flexDirection: 'row', alignItems: 'flex-end' }}
    >
      <FlexWidget style={{ flex: 1, width: 0, marginRight: 12 }}>
        <MixText snapshot={snapshot} titleSize={22} />
      </FlexWidget>
      <PlayButton label={snapshot.playLabel} />
    </FlexWidget>
  );
}

/** The Android widget. It follows its width, since the user can resize either provider. */
export function LastMixWidget({ snapshot, size }: LastMixWidgetProps): ReactElement {
  const Content = size.width >= MEDIUM_MIN_WIDTH_DP ? MediumContent : SmallContent;
  return (
    <OverlapWidget
      style={{ ...FILL_PARENT, borderRadius: CORNER_RADIUS_DP, overflow: 'hidden' }}
      clickAction="OPEN_APP"
      accessibilityLabel={`${snapshot.title}, ${snapshot.subtitle}`}
    >
      <SvgWidget svg={renderArtworkSvg(snapshot.palette, size)} style={FILL_PARENT} />
      <Content snapshot={snapshot} />
    </OverlapWidget>
  );
}
