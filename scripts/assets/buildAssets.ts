// Builds assets/generated from pinned packages. Arguments select steps; without any, every step runs.
// Steps load one at a time because later ones import the Quran index that the `quran` step writes.
const STEPS: Record<string, () => Promise<void> | void> = {
  fonts: async () => (await import('./buildFonts')).buildFonts(),
  quran: async () => {
    const divisions = await import('quran-meta/hafs');
    (await import('./quran/buildQuranIndex')).buildQuranIndex(divisions);
  },
  content: async () => (await import('./buildContentDatabase')).buildContentDatabase(),
  icons: async () => (await import('./buildIcons')).buildIcons(),
  adhan: async () => (await import('./adhan/buildAdhanSounds')).buildAdhanSounds(),
  beads: async () => (await import('./beads/buildBeadSounds')).buildBeadSounds(),
};

async function buildAssets(stepNames: string[]): Promise<void> {
  for (const stepName of stepNames) {
    if (!(stepName in STEPS)) {
      throw new Error(`step must be one of ${Object.keys(STEPS).join(', ')}, received ${stepName}`);
    }
    const startTime = performance.now();
    await STEPS[stepName]();
    console.log(`Built ${stepName} in ${((performance.now() - startTime) / 1000).toFixed(1)} s`);
  }
}

void buildAssets(process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STEPS));
