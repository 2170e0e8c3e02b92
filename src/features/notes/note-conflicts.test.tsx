import { act, screen, within } from '@testing-library/react-native';

import { NOTE_ID, openSavedNote, queryBodyField } from '../../../test/note-editor-support';
import { renderApp } from '../../../test/render-app';
import { fillField, pressButton, selectTab, triggerSync } from '../../../test/study-support';

jest.useFakeTimers();

const LATER = '2099-01-01T00:00:00Z';

describe('a change from another device', () => {
  it('does not replace typed text', async () => {
    const { services, server } = await openSavedNote();
    await fillField('Note text', 'Typed here');

    server.putNote({ id: NOTE_ID, body: 'Typed there', updatedAt: LATER });
    await triggerSync(services);

    expect(queryBodyField()).toHaveDisplayValue('Typed here');
    expect(screen.getByText(/When you save, both versions are kept/)).toBeVisible();
  });

  it('can be loaded into an unchanged editor', async () => {
    const { services, server } = await openSavedNote();
    server.putNote({ id: NOTE_ID, body: 'Typed there', updatedAt: LATER });
    await triggerSync(services);

    await pressButton('Show latest');

    expect(queryBodyField()).toHaveDisplayValue('Typed there');
  });

  it('is not overwritten by saving an unchanged editor', async () => {
    const { services, server } = await openSavedNote();
    server.putNote({ id: NOTE_ID, body: 'Typed there', updatedAt: LATER });
    await triggerSync(services);

    await pressButton('Save');

    expect(server.notes.get(NOTE_ID)?.body).toBe('Typed there');
  });

  it('that deletes the note leaves the text in the editor to save', async () => {
    const { services, server } = await openSavedNote();
    server.putNote({ id: NOTE_ID, body: '', deleted: true, updatedAt: LATER });
    await triggerSync(services);
    expect(screen.getByText(/deleted on another device/)).toBeVisible();

    await pressButton('Save');

    expect(server.notes.get(NOTE_ID)).toMatchObject({ body: 'Saved text', deleted: false });
  });
});

describe('a conflict version', () => {
  const conflictVersions = [
    { id: 'version-1', body: 'Losing text', figureId: null, updatedAt: '2026-03-01T10:00:00Z' },
  ];

  async function confirmVersionAction(name: string, dialogTitle: string) {
    await selectTab('Other versions (1)');
    await pressButton(name);
    await pressButton(name, within(screen.getByLabelText(dialogTitle)));
  }

  it('becomes the note when it is restored and saved', async () => {
    const { server } = await openSavedNote({ conflictVersions });

    await confirmVersionAction('Restore', 'Restore this version?');
    await pressButton('Save');

    expect(server.notes.get(NOTE_ID)).toMatchObject({ body: 'Losing text', conflictVersions: [] });
  });

  it('that is restored offline is not overwritten by a draft of its deleted note', async () => {
    const { services, server } = await openSavedNote();
    await fillField('Note text', 'Draft text');
    screen.unmount();
    server.putNote({ id: NOTE_ID, body: '', deleted: true, updatedAt: LATER, conflictVersions });
    await renderApp({ tab: 'Study', services });
    await act(async () => services.network.setOnline(false));

    await pressButton('Restore');
    await pressButton(/Unsaved draft/);
    await pressButton('Save');

    expect(screen.getByText('Draft text')).toBeVisible();
    expect(screen.getByText('Losing text')).toBeVisible();
  });

  it('is removed when it is dismissed', async () => {
    const { server } = await openSavedNote({ conflictVersions });

    await confirmVersionAction('Dismiss', 'Dismiss this text?');

    expect(server.notes.get(NOTE_ID)).toMatchObject({ body: 'Saved text', conflictVersions: [] });
    expect(queryBodyField()).toHaveDisplayValue('Saved text');
  });
});
