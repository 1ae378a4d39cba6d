import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import type { ReactTestInstance } from 'react-test-renderer';

import { createPlan } from '@/src/core/domain/khatma/planChanges';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/src/core/domain/time/civilDate';
import { createWordCard } from '@/src/core/domain/words/wordCard';
import type { Services } from '@/src/core/infrastructure/createServices';
import { createFakeDevice } from '@/test/fakes/createFakeDevice';
import { installFakeModel } from '@/test/fakes/media';
import { advanceTime, launchApp, setAppState } from '@/test/support/launchApp';

const URLS = [
  ...[
    '/',
    '/mushaf',
    '/recite',
    '/prayer',
    '/adhkar',
    '/more',
    '/search',
    '/bookmarks',
    '/reflections',
    '/ribbons',
  ],
  ...[
    '/khatma',
    '/khatma/new',
    '/listen',
    '/listen/first',
    '/player',
    '/storage',
    '/my-words',
    '/prayer-settings',
  ],
  ...['/location', '/qibla', '/hisn/morning', '/hisn/17', '/reminders', '/misbaha', '/cabinet', '/backup'],
  ...['/reader?page=2', '/reader?page=604', '/reader?ayah=1:5', '/recitation?from=112:1&to=112:4&mode=tap'],
  ...['/recitation?from=1:1&to=1:7&mode=voice', '/hisn/0', '/listen/unknown', '/reflection?id=unknown'],
];
const TYPED_TEXTS = [
  '',
  ' ',
  '0',
  '٣٣',
  '604',
  '99999',
  '2:255',
  'الرحمن',
  'Makkah',
  "'; --",
  'تدبّر 🌙',
  'x'.repeat(5001),
];
const TIME_ZONES = [
  'Europe/London',
  'Asia/Riyadh',
  'America/Los_Angeles',
  'Pacific/Kiritimati',
  'Asia/Kathmandu',
];
const CLOCK_JUMPS_MS = [MINUTE_MS, 7 * HOUR_MS, DAY_MS, 9 * DAY_MS, -HOUR_MS, -2 * DAY_MS];
const PHONE_LAYOUT = { x: 0, y: 0, width: 390, height: 760 };

async function seedLibrary(services: Services) {
  const { bookmarks, reflections, khatmaPlans, wordCards } = services.repositories;
  const today = '2027-01-10';
  const createdAt = services.clock.getTime();
  for (let ayah = 1; ayah <= 7; ayah += 1) {
    const record = { id: `seed-${ayah}`, surah: 1, ayah, createdAt };
    await bookmarks.addBookmark(record);
    await reflections.saveReflection({ ...record, body: 'A note', updatedAt: createdAt });
    await wordCards.addCards([createWordCard(record.id, { surah: 1, ayah, wordIndex: 0 }, today)]);
  }
  await khatmaPlans.savePlan(
    createPlan('seed', { startPage: 1, startDate: today, endDate: '2027-06-01' }, today),
  );
  await installFakeModel(services);
}

function isHidden({ props }: ReactTestInstance) {
  return (
    props['aria-hidden'] === true || props.accessibilityElementsHidden === true || props.activityState === 0
  );
}

function collectHostElements(element: ReactTestInstance, elements: ReactTestInstance[]) {
  if (typeof element.type === 'string') {
    if (isHidden(element)) return elements;
    elements.push(element);
  }
  for (const child of element.children) {
    if (typeof child !== 'string') collectHostElements(child, elements);
  }
  return elements;
}

/** Returns the native views that the user can reach: those of the top sheet or dialog, or else of the screen. */
export function listReachableElements() {
  const elements = collectHostElements(screen.UNSAFE_root, []);
  const overlay = elements.findLast(({ type }) => ['Modal', 'RNSFullWindowOverlay'].includes(type as string));
  return overlay ? collectHostElements(overlay, []) : elements;
}

export function isControl({ props }: ReactTestInstance) {
  return props.accessible === true && typeof props.onClick === 'function';
}

/** Uses the app as an erratic user on an erratic phone. Each action returns its own description. */
export class RandomWalk {
  readonly device = createFakeDevice();

  private readonly weightedActions: [weight: number, run: () => Promise<string> | string][] = [
    [62, () => this.pressControl()],
    [8, () => this.typeText()],
    [6, () => this.runAccessibilityAction()],
    [13, () => this.openLink()],
    [2, () => this.goBack()],
    [3, () => this.relaunch()],
    [3, () => this.changeTimeInBackground()],
    [3, () => this.changeConnection()],
  ];
  private readonly actions = this.weightedActions.flatMap(([weight, run]) =>
    Array<typeof run>(weight).fill(run),
  );

  constructor(private randomState: number) {}

  async start() {
    await launchApp('/', { device: this.device, seed: seedLibrary });
  }

  async runAction() {
    const result = this.pickOne(this.actions)();
    // Awaiting a synchronous action would let the updates that it started run outside `act`.
    const description = typeof result === 'string' ? result : await result;
    await advanceTime(250);
    // The reader, Recite and the misbaha draw only after their first layout.
    for (const element of listReachableElements().filter(({ props }) => props.testID && props.onLayout)) {
      fireEvent(element, 'layout', { nativeEvent: { layout: PHONE_LAYOUT } });
    }
    await advanceTime();
    return description;
  }

  private pickOne<Item>(items: Item[]) {
    this.randomState = (Math.imul(this.randomState, 1664525) + 1013904223) >>> 0;
    return items[Math.floor((this.randomState / 2 ** 32) * items.length)];
  }

  private pressControl() {
    const control = this.pickOne(listReachableElements().filter(isControl));
    if (!control) return this.openLink();
    const description = `press ${control.props.accessibilityLabel}`;
    fireEvent.press(control);
    return description;
  }

  private typeText() {
    const input = this.pickOne(listReachableElements().filter(({ type }) => type === 'TextInput'));
    if (!input) return this.pressControl();
    const text = this.pickOne(TYPED_TEXTS);
    fireEvent.changeText(input, text);
    return `type ${JSON.stringify(text.slice(0, 20))}`;
  }

  private runAccessibilityAction() {
    const element = this.pickOne(
      listReachableElements().filter(({ props }) => props.accessibilityActions?.length),
    );
    if (!element) return this.pressControl();
    const { name: actionName } = this.pickOne<{ name: string }>(element.props.accessibilityActions);
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
    return `accessibility action ${actionName}`;
  }

  private openLink() {
    const url = this.pickOne(URLS);
    act(() => router.navigate(url as never));
    return `open ${url}`;
  }

  private goBack() {
    if (router.canGoBack()) act(() => router.back());
    return 'go back';
  }

  private async relaunch() {
    const url = this.pickOne(URLS);
    await launchApp(url, { device: this.device });
    return `relaunch at ${url}`;
  }

  private async changeTimeInBackground() {
    const { clock } = this.device;
    await setAppState('background');
    clock.time += this.pickOne(CLOCK_JUMPS_MS);
    clock.timeZone = this.pickOne(TIME_ZONES);
    await setAppState('active');
    return `return at ${new Date(clock.time).toISOString()} in ${clock.timeZone}`;
  }

  private changeConnection() {
    const connectionType = this.pickOne(['wifi', 'cellular', 'offline'] as const);
    act(() => this.device.network.setConnectionType(connectionType));
    return `connect by ${connectionType}`;
  }
}
