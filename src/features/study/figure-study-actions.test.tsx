import { screen } from '@testing-library/react-native';

import { dataset } from '@/dataset/dataset';

import { renderApp } from '../../../test/render-app';
import {
  createStudyAccount,
  fillField,
  getSetFigureNames,
  pressButton,
} from '../../../test/study-support';

jest.useFakeTimers();

const route = { name: 'FigureDetail', params: { figureId: 'ruth' } } as const;

describe('notes on Figure Detail', () => {
  it.each(['Add note, locked', 'Add to study set, locked'])(
    '"%s" opens the Paywall for a free user',
    async (name) => {
      await renderApp({ route });

      await pressButton(name);

      expect(await screen.findByRole('button', { name: /^Unlock for/ })).toBeVisible();
    },
  );

  it('links an added note to the figure and lists it', async () => {
    const { services, server } = await createStudyAccount();
    await renderApp({ route, services });

    await pressButton('Add note');
    await fillField('Note text', 'She chose to stay');
    await pressButton('Save');

    expect(screen.getByText('She chose to stay')).toBeVisible();
    expect([...server.notes.values()]).toMatchObject([{ figureId: 'ruth' }]);
  });

  it('omits the notes of other figures', async () => {
    const { services, server } = await createStudyAccount();
    server.putNote({ body: 'She stayed', figureId: 'ruth' });
    server.putNote({ body: 'He noticed', figureId: 'boaz' });
    await renderApp({ route, services });

    expect(await screen.findByText('She stayed')).toBeVisible();
    expect(screen.queryByText('He noticed')).toBeNull();
  });

  it('lists three notes and the rest on request', async () => {
    const { services, server } = await createStudyAccount();
    for (let index = 0; index < 5; index += 1) server.putNote({ body: 'Stay', figureId: 'ruth' });
    await renderApp({ route, services });
    expect(await screen.findAllByText('Stay')).toHaveLength(3);

    await pressButton('Show more notes');

    expect(screen.getAllByText('Stay')).toHaveLength(5);
  });
});

describe('"Add to study set"', () => {
  async function openSheet(studySets: { id?: string; title?: string; figureIds?: string[] }[]) {
    const account = await createStudyAccount();
    studySets.forEach((studySet) => account.server.putStudySet(studySet));
    await renderApp({ route, services: account.services });
    await pressButton('Add to study set');
    return account;
  }

  it('appends the figure to the chosen set', async () => {
    const { server } = await openSheet([{ id: 'set-1', title: 'Harvest', figureIds: ['boaz'] }]);

    await pressButton('Harvest, 1 figure');

    expect(screen.getByText('Added to “Harvest”')).toBeVisible();
    expect(server.studySets.get('set-1')?.figureIds).toEqual(['boaz', 'ruth']);
  });

  it('starts a new set with the figure', async () => {
    await openSheet([]);

    await pressButton(/^New study set/);

    expect(getSetFigureNames()).toEqual(['Ruth']);
  });

  it('disables a set that already has the figure', async () => {
    await openSheet([{ title: 'Harvest', figureIds: ['ruth'] }]);

    expect(screen.getByRole('button', { name: 'Harvest, Already in this set' })).toBeDisabled();
  });

  it('disables a set that has 60 figures', async () => {
    const otherIds = dataset.figures.map(({ id }) => id).filter((id) => id !== 'ruth');
    await openSheet([{ title: 'Survey', figureIds: otherIds.slice(0, 60) }]);

    expect(screen.getByRole('button', { name: 'Survey, Full: 60 figures' })).toBeDisabled();
  });

  it('states the limit of 100 sets instead of offering a new one', async () => {
    await openSheet(Array.from({ length: 100 }, () => ({})));

    expect(screen.getByText(/^You have 100 study sets/)).toBeVisible();
    expect(screen.queryByText('New study set')).toBeNull();
  });

  it('stays open and gives the reason when the local write fails', async () => {
    const { services } = await openSheet([{ title: 'Harvest', figureIds: ['boaz'] }]);
    services.storage.isFull = true;

    await pressButton('Harvest, 1 figure');

    expect(screen.getByText(/^We couldn’t save this on your device/)).toBeVisible();
  });
});
