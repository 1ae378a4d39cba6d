import { PreferencesStore } from '@/src/core/application/PreferencesStore';
import { createDefaultPreferences } from '@/src/core/domain/preferences/preferences';
import { FakeKeyValueStore } from '@/test/fakes/core';

const createStore = (storage: FakeKeyValueStore) =>
  new PreferencesStore(storage, createDefaultPreferences('en'));

it.each(['9', '"large"', '{not json'])(
  'resets only the field whose stored value is %s',
  async (storedValue) => {
    const storage = new FakeKeyValueStore();
    await createStore(storage).update({ theme: 'dark' });
    await storage.setItem('preferences.textScale', storedValue);
    const store = createStore(storage);
    await store.load();
    expect(store.getState()).toMatchObject({ theme: 'dark', textScale: 1 });
  },
);

it('does not publish a change that could not be stored', async () => {
  const storage = new FakeKeyValueStore();
  jest.spyOn(storage, 'multiSet').mockRejectedValue(new Error('disk full'));
  const store = createStore(storage);
  await expect(store.update({ theme: 'dark' })).rejects.toThrow('disk full');
  expect(store.getState().theme).toBe('system');
});

it('starts in Arabic on an Arabic phone', () => {
  expect(createDefaultPreferences('ar').language).toBe('ar');
});
