import type { BackupPorts } from './backup';
import type { CorePorts } from './core';
import type { MediaPorts } from './media';
import type { MisbahaPorts } from './misbaha';
import type { PlaybackPorts } from './playback';
import type { PrayerPorts } from './prayer';
import type { QiblaPorts } from './qibla';
import type { RecitationPorts } from './recitation';
import type { WidgetPorts } from './widget';

/** Every device and network boundary of the app. */
export type Ports = CorePorts &
  MediaPorts &
  PlaybackPorts &
  RecitationPorts &
  PrayerPorts &
  QiblaPorts &
  MisbahaPorts &
  BackupPorts &
  WidgetPorts;
