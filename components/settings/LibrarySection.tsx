import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TouchableCard } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLargeText } from '@/hooks/useLargeText';
import { useLocale } from '@/providers/LanguageProvider';

import { APP_LINKS, type AppLinkName } from './appLinks';
import { LinkRow } from './LinkRow';

const LINK_NAMES: AppLinkName[] = ['bookmarks', 'reflections', 'ribbons', 'khatma', 'words', 'listen'];

function LibraryTile({ name }: { name: AppLinkName }): ReactNode {
  const { t } = useLocale();
  const { href, icon } = APP_LINKS[name];
  const label = t(`settings.links.${name}`);
  return (
    <TouchableCard
      accessibilityLabel={label}
      onPress={() => router.navigate(href)}
      className="grow basis-[30%] items-center gap-2 px-1 pb-3 pt-4"
    >
      <IconBadge icon={icon} size={44} />
      <Text size={13} weight="semibold" align="center">
        {label}
      </Text>
    </TouchableCard>
  );
}

/** A grid of three columns, which becomes a list when the text is too large for it. */
export function LibrarySection(): ReactNode {
  const { t } = useLocale();
  if (useLargeText()) {
    return (
      <Section title={t('settings.sections.library')}>
        {LINK_NAMES.map((name) => (
          <LinkRow key={name} name={name} />
        ))}
      </Section>
    );
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      {LINK_NAMES.map((name) => (
        <LibraryTile key={name} name={name} />
      ))}
    </View>
  );
}
