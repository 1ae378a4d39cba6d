import * as fc from 'fast-check';

import { loadFromFile, loadFromStore, restoreBackup } from '@/src/core/application/backup/restoreBackup';
import { backUpToStore, exportToFile } from '@/src/core/application/backup/saveBackup';
import type { SqlConnection } from '@/src/core/application/ports/database';
import { encodeBackup, MAX_BACKUP_BYTES } from '@/src/core/domain/backup/backupFormat';
import { BACKUP_TABLES, getColumnName } from '@/src/core/infrastructure/backup/libraryTables';
import { createServices, type Services } from '@/src/core/infrastructure/createServices';
import { createFakeDevice, type FakeDevice } from '@/test/fakes/createFakeDevice';
import { FULL_BACKUP, FULL_LIBRARY, LIBRARY_ARBITRARY } from '@/test/support/libraries';

/** These describe the files on one phone, and cache the media host's JSON. */
const EXCLUDED_TABLES = ['download', 'media_cache'];
/** The constant primary key of a single-row table holds no data. */
const EXCLUDED_COLUMNS = ['misbaha_state.id', 'prayer_settings.id', 'reading_position.id'];

function createInstall(overrides: Partial<FakeDevice> = {}) {
  const device = { ...createFakeDevice(), ...overrides };
  return { device, services: createServices(device) };
}

async function importFile(services: Services) {
  await restoreBackup(services, (await loadFromFile(services))!);
}

describe('coverage', () => {
  it('backs up or explicitly excludes every column of the user database', async () => {
    const { device, services } = createInstall();
    await services.repositories.backup.countRecords();
    const columns = await device.userConnection.getAll<{ tableName: string; name: string }>(
      `SELECT tables.name AS tableName, tables.name || '.' || columns.name AS name
       FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns WHERE tables.type = 'table'`,
    );
    const backedUpColumns = Object.values(BACKUP_TABLES).flatMap(({ name, fields }) =>
      fields.map((field) => `${name}.${getColumnName(field)}`),
    );

    const columnNames = columns
      .filter(({ tableName }) => !EXCLUDED_TABLES.includes(tableName))
      .map(({ name }) => name);
    expect(columnNames.sort()).toEqual([...backedUpColumns, ...EXCLUDED_COLUMNS].sort());
  });
});

describe('export and import', () => {
  it('reproduces any library exactly, whatever it replaces', async () => {
    const source = createInstall();
    const target = createInstall({ backupFiles: source.device.backupFiles });
    await fc.assert(
      fc.asyncProperty(LIBRARY_ARBITRARY, async (library) => {
        await source.services.repositories.backup.replaceLibrary(library);
        await exportToFile(source.services);
        await importFile(target.services);
        expect(await target.services.repositories.backup.readLibrary()).toEqual(library);
      }),
    );
  });

  it("writes rows that each feature's repository reads", async () => {
    const { repositories } = createInstall().services;
    await repositories.backup.replaceLibrary(FULL_LIBRARY);
    expect({
      reflections: [await repositories.reflections.findReflection('reflection-1')],
      dhikrProgress: await repositories.dhikrProgress.listProgress(),
      misbaha: await repositories.misbaha.getState(),
      readingPosition: await repositories.readingPosition.getPosition(),
      prayerSettings: await repositories.prayerSettings.getSettings(),
    }).toEqual({
      reflections: FULL_LIBRARY.reflections,
      dhikrProgress: FULL_LIBRARY.dhikrProgress,
      misbaha: FULL_LIBRARY.misbaha,
      readingPosition: FULL_LIBRARY.readingPosition,
      prayerSettings: FULL_LIBRARY.prayerSettings,
    });
  });

  it("carries the user's preferences but not the install's", async () => {
    const source = createInstall();
    const target = createInstall({ backupFiles: source.device.backupFiles });
    await source.services.preferences.update({ ...FULL_BACKUP.preferences, lastBackupAt: 1 });
    await target.services.preferences.update({ isOnboardingComplete: true });
    await exportToFile(source.services);
    await importFile(target.services);
    expect(target.services.preferences.getState()).toMatchObject({
      ...FULL_BACKUP.preferences,
      isOnboardingComplete: true,
      lastBackupAt: null,
    });
  });

  it('keeps a preference that the backup lacks', async () => {
    const { device, services } = createInstall();
    await services.preferences.update({ theme: 'dark' });
    await device.backupFiles.shareFile('backup.json', encodeBackup({ ...FULL_BACKUP, preferences: {} }));
    await importFile(services);
    expect(services.preferences.getState().theme).toBe('dark');
  });

  it('refuses a card whose wordIndex is beyond its ayah', async () => {
    const { device, services } = createInstall();
    const wordCards = [{ ...FULL_LIBRARY.wordCards[0], surah: 1, ayah: 1, wordIndex: 4 }];
    const content = encodeBackup({ ...FULL_BACKUP, library: { ...FULL_LIBRARY, wordCards } });
    await device.backupFiles.shareFile('backup.json', content);
    await expect(loadFromFile(services)).rejects.toMatchObject({ reason: 'corrupt' });
  });

  it('refuses an oversized file without reading it', async () => {
    const { device, services } = createInstall();
    const readContent = jest.fn();
    device.backupFiles.pickFile = async () => ({ byteCount: MAX_BACKUP_BYTES + 1, readContent });
    await expect(loadFromFile(services)).rejects.toMatchObject({ reason: 'tooLarge' });
    expect(readContent).not.toHaveBeenCalled();
  });
});

describe('a failed restore', () => {
  /** Fails the write with index `failingIndex`, counting SQL statements and preference writes together. */
  async function prepareRestore(failingIndex: number) {
    const device = createFakeDevice();
    const services = createServices(device);
    const [library] = fc.sample(LIBRARY_ARBITRARY, 1);
    await services.repositories.backup.replaceLibrary(library);
    await services.preferences.update(services.preferences.getState());
    device.backupStore.stored = { content: encodeBackup(FULL_BACKUP), modifiedTime: 5 };
    const pendingRestore = await loadFromStore(services);

    let stepCount = 0;
    function injectFailure<Parameters extends unknown[], Result>(
      step: (...parameters: Parameters) => Promise<Result>,
    ) {
      return async (...parameters: Parameters) => {
        stepCount += 1;
        if (stepCount - 1 === failingIndex) throw new Error('injected failure');
        return step(...parameters);
      };
    }
    const connection: SqlConnection = device.userConnection;
    connection.run = injectFailure(connection.run);
    connection.execute = injectFailure(connection.execute);
    device.keyValueStore.multiSet = injectFailure(device.keyValueStore.multiSet.bind(device.keyValueStore));

    return {
      restore: () => restoreBackup(services, pendingRestore),
      getStepCount: () => stepCount,
      library,
      getPreferences: () => ({
        published: services.preferences.getState(),
        stored: new Map(device.keyValueStore.items),
      }),
      readLibrary: () => services.repositories.backup.readLibrary(),
    };
  }

  it('leaves the library and the preferences whole, whichever step fails', async () => {
    const successful = await prepareRestore(-1);
    await successful.restore();
    expect(successful.getStepCount()).toBeGreaterThan(Object.keys(BACKUP_TABLES).length);

    for (let failingIndex = 0; failingIndex < successful.getStepCount(); failingIndex += 1) {
      const { restore, library, getPreferences, readLibrary } = await prepareRestore(failingIndex);
      const expectedPreferences = getPreferences();
      await expect(restore()).rejects.toThrow('injected failure');
      expect(await readLibrary()).toEqual(library);
      expect(getPreferences()).toEqual(expectedPreferences);
    }
  });
});

describe('backing up to the store', () => {
  async function createTwoInstalls() {
    const first = createInstall();
    const second = createInstall({ backupStore: first.device.backupStore });
    const confirmOverwrite = jest.fn(async () => true);
    await backUpToStore(first.services, confirmOverwrite);
    return {
      first: first.services,
      second: second.services,
      store: first.device.backupStore,
      confirmOverwrite,
    };
  }

  it('does not ask before replacing a backup that this install wrote', async () => {
    const { first, confirmOverwrite } = await createTwoInstalls();
    await backUpToStore(first, confirmOverwrite);
    expect(confirmOverwrite).not.toHaveBeenCalled();
  });

  it('does not ask before replacing a backup that this install restored', async () => {
    const { second, confirmOverwrite } = await createTwoInstalls();
    await restoreBackup(second, await loadFromStore(second));
    await backUpToStore(second, confirmOverwrite);
    expect(confirmOverwrite).not.toHaveBeenCalled();
  });

  it('asks once another install has replaced the backup', async () => {
    const { first, second, store, confirmOverwrite } = await createTwoInstalls();
    await backUpToStore(second, async () => true);
    const { modifiedTime } = store.stored!;
    await backUpToStore(first, confirmOverwrite);
    expect(confirmOverwrite).toHaveBeenCalledWith(modifiedTime);
  });

  it('records no backup time when the upload fails', async () => {
    const { device, services } = createInstall();
    device.backupStore.uploadBackup = () => Promise.reject(new Error('injected failure'));
    await expect(backUpToStore(services, async () => true)).rejects.toThrow('injected failure');
    expect(services.preferences.getState().lastBackupAt).toBeNull();
  });
});
