import Feather from '@expo/vector-icons/Feather';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import type { ColorToken } from '@/constants/theme';
import { useLocale } from '@/providers/LanguageProvider';
import { useTheme } from '@/providers/ThemeProvider';

type FeatherName = keyof typeof Feather.glyphMap;
type CommunityName = keyof typeof MaterialCommunityIcons.glyphMap;

/** A Feather name, or "mc:" and a MaterialCommunityIcons name where Feather has no such icon. */
export type IconName = FeatherName | `mc:${CommunityName}`;

const COMMUNITY_PREFIX = 'mc:';
const DIRECTIONAL_NAME = /^(arrow|chevron|chevrons)-(left|right)$|^(log-in|log-out|list)$/;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Directional icons are named as they point in English, and flip in Arabic. */
export function Icon({ name, size = 20, color = 'foreground' }: IconProps): ReactNode {
  const { colors } = useTheme();
  const { direction } = useLocale();
  const isFlipped = direction === 'rtl' && DIRECTIONAL_NAME.test(name);
  const props = {
    size,
    color: colors[color],
    style: isFlipped && { transform: [{ scaleX: -1 }] },
    'aria-hidden': true,
  };

  if (name.startsWith(COMMUNITY_PREFIX)) {
    return <MaterialCommunityIcons name={name.slice(COMMUNITY_PREFIX.length) as CommunityName} {...props} />;
  }
  return <Feather name={name as FeatherName} {...props} />;
}
