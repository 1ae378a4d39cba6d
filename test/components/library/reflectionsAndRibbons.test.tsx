import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Ribbon } from '@/src/core/domain/library/ribbon';
import { advanceTime, launchApp, pressControl, reportLayout, typeText } from '@/test/support/launchApp';

const REFLECTION = { id: 'first', surah: 112, ayah: 1, body: 'First thought', createdAt: 1, updatedAt: 1 };
const RIBBON: Ribbon = { kind: 'wird', page: 602, updatedAt: Date.parse('2027-01-08T12:00:00Z') };

function launchLibrary(url: string) {
  return launchApp(url, {
    seed: async ({ repositories }) => {
      await repositories.reflections.saveReflection(REFLECTION);
      await repositories.ribbons.saveRibbon(RIBBON);
    },
  });
}

async function openAyahSheet() {
  const app = await launchLibrary('/reader?page=604');
  await reportLayout('reader-viewport');
  fireEvent(screen.getByLabelText(/^Al-Ikhlas 112:1, /), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
  await advanceTime();
  return app;
}

async function openEditor() {
  const app = await launchLibrary('/reflections');
  await pressControl(/First thought$/);
  return app;
}

describe('a reflection', () => {
  it('that is started from the ayah sheet survives a kill while typing', async () => {
    const { device } = await openAyahSheet();
    await pressControl('Write a reflection');
    await typeText('Your reflection', 'Second thought');
    await launchApp('/reflections', { device });
    expect(await screen.findByText('Second thought')).toBeOnTheScreen();
    expect(screen.getByText('2 reflections')).toBeOnTheScreen();
  });

  it('reopens from the sheet of its ayah', async () => {
    await openAyahSheet();
    await pressControl('Edit your reflection');
    expect(screen.getByLabelText('Your reflection')).toHaveDisplayValue('First thought');
  });

  it('shows its edit in the list after going back', async () => {
    await openEditor();
    await typeText('Your reflection', 'Edited');
    await pressControl('Back');
    expect(await screen.findByLabelText(/^Al-Ikhlas 112:1, .*Edited$/)).toBeOnTheScreen();
  });

  it('closes its editor when its ayah is opened', async () => {
    const { getUrl } = await openEditor();
    await pressControl(/^Open in the Mushaf/);
    expect(decodeURIComponent(getUrl())).toBe('/reader?ayah=112:1');
    expect(screen.queryByLabelText('Your reflection', { includeHiddenElements: true })).toBeNull();
  });

  it('refuses a paste over 5,000 characters with a message', async () => {
    await openEditor();
    await typeText('Your reflection', 'a'.repeat(5001));
    expect(screen.getByText(/^Not added/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your reflection')).toHaveDisplayValue('First thought');
    expect(screen.getByText('13 of 5,000')).toBeOnTheScreen();
  });

  it('asks before leaving with text that could not be saved', async () => {
    const { device, getUrl } = await openEditor();
    await device.setUserDatabaseReadOnly(true);
    await typeText('Your reflection', 'Edited');
    expect(screen.getByText('Not saved')).toBeOnTheScreen();

    await pressControl('Back');
    await pressControl('Cancel');
    expect(screen.getByLabelText('Your reflection')).toHaveDisplayValue('Edited');

    await pressControl('Back');
    await pressControl('Leave');
    expect(getUrl()).toBe('/reflections');
  });

  it('that is deleted in the editor returns with its latest text on Undo', async () => {
    await openEditor();
    await typeText('Your reflection', 'Edited');
    await pressControl('Delete reflection');
    expect(await screen.findByText('No reflections')).toBeOnTheScreen();
    await pressControl('Undo');
    expect(await screen.findByText('Edited')).toBeOnTheScreen();
  });

  it('closes only its editor after a double tap on Delete', async () => {
    const { getUrl } = await openEditor();
    const button = screen.getByLabelText('Delete reflection');
    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();
    await advanceTime();
    expect(getUrl()).toBe('/reflections');
  });

  it.each(['id=unknown', 'ayah=1:8'])('is not found for the link parameter %s', async (parameter) => {
    await launchApp(`/reflection?${parameter}`);
    expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
  });
});

describe('a ribbon', () => {
  async function readFromRibbon(translationX: number) {
    const app = await launchLibrary('/ribbons');
    await pressControl(/^Wird ribbon, Quraysh · page 602, 8 Jan 2027$/);
    await reportLayout('reader-viewport');
    act(() =>
      fireGestureHandler(getByGestureTestId('page-swipe'), [
        { translationX: 0 },
        { translationX },
        { translationX, velocityX: 0 },
      ]),
    );
    await advanceTime();
    await advanceTime();
    act(() => router.back());
    await advanceTime();
    return app;
  }

  it('starts as not placed', async () => {
    await launchApp('/ribbons');
    expect(await screen.findAllByText('Not placed')).toHaveLength(4);
  });

  it('shows on the page once it is placed from the ayah sheet', async () => {
    await openAyahSheet();
    await pressControl('Place the Review ribbon');
    expect(await screen.findByLabelText('Review ribbon')).toBeOnTheScreen();
  });

  it('returns to its earlier page and date when a move is undone', async () => {
    const { services } = await openAyahSheet();
    await pressControl('Place the Wird ribbon');
    await pressControl('Undo');
    expect(await services.repositories.ribbons.listRibbons()).toEqual([RIBBON]);
  });

  it('moves with one tap after reading on from it', async () => {
    await readFromRibbon(300);
    expect(screen.getByText('Move the Wird ribbon to page 603?')).toBeOnTheScreen();
    await pressControl('Move');
    expect(await screen.findByLabelText(/^Wird ribbon, .* page 603, 10 Jan 2027$/)).toBeOnTheScreen();
  });

  it('keeps offering the move on the Ribbons screen after the toast has gone', async () => {
    const { services } = await readFromRibbon(300);
    await advanceTime(5000);
    await pressControl('Move to page 603, where you stopped, Wird ribbon');
    expect(await services.repositories.ribbons.listRibbons()).toMatchObject([{ kind: 'wird', page: 603 }]);
  });

  it('is not offered a move after turning back', async () => {
    await readFromRibbon(-300);
    expect(screen.queryByText(/^Move /)).toBeNull();
  });

  it('can be removed', async () => {
    await launchLibrary('/ribbons');
    await pressControl('Remove the Wird ribbon');
    expect(await screen.findAllByText('Not placed')).toHaveLength(4);
  });
});
