import { createNodeRepositories } from '@/scripts/node/createNodeRepositories';
import { ReflectionAutosaver } from '@/src/core/application/library/ReflectionAutosaver';
import { MAX_REFLECTION_LENGTH } from '@/src/core/domain/library/reflection';
import { createFakeCorePorts } from '@/test/fakes/core';

const NEW_REFLECTION = { id: 'new', surah: 1, ayah: 1, body: '', createdAt: 1, updatedAt: 1 };

async function createEditor(initialBody: string) {
  const { userConnection, setUserDatabaseReadOnly, clock } = createFakeCorePorts();
  const { reflections } = createNodeRepositories(userConnection);
  const autosaver = new ReflectionAutosaver(NEW_REFLECTION, reflections, clock);

  async function getStoredBody() {
    await autosaver.waitForWrites();
    return (await reflections.findReflection(NEW_REFLECTION.id))?.body;
  }

  autosaver.setBody(initialBody);
  await autosaver.waitForWrites();
  return { autosaver, reflections, getStoredBody, setUserDatabaseReadOnly };
}

it('stores the last of several quick edits with one write', async () => {
  const { autosaver, reflections, getStoredBody } = await createEditor('a');
  const saveReflection = jest.spyOn(reflections, 'saveReflection');
  ['ab', 'abc', 'abcd'].forEach((body) => autosaver.setBody(body));
  expect(await getStoredBody()).toBe('abcd');
  expect(saveReflection).toHaveBeenCalledTimes(1);
});

it('stores an edit that arrives during a write', async () => {
  const { autosaver, getStoredBody } = await createEditor('a');
  autosaver.setBody('ab');
  await Promise.resolve();
  autosaver.setBody('abc');
  expect(await getStoredBody()).toBe('abc');
});

it('reports an edit as unsaved until its own write has finished', async () => {
  const { autosaver } = await createEditor('a');
  autosaver.setBody('ab');
  const firstWrite = autosaver.waitForWrites();
  await Promise.resolve();
  autosaver.setBody('abc');
  await firstWrite;
  expect(autosaver.store.getState().hasUnsavedEdit).toBe(true);
  await autosaver.waitForWrites();
  expect(autosaver.store.getState().hasUnsavedEdit).toBe(false);
});

it('removes a reflection whose text is cleared', async () => {
  const { autosaver, getStoredBody } = await createEditor('a');
  autosaver.setBody(' \n');
  expect(await getStoredBody()).toBeUndefined();
});

it('counts an emoji as one character at the limit', async () => {
  const body = '🌙'.repeat(MAX_REFLECTION_LENGTH);
  const { getStoredBody } = await createEditor(body);
  expect(await getStoredBody()).toBe(body);
});

it('refuses an edit over the limit and keeps the earlier text', async () => {
  const { autosaver, getStoredBody } = await createEditor('a');
  autosaver.setBody('b'.repeat(MAX_REFLECTION_LENGTH + 1));
  expect(autosaver.store.getState()).toMatchObject({ reflection: { body: 'a' }, refusedLength: 5001 });
  expect(await getStoredBody()).toBe('a');
});

it('keeps the text of a failed write for a retry', async () => {
  const { autosaver, getStoredBody, setUserDatabaseReadOnly } = await createEditor('a');
  await setUserDatabaseReadOnly(true);
  autosaver.setBody('ab');
  await autosaver.waitForWrites();
  expect(autosaver.store.getState().hasSaveFailed).toBe(true);

  await setUserDatabaseReadOnly(false);
  await autosaver.saveChanges();
  expect(autosaver.store.getState().hasSaveFailed).toBe(false);
  expect(await getStoredBody()).toBe('ab');
});
