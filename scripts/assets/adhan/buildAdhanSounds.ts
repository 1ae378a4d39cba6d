export async function buildAdhanSounds(): Promise<void> {}
