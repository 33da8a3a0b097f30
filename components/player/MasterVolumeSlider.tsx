import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Slider, type SliderProps } from '@/components/ui/Slider';
import { convertPositionToVolume, convertVolumeToPosition } from '@/domain/gain';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppStore, useControllers } from '@/hooks/useRuntime';

/** The tapered master volume. It is the only component that renders during its drag. */
export function MasterVolumeSlider(
  appearance: Pick<SliderProps, 'color' | 'thumbColor' | 'style'>,
): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { playback } = useControllers();
  const position = useAppStore('session', ({ masterVolume }) =>
    convertVolumeToPosition(masterVolume),
  );
  return (
    <Slider
      {...appearance}
      label={t('player.volume')}
      value={position}
      valueText={formatPercent(position)}
      onChange={(nextPosition) => playback.setMasterVolume(convertPositionToVolume(nextPosition))}
    />
  );
}
