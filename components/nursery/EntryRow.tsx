import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { LinkRow } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { colors } from '@/theme';

import { ColourBadge } from './ColourBadge';
import type { ScheduleSpan } from './scheduleSpans';
import { useIsStacked } from './useIsStacked';

interface EntryRowProps {
  span: ScheduleSpan;
  /** True for the entry whose colour bedside mode shows now. */
  isActive: boolean;
  onPress: () => void;
}

export function EntryRow({ span, isActive, onPress }: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const isStacked = useIsStacked();
  const { time, colour, endTime } = span;
  return (
    <LinkRow
      leading={<ColourBadge colour={colour} />}
      label={t(`nursery.colours.${colour}`)}
      description={
        isActive && time !== endTime
          ? t('nursery.activeEntry', { time: formatTime(endTime) })
          : undefined
      }
      // `value` can wrap below the label, which a narrow row needs.
      value={isStacked ? formatTime(time) : undefined}
      trailing={
        <>
          {!isStacked && <Text preset="button">{formatTime(time)}</Text>}
          <Icon name="chevron-forward" size={17} color={colors.textSecondary} />
        </>
      }
      onPress={onPress}
    />
  );
}
