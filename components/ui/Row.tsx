import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { ProBadge } from './ProBadge';
import { SwitchIndicator } from './Switch';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowContentProps {
  label: string;
  description?: string;
  icon?: IconName;
  /** Takes the position of `icon`. */
  leading?: ReactNode;
  value?: string;
  hasProBadge?: boolean;
}

interface LinkRowProps extends RowContentProps {
  onPress: () => void;
  isDisabled?: boolean;
  /** Takes the position of the chevron. */
  trailing?: ReactNode;
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** A row that only informs. */
export function InfoRow(props: RowContentProps): ReactElement {
  return (
    <View accessible style={[styles.row, styles.infoRow]}>
      <RowContent {...props} />
    </View>
  );
}

/** A row that opens a screen or runs an action. */
export function LinkRow({ onPress, isDisabled, trailing, ...content }: LinkRowProps): ReactElement {
  return (
    <Touchable disabled={isDisabled} onPress={onPress} style={styles.row}>
      <RowContent {...content} />
      {trailing ?? <Icon name="chevron-forward" size={17} color={colors.textSecondary} />}
    </Touchable>
  );
}

export function SwitchRow({
  isOn,
  onChange,
  isDisabled,
  ...content
}: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowContent {...content} />
      <SwitchIndicator isOn={isOn} />
    </Touchable>
  );
}

function RowContent({
  label,
  description,
  icon,
  leading,
  value,
  hasProBadge = false,
}: RowContentProps): ReactElement {
  return (
    <>
      {icon ? <Icon name={icon} size={20} color={colors.selection} /> : leading}
      <View style={styles.text}>
        <View style={styles.firstLine}>
          <View style={styles.labelGroup}>
            <Text style={styles.shrinkable}>{label}</Text>
            {hasProBadge && <ProBadge />}
          </View>
          {value !== undefined && (
            <Text color={colors.textSecondary} style={styles.shrinkable}>
              {value}
            </Text>
          )}
        </View>
        {description !== undefined && (
          <Text preset="caption" color={colors.textSecondary}>
            {description}
          </Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  infoRow: { alignItems: 'flex-start', paddingVertical: spacing.lg },
  text: { flex: 1, gap: spacing.xxs },
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  labelGroup: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  shrinkable: { flexShrink: 1 },
});
