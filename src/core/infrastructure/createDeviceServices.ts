import { createBackupPorts } from './backup/createBackupPorts';
import { createServices, type Services } from './createServices';
import { createCorePorts } from './device/createCorePorts';
import { createMediaPorts } from './media/createMediaPorts';
import { createMisbahaPorts } from './misbaha/createMisbahaPorts';
import { createPlaybackPorts } from './playback/createPlaybackPorts';
import { createPrayerPorts } from './prayer/createPrayerPorts';
import { createQiblaPorts } from './qibla/createQiblaPorts';
import { createRecitationPorts } from './recitation/createRecitationPorts';
import { createWidgetPorts } from './widget/createWidgetPorts';

export function createDeviceServices(): Services {
  return createServices({
    ...createCorePorts(),
    ...createMediaPorts(),
    ...createPlaybackPorts(),
    ...createRecitationPorts(),
    ...createPrayerPorts(),
    ...createQiblaPorts(),
    ...createMisbahaPorts(),
    ...createBackupPorts(),
    ...createWidgetPorts(),
  });
}
