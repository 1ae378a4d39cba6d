import { HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  background,
  containerBackground,
  environment,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  scaleEffect,
  shapes,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';

import type { WidgetAppearance, WidgetContent, WidgetKind } from '@/src/core/domain/widget/widgetSnapshot';

export interface IosWidgetProps {
  kind: WidgetKind;
  appearance: WidgetAppearance;
  content: WidgetContent;
}

/**
 * Babel turns this function into a string that the widget extension evaluates. It can therefore use only its
 * arguments and the SwiftUI imports above, and no syntax that needs a Babel helper, such as spread.
 * WidgetKit passes empty props for its loading placeholder.
 */
export function IosWidgetLayout(props: Partial<IosWidgetProps>, context: WidgetEnvironment): JSX.Element {
  'widget';
  const { kind, appearance, content } = props;
  if (!kind || !appearance || !content) {
    return <Spacer modifiers={[containerBackground({ type: 'material', material: 'regular' }, 'widget')]} />;
  }

  const icons = { prayer: 'clock', reading: 'book', listening: 'headphones' } as const;
  const colors = context.colorScheme === 'dark' ? appearance.dark : appearance.light;
  // The extension has no Arabic localisation, so SwiftUI always lays it out from the left.
  const { isRightToLeft } = appearance;
  const startEdge = isRightToLeft ? 'trailing' : 'leading';
  const endEdge = isRightToLeft ? 'leading' : 'trailing';
  const times = context.widgetFamily === 'systemSmall' ? undefined : content.times;

  function orderChildren(children: (JSX.Element | null)[]): (JSX.Element | null)[] {
    return isRightToLeft ? children.reverse() : children;
  }

  function renderText(
    text: string,
    size: number,
    color: string,
    isBold: boolean,
    lineCount: number,
  ): JSX.Element {
    const modifiers = [
      font({ size, weight: isBold ? 'semibold' : 'regular' }),
      foregroundStyle(color),
      multilineTextAlignment(startEdge),
      lineLimit(lineCount),
      minimumScaleFactor(0.7),
    ];
    return <Text modifiers={modifiers}>{text}</Text>;
  }

  function renderCountdown(countdownEnd: number): JSX.Element {
    const modifiers = [
      font({ size: 18, weight: 'medium' }),
      foregroundStyle(colors.accent),
      monospacedDigit(),
      multilineTextAlignment(times ? endEdge : startEdge),
      environment('locale', isRightToLeft ? 'ar_EG' : 'en_GB'),
    ];
    // Swift traps on a range whose lower bound is above its upper bound.
    const lower = new Date(Math.min(context.date.getTime(), countdownEnd));
    return <Text timerInterval={{ lower, upper: new Date(countdownEnd) }} countsDown modifiers={modifiers} />;
  }

  const timeColumns = (times ?? []).map((entry) => (
    <VStack
      key={entry.name}
      spacing={1}
      modifiers={[
        padding({ vertical: 6, horizontal: 2 }),
        frame({ maxWidth: Infinity }),
        background(entry.isNext ? colors.fill : 'transparent', shapes.roundedRectangle({ cornerRadius: 12 })),
      ]}
    >
      {renderText(entry.name, 12, entry.isNext ? colors.foreground : colors.muted, false, 1)}
      {renderText(entry.time, 14, colors.foreground, true, 1)}
    </VStack>
  ));
  const headline = renderText(content.headline, 22, colors.foreground, true, content.note || times ? 1 : 2);
  const countdown = content.countdownEnd ? renderCountdown(content.countdownEnd) : null;
  const gradient = {
    type: 'linearGradient' as const,
    colors: [colors.backgroundStart, colors.backgroundEnd],
    startPoint: { x: 0, y: 0 },
    endPoint: { x: 1, y: 1 },
  };

  return (
    <VStack
      alignment={startEdge}
      spacing={2}
      modifiers={[
        padding({ all: 14 }),
        frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: startEdge }),
        // Container backgrounds and content margins both start with iOS 17.
        context.widgetContentMargins ? containerBackground(gradient, 'widget') : background(gradient),
        widgetURL(content.url),
      ]}
    >
      <HStack spacing={5}>
        {orderChildren([
          <Image key="icon" systemName={icons[kind]} size={13} color={colors.accent} />,
          renderText(content.title, 12, colors.muted, true, 1),
        ])}
      </HStack>
      <Spacer minLength={0} />
      {times ? <HStack>{orderChildren([headline, countdown])}</HStack> : [headline, countdown]}
      {content.detail ? renderText(content.detail, 13, colors.muted, false, 2) : null}
      {content.note || times ? <Spacer minLength={0} /> : null}
      {content.note ? renderText(content.note, 13, colors.accent, true, 1) : null}
      {content.progress === undefined ? null : (
        <ProgressView
          value={content.progress}
          modifiers={[
            tint(colors.accent),
            scaleEffect({ x: isRightToLeft ? -1 : 1, y: 1 }),
            padding({ top: 4 }),
          ]}
        />
      )}
      {times ? <HStack spacing={2}>{orderChildren(timeColumns)}</HStack> : null}
    </VStack>
  );
}
