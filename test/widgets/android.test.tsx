import { AppRegistry, NativeModules, Platform } from 'react-native';

import { PALETTES } from '@/constants/theme';
import { WIDGET_NAMES, type WidgetKind, type WidgetSnapshot } from '@/src/core/domain/widget/widgetSnapshot';
import { createServices } from '@/src/core/infrastructure/createServices';
import { createAndroidWidgets, getSnapshotKey } from '@/src/core/infrastructure/widget/createAndroidWidgets';
import { registerWidgetTask } from '@/src/core/infrastructure/widget/registerWidgetTask';
import { createFakeDevice, type FakeDevice } from '@/test/fakes/createFakeDevice';
import { createSampleSnapshot } from '@/test/support/widgetSamples';

interface WidgetTree {
  props: Record<string, unknown>;
  children?: WidgetTree[];
}

const WIDGET_INFO = { widgetId: 1, width: 320, height: 160 };
const drawWidgetById = jest.fn<void, [{ light: WidgetTree; dark: WidgetTree }]>();
let device: FakeDevice;

// The library builds the trees itself. Only its native module is replaced.
jest.replaceProperty(Platform, 'OS', 'android');
NativeModules.AndroidWidget = { getWidgetInfo: async () => [WIDGET_INFO], drawWidgetById };

beforeEach(() => {
  device = createFakeDevice();
  drawWidgetById.mockClear();
});

async function publishWidget(kind: WidgetKind, snapshot: WidgetSnapshot) {
  await createAndroidWidgets(device).publishSnapshot(kind, snapshot);
  return drawWidgetById.mock.lastCall![0];
}

/** Runs the periodic update as Android does: in a new process, with no screen. */
async function runHeadlessUpdate(kind: WidgetKind) {
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});
  registerWidgetTask(createServices(device));
  const runTask = registerHeadlessTask.mock.lastCall![1]();
  await runTask({ ...WIDGET_INFO, widgetName: WIDGET_NAMES[kind], widgetAction: 'WIDGET_UPDATE' });
  return drawWidgetById.mock.lastCall![0].light;
}

function listTexts({ props, children = [] }: WidgetTree): unknown[] {
  return [props.text ?? [], ...children.map(listTexts)].flat();
}

it('lists the five prayers', async () => {
  const { light } = await publishWidget('prayer', createSampleSnapshot('prayer'));
  expect(listTexts(light).join(' | ')).toMatch(
    /^10 January · Makkah \| Asr 15:\d\d \| Fajr \| 05:\d\d \| Dhuhr \| .+ \| Asr \| .+ \| Maghrib \| .+ \| Isha \| 19:\d\d$/,
  );
});

it.each([
  ['reading', ['Continue reading', 'Al-Mulk', 'Page 562', 'Today: pp. 1–21'], 'qurancompanion:///reader'],
  [
    'listening',
    ['Listening', 'Ya-Sin', 'Test reciter', 'Tap to resume'],
    'qurancompanion:///player?resume=1',
  ],
] as const)('draws the %s widget with its link and label', async (kind, expectedTexts, uri) => {
  const { light } = await publishWidget(kind, createSampleSnapshot(kind));
  expect(listTexts(light)).toEqual(expectedTexts);
  expect(light.props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri },
    accessibilityLabel: expectedTexts.join(', '),
  });
});

it('puts Fajr on the right in Arabic', async () => {
  const { light } = await publishWidget('prayer', createSampleSnapshot('prayer', { language: 'ar' }));
  expect(listTexts(light).slice(-2)).toEqual(['الفجر', expect.stringMatching(/^٠٥:[٠-٩]{2}$/)]);
});

it.each([
  ['system', 'light'],
  ['dark', 'dark'],
] as const)('draws the %s theme on a light phone in the %s palette', async (theme, scheme) => {
  const { light } = await publishWidget('reading', createSampleSnapshot('reading', { theme }));
  expect(light.props.backgroundGradient).toMatchObject({ from: PALETTES[scheme].surface });
});

it('shows the seventh day’s times with the app closed', async () => {
  await publishWidget('prayer', createSampleSnapshot('prayer'));
  device.clock.setTime('2027-01-17T12:00:00Z');
  expect(listTexts(await runHeadlessUpdate('prayer')).slice(0, 2)).toEqual([
    '17 January · Makkah',
    expect.stringMatching(/^Asr /),
  ]);
});

it('shows no times after the snapshot has run out', async () => {
  await publishWidget('prayer', createSampleSnapshot('prayer'));
  device.clock.setTime('2027-01-19T12:00:00Z');
  expect(listTexts(await runHeadlessUpdate('prayer'))).toEqual([
    'Prayer times',
    'Open to update',
    'Tap to load this week’s times.',
  ]);
});

it.each([
  ['prayer', 'حدّد موقعك'],
  ['reading', 'ابدأ القراءة'],
  ['listening', 'ابدأ الاستماع'],
] as const)(
  'draws the empty %s widget in the phone’s language before the first launch',
  async (kind, text) => {
    device.deviceLanguageCode = 'ar';
    expect(listTexts(await runHeadlessUpdate(kind))).toContain(text);
  },
);

it('draws the empty widget over an invalid snapshot', async () => {
  await device.keyValueStore.setItem(getSnapshotKey('reading'), '{"entries":[]}');
  expect(listTexts(await runHeadlessUpdate('reading'))).toContain('Start reading');
});
