import { adhan } from './adhan';
import { adhkar } from './adhkar';
import { backup } from './backup';
import { common } from './common';
import { downloads } from './downloads';
import { home } from './home';
import { khatma } from './khatma';
import { library } from './library';
import { listen } from './listen';
import { misbaha } from './misbaha';
import { mushaf } from './mushaf';
import { onboarding } from './onboarding';
import { prayer } from './prayer';
import { qibla } from './qibla';
import { recite } from './recite';
import { search } from './search';
import { settings } from './settings';
import { widgets } from './widgets';
import { words } from './words';

export const en = {
  adhan,
  adhkar,
  backup,
  common,
  downloads,
  home,
  khatma,
  library,
  listen,
  misbaha,
  mushaf,
  onboarding,
  prayer,
  qibla,
  recite,
  search,
  settings,
  widgets,
  words,
};
