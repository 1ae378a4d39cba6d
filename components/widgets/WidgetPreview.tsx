import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { COLOR_TOKENS } from '@/src/core/application/widget/createAppearance';
import { getDeepLinkPath } from '@/src/core/application/widget/widgetContext';
import {
  describeContent,
  type WidgetContent,
  type WidgetKind,
} from '@/src/core/domain/widget/widgetSnapshot';

const ICONS = { prayer: 'clock', reading: 'book-open', listening: 'headphones' } as const;
/** Widgets keep their text size whatever the app's. */
const FIXED_LINE = { maxScale: 1, numberOfLines: 1 };

function TimeColumns({ times }: { times: NonNullable<WidgetContent['times']> }): ReactNode {
  return (
    <View className="flex-row">
      {times.map(({ name, time, isNext }) => (
        <View
          key={name}
          className={`flex-1 items-center rounded-row py-1.5 ${isNext ? 'bg-hero-chip' : 'bg-transparent'}`}
        >
          <Text size={11} color="onHeroMuted" {...FIXED_LINE}>
            {name}
          </Text>
          <Text size={14} weight="semibold" color="onHero" isTabular {...FIXED_LINE}>
            {time}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Draws a widget's current content with the app's own components, since widget views cannot run in the app. */
export function WidgetPreview({ kind, content }: { kind: WidgetKind; content: WidgetContent }): ReactNode {
  const { title, headline, detail, note, progress, times } = content;
  const tokens = COLOR_TOKENS[kind];
  const Frame = kind === 'prayer' ? HeroCard : Card;
  return (
    <Touchable
      accessibilityLabel={describeContent(content)}
      onPress={() => router.navigate(getDeepLinkPath(content.url) as Href)}
    >
      <Frame className="min-h-[148px] gap-1.5 p-3.5">
        <View className="flex-row items-center gap-1.5">
          <Icon name={ICONS[kind]} size={14} color={tokens.accent} />
          <Text size={13} weight="medium" color={tokens.muted} className="flex-1" {...FIXED_LINE}>
            {title}
          </Text>
        </View>
        <View className="grow justify-center">
          <Text size={times ? 24 : 18} weight="bold" color={tokens.foreground} {...FIXED_LINE}>
            {headline}
          </Text>
          {detail ? (
            <Text size={13} color={tokens.muted} maxScale={1} numberOfLines={2}>
              {detail}
            </Text>
          ) : null}
        </View>
        {note ? (
          <Text size={13} weight="semibold" color={tokens.accent} {...FIXED_LINE}>
            {note}
          </Text>
        ) : null}
        {progress !== undefined && <ProgressBar accessibilityLabel={title} progress={progress} />}
        {times && <TimeColumns times={times} />}
      </Frame>
    </Touchable>
  );
}
