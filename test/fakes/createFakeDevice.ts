import { createFakeBackupPorts } from './backup';
import { createFakeCorePorts } from './core';
import { createFakeMediaPorts } from './media';
import { createFakeMisbahaPorts } from './misbaha';
import { createFakePlaybackPorts } from './playback';
import { createFakePrayerPorts } from './prayer';
import { createFakeQiblaPorts } from './qibla';
import { createFakeRecitationPorts } from './recitation';
import { createFakeWidgetPorts } from './widget';

/** Returns the ports of one phone. Passing the same device to a second launch keeps its stored data. */
export function createFakeDevice() {
  return {
    ...createFakeCorePorts(),
    ...createFakeMediaPorts(),
    ...createFakePlaybackPorts(),
    ...createFakeRecitationPorts(),
    ...createFakePrayerPorts(),
    ...createFakeQiblaPorts(),
    ...createFakeMisbahaPorts(),
    ...createFakeBackupPorts(),
    ...createFakeWidgetPorts(),
  };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
