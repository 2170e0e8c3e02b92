import { act, screen } from '@testing-library/react-native';

import { dataset, getFigure } from '@/dataset/dataset';

import { renderApp } from '../../../test/render-app';
import {
  createStudyAccount,
  getSetFigureNames,
  pressButton,
  selectTab,
  triggerSync,
} from '../../../test/study-support';

jest.useFakeTimers();

const SET_ID = 'set-1';

async function openSetsList(
  figureIds = ['ruth', 'boaz'],
  status: 'active' | 'refunded' = 'active',
) {
  const account = await createStudyAccount(status);
  account.server.putStudySet({ id: SET_ID, title: 'Harvest', theme: 'Kindness', figureIds });
  await renderApp({ tab: 'Study', services: account.services });
  await selectTab('Study Sets');
  return account;
}

async function openSet(figureIds?: string[]) {
  const account = await openSetsList(figureIds);
  await pressButton(/^Harvest/);
  return account;
}

describe('the study sets list', () => {
  it('lists the eight starter lessons, locked, to a signed-out user', async () => {
    await renderApp({ tab: 'Study' });

    await selectTab('Study Sets');

    expect(dataset.starterLessons).toHaveLength(8);
    for (const { title } of dataset.starterLessons) {
      expect(screen.getByRole('button', { name: `${title}, locked` })).toBeVisible();
    }
  });

  it('says when the account has no sets', async () => {
    const { services } = await createStudyAccount();
    await renderApp({ tab: 'Study', services });

    await selectTab('Study Sets');

    expect(screen.getByText('No study sets yet.')).toBeVisible();
  });

  it('keeps a set listed after a refund and opens the Paywall for it', async () => {
    await openSetsList(undefined, 'refunded');

    await pressButton('Harvest, locked');

    expect(await screen.findByRole('button', { name: /^Unlock for/ })).toBeVisible();
  });
});

describe('a starter lesson', () => {
  it('is copied into the user’s own sets', async () => {
    const { server } = await openSetsList();
    await pressButton(/^Ruth’s family/);

    await pressButton('Copy to my sets');

    expect(screen.getByRole('button', { name: 'Edit set' })).toBeVisible();
    expect([...server.studySets.values()][1]).toMatchObject({
      title: 'Ruth’s family',
      figureIds: ['naomi', 'ruth', 'boaz', 'obed', 'jesse', 'david'],
    });
  });

  it('is exported as a PDF', async () => {
    const { services } = await openSetsList();
    await pressButton(/^Ruth’s family/);

    await pressButton('Export PDF');

    expect(services.pdfSharer.sharedDocuments[0]?.html).toContain('Naomi');
  });
});

describe('a study set', () => {
  it('lists its figures in order', async () => {
    await openSet(['obed', 'ruth', 'boaz']);

    expect(getSetFigureNames()).toEqual(['Obed', 'Ruth', 'Boaz']);
  });

  it('starts Teaching Mode', async () => {
    const { services } = await openSet();

    await pressButton('Present');

    expect(services.presentationDisplay.isPresenting).toBe(true);
  });

  it('marks a figure that this dataset version lacks', async () => {
    await openSet(['ruth', 'later-figure']);

    expect(getSetFigureNames()).toEqual(['Ruth', 'Figure not in this version']);
  });

  it('cannot be presented when this dataset version lacks all of its figures', async () => {
    await openSet(['later-figure']);

    expect(screen.getByRole('button', { name: 'Present' })).toBeDisabled();
  });

  it('is duplicated with all of its figure ids', async () => {
    const { server } = await openSet(['ruth', 'later-figure']);

    await pressButton('Duplicate set');

    expect([...server.studySets.values()]).toMatchObject([
      { title: 'Harvest' },
      { title: 'Harvest (copy)', theme: 'Kindness', figureIds: ['ruth', 'later-figure'] },
    ]);
  });

  it('is deleted only after confirmation', async () => {
    const { server } = await openSet();

    await pressButton('Delete set');
    expect(server.studySets.get(SET_ID)?.deleted).toBe(false);
    await pressButton('Delete');

    expect(server.studySets.get(SET_ID)?.deleted).toBe(true);
    expect(screen.getByText('No study sets yet.')).toBeVisible();
  });

  it('says so when another device deletes it', async () => {
    const { services, server } = await openSet();

    server.putStudySet({ id: SET_ID, deleted: true, updatedAt: '2099-01-01T00:00:00Z' });
    await triggerSync(services);

    expect(screen.getByText('This study set was deleted')).toBeVisible();
  });

  it('fetches its key verses on opening and reports that it is ready offline', async () => {
    const { services } = await openSet(['ruth']);
    const { book, chapter, verseStart } = getFigure('ruth').keyVerse;

    expect(await screen.findByText('Ready offline')).toBeVisible();
    expect(services.network.requests.find(({ path }) => path === '/verses')?.query).toMatchObject({
      book,
      chapter,
      from: verseStart,
    });
  });

  it('reports missing verses offline and fetches them on reconnect', async () => {
    const { services } = await openSetsList();
    await act(async () => services.network.setOnline(false));
    await pressButton(/^Harvest/);
    expect(await screen.findByText('Verses not saved offline yet')).toBeVisible();

    await triggerSync(services);

    expect(await screen.findByText('Ready offline')).toBeVisible();
  });
});
