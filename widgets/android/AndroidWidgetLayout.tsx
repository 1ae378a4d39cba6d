import type { JSX } from 'react';
import { FlexWidget, SvgWidget, TextWidget, type FlexWidgetStyle } from 'react-native-android-widget';

import {
  describeContent,
  type WidgetColors,
  type WidgetContent,
  type WidgetKind,
} from '@/src/core/domain/widget/widgetSnapshot';

import { createIconSvg } from './createIconSvg';
import { MINIMUM_SIZES, type WidgetSize } from './widgetSizes';

const MAX_SCALE = 1.4;
/** Layout weights are integers. */
const PROGRESS_WEIGHT_TOTAL = 100;

/** The library calls components as plain functions, so they have no hooks or context and never return null. */
interface Theme {
  colors: WidgetColors;
  isRightToLeft: boolean;
  scale: number;
}

interface LabelProps {
  theme: Theme;
  text: string;
  size: number;
  color: keyof WidgetColors;
  isBold?: boolean;
  lineCount?: number;
}

function Label({ theme, text, size, color, isBold = false, lineCount = 1 }: LabelProps): JSX.Element {
  return (
    <TextWidget
      text={text}
      maxLines={lineCount}
      truncate="END"
      // A widget cannot scroll, so its text follows the widget's size instead of the phone's font scale.
      allowFontScaling={false}
      style={{
        fontSize: size * theme.scale,
        fontWeight: isBold ? '600' : '400',
        color: theme.colors[color],
        textAlign: theme.isRightToLeft ? 'right' : 'left',
      }}
    />
  );
}

/** The library draws outside any window, where Android always lays out from the left. */
function Row({
  theme,
  style,
  children,
}: {
  theme: Theme;
  style?: FlexWidgetStyle;
  children: JSX.Element[];
}): JSX.Element {
  return (
    <FlexWidget style={{ flexDirection: 'row', alignItems: 'center', ...style }}>
      {theme.isRightToLeft ? [...children].reverse() : children}
    </FlexWidget>
  );
}

function ProgressBar({ theme, progress }: { theme: Theme; progress: number }): JSX.Element {
  const weight = Math.round(progress * PROGRESS_WEIGHT_TOTAL);
  const bar = { width: 0, height: 6, borderRadius: 3 };
  return (
    <Row
      theme={theme}
      style={{ ...bar, width: 'match_parent', marginTop: 4, backgroundColor: theme.colors.fill }}
    >
      <FlexWidget style={{ ...bar, flex: weight, backgroundColor: theme.colors.accent }} />
      <FlexWidget style={{ ...bar, flex: PROGRESS_WEIGHT_TOTAL - weight }} />
    </Row>
  );
}

function TimeColumns({
  theme,
  times,
}: {
  theme: Theme;
  times: NonNullable<WidgetContent['times']>;
}): JSX.Element {
  const column = {
    width: 0,
    flex: 1,
    alignItems: 'center',
    paddingVertical: 4 * theme.scale,
    borderRadius: 12,
  } as const;
  return (
    <Row theme={theme} style={{ width: 'match_parent' }}>
      {times.map(({ name, time, isNext }) => (
        <FlexWidget key={name} style={isNext ? { ...column, backgroundColor: theme.colors.fill } : column}>
          <Label theme={theme} text={name} size={10} color={isNext ? 'foreground' : 'muted'} />
          <Label theme={theme} text={time} size={12} color="foreground" isBold />
        </FlexWidget>
      ))}
    </Row>
  );
}

interface AndroidWidgetLayoutProps extends Omit<Theme, 'scale'> {
  kind: WidgetKind;
  content: WidgetContent;
  size: WidgetSize;
}

export function AndroidWidgetLayout({
  kind,
  content,
  size,
  colors,
  isRightToLeft,
}: AndroidWidgetLayoutProps): JSX.Element {
  const { title, headline, detail, note, progress, times } = content;
  const fitScale = Math.min(size.width / MINIMUM_SIZES[kind].width, size.height / MINIMUM_SIZES[kind].height);
  const scale = Math.min(Math.max(fitScale, 1), MAX_SCALE);
  const theme = { colors, isRightToLeft, scale };
  const alignItems = isRightToLeft ? 'flex-end' : 'flex-start';
  const hasFooter = Boolean(note ?? times);
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: content.url }}
      accessibilityLabel={describeContent(content)}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        paddingHorizontal: 12 * scale,
        paddingVertical: 10 * scale,
        alignItems,
        borderRadius: 24,
        backgroundGradient: { from: colors.backgroundStart, to: colors.backgroundEnd, orientation: 'TL_BR' },
      }}
    >
      <Row theme={theme} style={{ flexGap: 5 }}>
        <SvgWidget
          svg={createIconSvg(kind, colors.accent)}
          style={{ width: 13 * scale, height: 13 * scale }}
        />
        <Label theme={theme} text={title} size={11} color="muted" isBold />
      </Row>
      <FlexWidget style={{ width: 'match_parent', flex: 1, justifyContent: 'center', alignItems }}>
        <Label theme={theme} text={headline} size={times ? 22 : 17} color="foreground" isBold />
        {detail && (
          <Label theme={theme} text={detail} size={12} color="muted" lineCount={hasFooter ? 1 : 2} />
        )}
      </FlexWidget>
      {note && <Label theme={theme} text={note} size={11} color="accent" isBold />}
      {progress !== undefined && <ProgressBar theme={theme} progress={progress} />}
      {times && <TimeColumns theme={theme} times={times} />}
    </FlexWidget>
  );
}
