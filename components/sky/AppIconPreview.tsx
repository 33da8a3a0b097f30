import type { ReactElement } from 'react';

import type { AppIconId } from '@/domain/appIcon';

import { ImageStack, type ThumbnailProps } from './Thumbnails';

export function AppIconPreview({
  iconId,
  style,
}: ThumbnailProps & { iconId: AppIconId }): ReactElement {
  return <ImageStack images={[{ name: `icon-${iconId}` }]} style={style} />;
}
