/** Returns the id of the ayah that the player is on, or null. */
export function usePlayingAyahId(): number | null {
  return null;
}
