import { setAudioModeAsync, type AudioMode } from 'expo-audio';

/** In order of priority. */
const AUDIO_USES = ['microphone', 'adhan', 'ringerAdhan', 'recitation', 'beads'] as const;

type AudioUse = (typeof AUDIO_USES)[number];

const MIXING_MODE: AudioMode = {
  interruptionMode: 'mixWithOthers',
  playsInSilentMode: true,
  shouldPlayInBackground: false,
  shouldRouteThroughEarpiece: false,
  allowsRecording: false,
};

/** Lock-screen controls exist only with `doNotMix`. */
const EXCLUSIVE_MODE: AudioMode = {
  ...MIXING_MODE,
  interruptionMode: 'doNotMix',
  shouldPlayInBackground: true,
};

const MODES: Record<AudioUse, AudioMode> = {
  microphone: { ...MIXING_MODE, interruptionMode: 'doNotMix', allowsRecording: true },
  adhan: EXCLUSIVE_MODE,
  // Follows the ringer switch, which iOS allows only without background playback.
  ringerAdhan: { ...MIXING_MODE, interruptionMode: 'doNotMix', playsInSilentMode: false },
  recitation: EXCLUSIVE_MODE,
  beads: MIXING_MODE,
};

const activeUses = new Set<AudioUse>();
let latestModeChange = Promise.resolve();

async function applyAudioMode(): Promise<void> {
  const use = AUDIO_USES.find((candidate) => activeUses.has(candidate));
  latestModeChange = setAudioModeAsync(use ? MODES[use] : MIXING_MODE);
  await latestModeChange;
  // A use that gives way, as the microphone does to the adhan, changes the mode again in the meantime.
  await latestModeChange;
}

/** The app has one audio mode, which follows the active use with the highest priority. */
export function acquireAudioSession(use: AudioUse): Promise<void> {
  activeUses.add(use);
  return applyAudioMode();
}

export function releaseAudioSession(use: AudioUse): Promise<void> {
  activeUses.delete(use);
  return applyAudioMode();
}
