import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import vm from 'node:vm';

import { PALETTES } from '@/constants/theme';
import { WIDGET_NAMES, type WidgetKind, type WidgetSnapshot } from '@/src/core/domain/widget/widgetSnapshot';
import { createIosWidgets } from '@/src/core/infrastructure/widget/createIosWidgets';
import { createSampleSnapshot } from '@/test/support/widgetSamples';

interface ViewNode {
  type: string;
  props: Record<string, unknown> & { children?: unknown; modifiers?: { $type: string }[] };
}

/** What the app leaves in the App Group for the extension. */
const mockAppGroup = new Map<string, { layout: string; timeline: { date: Date; props: object }[] }>();

jest.mock('expo-widgets', () => ({
  createWidget: (name: string, layout: string) => ({
    updateTimeline: (timeline: never) => mockAppGroup.set(name, { layout, timeline }),
  }),
}));
// The layout is a string by the time it is imported, and takes these from the extension's runtime.
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));
jest.mock('react-native-css-interop/jsx-runtime', () => ({}), { virtual: true });

const runtime = vm.createContext({});

// This is the bundle that Xcode builds into the widget extension.
beforeAll(() => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'widget-runtime-'));
  const bundlePath = path.join(outputDirectory, 'runtime.js');
  execFileSync(
    process.execPath,
    ['node_modules/expo-widgets/scripts/build-bundle.mjs', process.cwd(), '--bundle-output', bundlePath],
    { env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1' }, stdio: 'pipe' },
  );
  vm.runInContext(readFileSync(bundlePath, 'utf8'), runtime);
  rmSync(outputDirectory, { recursive: true });
}, 180_000);

function evaluateLayout(layout: string, props: object, environment: object): ViewNode {
  runtime.__expoWidgetLayout = vm.runInContext(`(${layout})`, runtime);
  return runtime.__expoWidgetRender(props, {
    widgetFamily: 'systemMedium',
    colorScheme: 'light',
    widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 },
    ...environment,
  });
}

async function renderWidget(kind: WidgetKind, snapshot: WidgetSnapshot, environment = {}, entryIndex = 0) {
  await createIosWidgets().publishSnapshot(kind, snapshot);
  const { layout, timeline } = mockAppGroup.get(WIDGET_NAMES[kind])!;
  const { date, props } = timeline.at(entryIndex)!;
  return evaluateLayout(layout, props, { timestamp: date.getTime(), ...environment });
}

function listNodes(node: ViewNode): ViewNode[] {
  const children = [node.props.children].flat(2).filter(Boolean) as ViewNode[];
  return [node, ...children.flatMap(listNodes)];
}

function listTexts(node: ViewNode) {
  return listNodes(node).flatMap(({ props }) => props.text ?? []);
}

function findModifier(node: ViewNode, type: string) {
  return node.props.modifiers?.find((modifier) => modifier.$type === type);
}

it('lists the five prayers in the medium size', async () => {
  expect(listTexts(await renderWidget('prayer', createSampleSnapshot('prayer'))).join(' | ')).toMatch(
    /^10 January · Makkah \| Asr 15:\d\d \| Fajr \| 05:\d\d \| Dhuhr \| .+ \| Asr \| .+ \| Maghrib \| .+ \| Isha \| 19:\d\d$/,
  );
});

it('shows only the next prayer in the small size', async () => {
  const tree = await renderWidget('prayer', createSampleSnapshot('prayer'), { widgetFamily: 'systemSmall' });
  expect(listTexts(tree)).toEqual(['10 January · Makkah', expect.stringMatching(/^Asr 15:\d\d$/)]);
});

it('counts down to the prayer at which the next entry starts', async () => {
  const snapshot = createSampleSnapshot('prayer');
  const timers = listNodes(await renderWidget('prayer', snapshot)).flatMap(
    ({ props }) => props.timerInterval ?? [],
  );
  expect(timers).toEqual([{ lower: snapshot.entries[0].startsAt, upper: snapshot.entries[1].startsAt }]);
});

it('ends the prayer timeline with no times', async () => {
  const tree = await renderWidget('prayer', createSampleSnapshot('prayer'), {}, -1);
  expect(listTexts(tree)).toEqual(['Prayer times', 'Open to update', 'Tap to load this week’s times.']);
});

it.each([
  ['reading', ['Continue reading', 'Al-Mulk', 'Page 562', 'Today: pp. 1–21'], 'qurancompanion:///reader'],
  [
    'listening',
    ['Listening', 'Ya-Sin', 'Test reciter', 'Tap to resume'],
    'qurancompanion:///player?resume=1',
  ],
] as const)('draws the %s widget with its link', async (kind, expectedTexts, url) => {
  const tree = await renderWidget(kind, createSampleSnapshot(kind));
  expect(listTexts(tree)).toEqual(expectedTexts);
  expect(findModifier(tree, 'widgetURL')).toMatchObject({ url });
});

it.each([
  ['prayer', 'Set your location'],
  ['reading', 'Start reading'],
  ['listening', 'Start listening'],
] as const)('draws the empty %s widget', async (kind, expectedText) => {
  const tree = await renderWidget(kind, createSampleSnapshot(kind, { isEmpty: true }));
  expect(listTexts(tree)).toContain(expectedText);
});

it('puts Fajr on the right in Arabic', async () => {
  const tree = await renderWidget('prayer', createSampleSnapshot('prayer', { language: 'ar' }));
  expect(tree.props.alignment).toBe('trailing');
  expect(listTexts(tree).slice(-2)).toEqual(['الفجر', expect.stringMatching(/^٠٥:[٠-٩]{2}$/)]);
});

it.each([
  ['system', 'dark'],
  ['light', 'light'],
] as const)('draws the %s theme on a dark phone in the %s palette', async (theme, scheme) => {
  const tree = await renderWidget('reading', createSampleSnapshot('reading', { theme }), {
    colorScheme: 'dark',
  });
  const { surface } = PALETTES[scheme];
  expect(findModifier(tree, 'containerBackground')).toMatchObject({ style: { colors: [surface, surface] } });
});

it('draws its own background on iOS 16', async () => {
  const tree = await renderWidget('prayer', createSampleSnapshot('prayer'), {
    widgetContentMargins: undefined,
  });
  expect(findModifier(tree, 'background')).toMatchObject({ style: { type: 'linearGradient' } });
});

it('draws a blank placeholder when WidgetKit passes no props', async () => {
  await createIosWidgets().publishSnapshot('prayer', createSampleSnapshot('prayer'));
  expect(evaluateLayout(mockAppGroup.get(WIDGET_NAMES.prayer)!.layout, {}, {}).type).toBe('SpacerView');
});
