import type { IconName } from '@/components/ui/Icon';
import type { DailySection } from '@/src/core/domain/adhkar/hisn';

export const DAILY_ICONS: Record<DailySection, IconName> = { morning: 'sunrise', evening: 'sunset' };
