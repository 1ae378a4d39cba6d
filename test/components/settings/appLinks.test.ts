import { existsSync } from 'node:fs';

import { APP_LINKS } from '@/components/settings/appLinks';

it.each(Object.values(APP_LINKS))('$href has a route file', ({ href }) => {
  expect([`app${href}.tsx`, `app${href}/index.tsx`].filter(existsSync)).toHaveLength(1);
});
