import { Linking, Share } from 'react-native';

import { ar } from '@/locales/ar';
import { en } from '@/locales/en';

import { isControl, listReachableElements, RandomWalk } from './RandomWalk';

const ACTION_COUNT = 2000;
const TIMEOUT_MS = 900_000;
const RECORD_TABLES = ['bookmark', 'reflection', 'khatma_plan', 'word_card', 'recitation_session'];

const FAILURE_TEXTS = [en, ar].flatMap(({ common }) => [
  common.crash.title,
  common.loadFailed.title,
  common.startupFailed.title,
  common.saveFailed,
]);
const RAW_TEXT = new RegExp(`undefined|NaN|\\[object|{{|^(${Object.keys(en).join('|')})\\.\\w`);

/** Only an action that says so may remove a record. Emptying a reflection deletes it. */
const REMOVING_ACTION = /delete|remove|replace|undo|حذف|إزالة|استبدال|تراجع|^type " ?"/i;

async function listRecordIds({ device }: RandomWalk) {
  const query = RECORD_TABLES.map((table) => `SELECT '${table} ' || id AS id FROM ${table}`).join(
    ' UNION ALL ',
  );
  return (await device.userConnection.getAll<{ id: string }>(query)).map(({ id }) => id);
}

function listScreenFaults() {
  const elements = listReachableElements();
  const texts = elements.flatMap(({ props }) =>
    [props.children, props.accessibilityLabel].filter((text) => typeof text === 'string'),
  );
  const unlabelledControls = elements.filter(
    (element) => isControl(element) && !element.props.accessibilityLabel,
  );
  return [
    ...texts.filter((text) => FAILURE_TEXTS.includes(text) || RAW_TEXT.test(text)),
    ...unlabelledControls.map(() => 'a control has no label'),
  ];
}

beforeAll(() => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
});

it(
  `survives ${ACTION_COUNT} random actions with no crash and no lost record`,
  async () => {
    const walk = new RandomWalk(Number(process.env.TEST_SEED ?? 604));
    const history: string[] = [];
    const consoleError = jest.spyOn(console, 'error');
    await walk.start();
    let previousIds = await listRecordIds(walk);

    while (history.length < ACTION_COUNT) {
      const action = await walk.runAction();
      history.push(action);
      const ids = await listRecordIds(walk);
      const lostIds = REMOVING_ACTION.test(action) ? [] : previousIds.filter((id) => !ids.includes(id));
      const faults = [...listScreenFaults(), ...lostIds];
      // The recent actions are part of the comparison so that a failure prints them.
      const recentActions = history.slice(-12);
      expect({ faults, recentActions }).toEqual({ faults: [], recentActions });
      previousIds = ids;
    }

    expect(consoleError).not.toHaveBeenCalled();
  },
  TIMEOUT_MS,
);
