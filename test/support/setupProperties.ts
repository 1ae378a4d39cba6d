import { configureGlobal } from 'fast-check';

// A fixed seed keeps runs reproducible. TEST_SEED explores other cases.
configureGlobal({ seed: Number(process.env.TEST_SEED ?? 604) });
