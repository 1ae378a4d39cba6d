import { createServices, type Services } from '@/src/core/infrastructure/createServices';

import { createDevBackupPorts } from './backup/createDevBackupPorts';
import { createDevCorePorts } from './core/createDevCorePorts';
import { createDevMediaPorts } from './media/createDevMediaPorts';
import { createDevMisbahaPorts } from './misbaha/createDevMisbahaPorts';
import { createDevPlaybackPorts } from './playback/createDevPlaybackPorts';
import { createDevPrayerPorts } from './prayer/createDevPrayerPorts';
import { createDevQiblaPorts } from './qibla/createDevQiblaPorts';
import { createDevRecitationPorts } from './recitation/createDevRecitationPorts';
import { createDevWidgetPorts } from './widget/createDevWidgetPorts';

export function createDevServices(): Services {
  return createServices({
    ...createDevCorePorts(),
    ...createDevMediaPorts(),
    ...createDevPlaybackPorts(),
    ...createDevRecitationPorts(),
    ...createDevPrayerPorts(),
    ...createDevQiblaPorts(),
    ...createDevMisbahaPorts(),
    ...createDevBackupPorts(),
    ...createDevWidgetPorts(),
  });
}
