import { lightFormat } from 'date-fns/lightFormat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClockFace } from '@/components/clock/ClockFace';
import { SCHEDULE_ICONS } from '@/components/nursery/ColourBadge';
import { CRY_STATUS_ICONS, useCryStatus } from '@/components/nursery/useCryStatus';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ScheduleColour } from '@/domain/nursery';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { useNextDawnText } from '@/hooks/useNextDawnText';
import { useNowMs } from '@/hooks/useNowMs';
import { useAppStore } from '@/hooks/useRuntime';
import { spacing } from '@/theme';

import { getBurnInOffset, MAX_BURN_IN_OFFSET } from './burnInOffset';

const SCHEDULE_ICON_RATIO = 0.26;
/** A clock this large is on a tablet, which is read from across the room. */
const TABLET_MIN_FONT_SIZE = 190;

interface BedsideClockProps {
  fontSize: number;
  color: string;
  scheduleColour: ScheduleColour | undefined;
}

/** The time, above the active OK-to-wake entry, the next Dawn and the state of cry detection. */
export function BedsideClock({ fontSize, color, scheduleColour }: BedsideClockProps): ReactElement {
  const { t } = useTranslation();
  const showSeconds = useAppStore('bedside', (settings) => settings.showSeconds);
  const nowMs = useNowMs(showSeconds ? SECOND_MS : MINUTE_MS);
  const dawnText = useNextDawnText();
  const cryStatus = useCryStatus();
  const isTablet = fontSize >= TABLET_MIN_FONT_SIZE;
  const { x, y } = getBurnInOffset(nowMs);

  return (
    <View style={[styles.block, { transform: [{ translateX: x }, { translateY: y }] }]}>
      <ClockFace
        time={nowMs}
        fontSize={fontSize}
        color={color}
        seconds={showSeconds ? lightFormat(nowMs, 'ss') : undefined}
      />
      {scheduleColour && (
        <View collapsable={false} aria-live="polite" style={[styles.line, styles.scheduleLine]}>
          <Icon
            name={SCHEDULE_ICONS[scheduleColour]}
            size={Math.round(fontSize * SCHEDULE_ICON_RATIO)}
            color={color}
          />
          <Text preset={isTablet ? 'display' : 'heading'} color={color} style={styles.text}>
            {t(`nursery.colours.${scheduleColour}`)}
          </Text>
        </View>
      )}
      {dawnText !== null && (
        <StatusLine isLarge={isTablet} icon="alarm-outline" color={color} text={dawnText} />
      )}
      {cryStatus !== null && (
        <StatusLine
          isLarge={isTablet}
          icon={CRY_STATUS_ICONS[cryStatus]}
          color={color}
          text={t(`nursery.cryStatus.${cryStatus}`)}
        />
      )}
    </View>
  );
}

interface StatusLineProps {
  icon: IconName;
  text: string;
  color: string;
  isLarge: boolean;
}

function StatusLine({ icon, text, color, isLarge }: StatusLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={isLarge ? 24 : 16} color={color} />
      <Text preset={isLarge ? 'heading' : 'overline'} color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { alignItems: 'center', gap: spacing.sm, padding: MAX_BURN_IN_OFFSET },
  line: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  scheduleLine: { gap: spacing.md, marginBottom: spacing.sm },
  text: { flexShrink: 1 },
});
