import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import type { ColorToken } from '@/constants/theme';
import { useLargeText } from '@/hooks/useLargeText';
import { useLocale } from '@/providers/LanguageProvider';
import { useTheme } from '@/providers/ThemeProvider';

import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useControlDirection } from './useControlDirection';

const ROW_CLASSES = 'flex-row items-center gap-3 py-2';
const ROW_STYLE = { minHeight: 52 };

interface RowProps {
  label: string;
  description?: string;
}

function joinLabels(...labels: (string | undefined)[]): string {
  return labels.filter(Boolean).join(', ');
}

function RowText({ label, description, color }: RowProps & { color?: ColorToken }): ReactNode {
  return (
    <View className="flex-1">
      <Text weight="medium" color={color}>
        {label}
      </Text>
      {description ? (
        <Text size={13} color="muted">
          {description}
        </Text>
      ) : null}
    </View>
  );
}

/** Opens another screen or a sheet, and shows the current `value`. */
export function SettingsRow({
  label,
  description,
  icon,
  value,
  onPress,
}: RowProps & { icon?: IconName; value?: string; onPress(): void }): ReactNode {
  const isLargeText = useLargeText();
  return (
    <Touchable
      accessibilityLabel={joinLabels(label, value, description)}
      onPress={() => onPress()}
      className={ROW_CLASSES}
      style={ROW_STYLE}
    >
      {icon && <IconBadge icon={icon} size={36} />}
      <RowText label={label} description={isLargeText ? joinLabels(value, description) : description} />
      {value && !isLargeText ? (
        <Text size={14} color="muted" align="end" className="max-w-[50%]">
          {value}
        </Text>
      ) : null}
      <Icon name="chevron-right" size={18} color="muted" />
    </Touchable>
  );
}

export function SwitchRow({
  label,
  description,
  icon,
  isOn,
  onChange,
}: RowProps & { icon?: IconName; isOn: boolean; onChange(isOn: boolean): void }): ReactNode {
  const { colors } = useTheme();
  const nativeDirection = useControlDirection();
  const scaleX = useLocale().direction === nativeDirection ? 1 : -1;
  return (
    <Touchable
      role="switch"
      accessibilityLabel={joinLabels(label, description)}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className={ROW_CLASSES}
      style={ROW_STYLE}
    >
      {icon && <IconBadge icon={icon} size={36} />}
      <RowText label={label} description={description} />
      <View aria-hidden style={{ pointerEvents: 'none', direction: 'ltr', transform: [{ scaleX }] }}>
        <Switch
          value={isOn}
          trackColor={{ true: colors.accent, false: colors.muted }}
          thumbColor={colors.onHero}
        />
      </View>
    </Touchable>
  );
}

/** One choice of a radio group. */
export function OptionRow({
  label,
  description,
  icon,
  isSelected,
  onPress,
}: RowProps & { icon?: IconName; isSelected: boolean; onPress(): void }): ReactNode {
  return (
    <Touchable
      role="radio"
      accessibilityLabel={joinLabels(label, description)}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={ROW_CLASSES}
      style={ROW_STYLE}
    >
      {icon && <Icon name={icon} color={isSelected ? 'accent' : 'muted'} />}
      <RowText label={label} description={description} color={isSelected ? 'accent' : 'foreground'} />
      <Icon
        name={isSelected ? 'mc:check-circle' : 'mc:circle-outline'}
        size={24}
        color={isSelected ? 'accent' : 'muted'}
      />
    </Touchable>
  );
}

/** One command of a sheet. */
export function ActionRow({
  label,
  description,
  icon,
  isDestructive,
  onPress,
}: RowProps & { icon: IconName; isDestructive?: boolean; onPress(): void }): ReactNode {
  return (
    <Touchable
      accessibilityLabel={joinLabels(label, description)}
      onPress={() => onPress()}
      className={ROW_CLASSES}
      style={ROW_STYLE}
    >
      <Icon name={icon} color={isDestructive ? 'error' : 'accent'} />
      <RowText label={label} description={description} color={isDestructive ? 'error' : 'foreground'} />
    </Touchable>
  );
}
