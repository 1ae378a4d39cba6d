import { PRESET_TARGETS, type MisbahaState } from './misbahaState';

const PHRASES = ['سُبْحَانَ اللَّهِ', 'الْحَمْدُ لِلَّهِ', 'اللَّهُ أَكْبَرُ'];
const COUNT_PER_PHRASE = 33;

/** Returns the words for the next bead of the tasbih after prayer. A custom target counts the user's own dhikr. */
export function getTasbihPhrase({ count, target }: Pick<MisbahaState, 'count' | 'target'>): string | null {
  if (!PRESET_TARGETS.includes(target)) return null;
  return PHRASES[Math.floor(count / COUNT_PER_PHRASE) % PHRASES.length];
}
