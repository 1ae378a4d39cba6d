import { expect, test } from '@playwright/test';

// `shallow` builds only this module, which NativeWind substitutes for global.css on a phone.
const ANDROID_STYLES_URL =
  '/node_modules/react-native-css-interop/.cache/android.bundle?platform=android&dev=true&shallow=true&modulesOnly=true&runModule=false';

test('the dev server registers the compiled styles on a phone', async ({ request }) => {
  const response = await request.get(ANDROID_STYLES_URL);
  expect(await response.text()).toMatch(/injectData\)\(\{.*--color-accent-tint/);
});
