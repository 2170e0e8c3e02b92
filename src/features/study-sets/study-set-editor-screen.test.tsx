import { act, fireEvent, screen } from '@testing-library/react-native';

import { dataset } from '@/dataset/dataset';

import { renderApp } from '../../../test/render-app';
import {
  createStudyAccount,
  fillField,
  getSetFigureNames,
  pressButton,
  selectTab,
  triggerSync,
} from '../../../test/study-support';

jest.useFakeTimers();

const SET_ID = 'set-1';

async function openNewSet(figureIds?: string[]) {
  const account = await createStudyAccount();
  const route = { name: 'StudySetEditor', params: { figureIds } } as const;
  await renderApp({ route, services: account.services });
  return account;
}

async function openSavedSet(figureIds = ['naomi', 'ruth', 'boaz']) {
  const account = await createStudyAccount();
  account.server.putStudySet({ id: SET_ID, title: 'Harvest', figureIds });
  const route = { name: 'StudySet', params: { setId: SET_ID } } as const;
  await renderApp({ route, services: account.services });
  await pressButton('Edit set');
  return account;
}

async function toggleFigure(name: string) {
  await fillField('Search a name or meaning', name);
  const checkbox = screen.getByRole('checkbox', { name: new RegExp(`^${name}, `) });
  await act(async () => fireEvent.press(checkbox));
}

function getHandle(name: string) {
  return screen.getByRole('button', { name: new RegExp(`^Reorder ${name}, `) });
}

describe('the study set editor', () => {
  it('creates a set with the figures in the order of selection, and opens it', async () => {
    const { server } = await openNewSet();

    await fillField('Title', '  Harvest ');
    await fillField('Theme (optional)', 'Kindness');
    await pressButton('Add figures');
    await toggleFigure('Boaz');
    await toggleFigure('Naomi');
    await pressButton('Done · 2 selected');
    await pressButton('Save');

    expect(await screen.findByText('Ready offline')).toBeVisible();
    expect([...server.studySets.values()]).toMatchObject([
      { title: 'Harvest', theme: 'Kindness', figureIds: ['boaz', 'naomi'] },
    ]);
  });

  it('requires a title and a figure', async () => {
    await openNewSet();

    await pressButton('Save');

    expect(screen.getByText('Give your set a title.')).toBeVisible();
    expect(screen.getByText('Add at least one figure.')).toBeVisible();
  });

  it.each([
    ['Title', 81, 'A title can have up to 80 characters.'],
    ['Theme (optional)', 201, 'A theme can have up to 200 characters.'],
  ])('refuses a %s of %i characters', async (label, length, expectedMessage) => {
    await openNewSet();

    await fillField(label, 'a'.repeat(length));

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  it('refuses a 61st figure', async () => {
    const otherIds = dataset.figures.map(({ id }) => id).filter((id) => id !== 'ruth');
    await openNewSet(otherIds.slice(0, 60));

    await pressButton('Add figures');
    await toggleFigure('Ruth');

    expect(screen.getByText(/^A set can have up to 60 figures/)).toBeVisible();
    expect(screen.getByText('Done · 60 selected')).toBeVisible();
  });

  it.each([
    ['moveUp', 'Boaz', ['naomi', 'boaz', 'ruth']],
    ['moveDown', 'Naomi', ['ruth', 'naomi', 'boaz']],
    ['moveToTop', 'Boaz', ['boaz', 'naomi', 'ruth']],
    ['moveToBottom', 'Naomi', ['ruth', 'boaz', 'naomi']],
  ])('reorders with the accessibility action %s', async (actionName, name, expectedIds) => {
    const { server } = await openSavedSet();

    await act(async () =>
      fireEvent(getHandle(name), 'accessibilityAction', { nativeEvent: { actionName } }),
    );
    await pressButton('Save');

    expect(server.studySets.get(SET_ID)?.figureIds).toEqual(expectedIds);
  });

  it('offers no upward move for the first figure', async () => {
    await openSavedSet();

    expect(getHandle('Naomi')).toHaveProp('accessibilityActions', [
      { name: 'moveDown', label: 'Move down' },
      { name: 'moveToBottom', label: 'Move to bottom' },
    ]);
  });

  it('removes a figure and keeps one that this dataset version lacks', async () => {
    const { server } = await openSavedSet(['ruth', 'later-figure', 'boaz']);

    await pressButton('Remove Ruth');
    await pressButton('Save');

    expect(server.studySets.get(SET_ID)?.figureIds).toEqual(['later-figure', 'boaz']);
  });

  it('asks before it discards changes', async () => {
    await openSavedSet();
    await pressButton('Remove Ruth');

    await pressButton('Close');
    await pressButton('Discard');

    expect(getSetFigureNames()).toEqual(['Naomi', 'Ruth', 'Boaz']);
  });

  it('offers the draft again after the app is killed', async () => {
    const { services } = await openNewSet(['ruth']);
    await fillField('Title', 'Harv');

    screen.unmount();
    await renderApp({ tab: 'Study', services });
    await selectTab('Study Sets');
    await pressButton(/Unsaved draft/);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Harv');
    expect(getSetFigureNames()).toEqual(['Ruth']);
  });

  it('keeps typed text when another device changes the set', async () => {
    const { services, server } = await openSavedSet();
    await fillField('Title', 'Typed here');

    server.putStudySet({ id: SET_ID, title: 'Typed there', updatedAt: '2099-01-01T00:00:00Z' });
    await triggerSync(services);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Typed here');
  });

  it('stays open when the local write fails', async () => {
    const { services } = await openNewSet(['ruth']);
    await fillField('Title', 'Harvest');
    services.storage.isFull = true;

    await pressButton('Save');

    expect(screen.getByText(/^We couldn’t save this on your device/)).toBeVisible();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Harvest');
  });

  it('states the limit of 100 sets before the user types', async () => {
    const { services, server } = await createStudyAccount();
    for (let index = 0; index < 100; index += 1) server.putStudySet();
    await renderApp({ tab: 'Study', services });
    await selectTab('Study Sets');

    await pressButton('New study set');

    expect(screen.getByText('No room for another set')).toBeVisible();
    expect(screen.queryByLabelText('Title')).toBeNull();
  });
});
