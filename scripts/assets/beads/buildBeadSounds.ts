export async function buildBeadSounds(): Promise<void> {}
