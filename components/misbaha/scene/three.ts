import type * as Three from 'three';

// On a phone Fiber requires three's CommonJS build. An `import` resolves to the ES module build instead, which
// would bundle and evaluate a second copy. Take values from here, and only types from 'three'.
// eslint-disable-next-line @typescript-eslint/no-require-imports
export const THREE: typeof Three = require('three');
