import { act, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Keyboard } from 'react-native';

import {
  NOTE_ID,
  openNewNote,
  openSavedNote,
  queryBodyField,
} from '../../../test/note-editor-support';
import { renderApp } from '../../../test/render-app';
import {
  createStudyAccount,
  fillField,
  pressButton,
  triggerSync,
} from '../../../test/study-support';

jest.useFakeTimers();

describe('saving a note', () => {
  it('stores the text as typed and says "Saved"', async () => {
    const { server } = await openNewNote();
    const body = '  <b>רוּת</b> 🌾\n\nsecond line ';

    await fillField('Note text', body);
    await pressButton('Save');

    expect(screen.getByText('Saved')).toBeVisible();
    expect(queryBodyField()).toBeNull();
    expect([...server.notes.values()]).toMatchObject([{ body, figureId: null }]);
  });

  it('stays open with the text when the local write fails', async () => {
    const { services } = await openNewNote();
    await fillField('Note text', 'Do not lose this');
    services.storage.isFull = true;

    await pressButton('Save');

    expect(screen.getByText(/^We couldn’t save this on your device/)).toBeVisible();
    expect(screen.queryByText('Saved')).toBeNull();
    expect(queryBodyField()).toHaveDisplayValue('Do not lose this');
  });

  it('refuses a blank note', async () => {
    await openNewNote();

    await fillField('Note text', ' \n ');
    await pressButton('Save');

    expect(screen.getByText('Write something before saving.')).toBeVisible();
  });

  it('counts 10,000 emoji as 10,000 characters and accepts them', async () => {
    const { server } = await openNewNote();

    await fillField('Note text', '🌾'.repeat(10_000));
    expect(screen.getByText('10,000 / 10,000')).toBeVisible();
    await pressButton('Save');

    expect(server.notes.size).toBe(1);
  });

  it('refuses 10,001 characters without truncating them', async () => {
    const { server } = await openNewNote();

    await fillField('Note text', 'a'.repeat(10_001));
    await pressButton('Save');

    expect(screen.getByText('A note can have up to 10,000 characters.')).toBeVisible();
    expect(screen.getByText('10,001 / 10,000')).toBeVisible();
    expect(server.notes.size).toBe(0);
  });

  it('links the figure that the user picks', async () => {
    const { server } = await openNewNote();
    await fillField('Note text', 'A generous landowner');

    await pressButton('Link a figure');
    await fillField('Search a name or meaning', 'boaz');
    await pressButton(/^Boaz, /);
    await pressButton('Save');

    expect([...server.notes.values()]).toMatchObject([{ figureId: 'boaz' }]);
  });

  it('removes the linked figure', async () => {
    const { server } = await openSavedNote({ figureId: 'boaz' });

    await pressButton('Remove linked figure');
    await pressButton('Save');

    expect(server.notes.get(NOTE_ID)?.figureId).toBeNull();
  });

  it('keeps a linked figure that this dataset version lacks', async () => {
    const { server } = await openSavedNote({ figureId: 'later-figure' });

    await fillField('Note text', 'Edited');
    await pressButton('Save');

    expect(server.notes.get(NOTE_ID)).toMatchObject({ body: 'Edited', figureId: 'later-figure' });
  });

  it('states the limit of 500 notes before the user types', async () => {
    const { services, server } = await createStudyAccount();
    for (let index = 0; index < 500; index += 1) server.putNote();
    await renderApp({ services, route: { name: 'FigureDetail', params: { figureId: 'ruth' } } });

    await pressButton('Add note');

    expect(screen.getByText(/^You have 500 notes/)).toBeVisible();
    expect(queryBodyField()).toBeNull();
  });
});

describe('closing the note editor', () => {
  it('asks nothing when the text is unchanged', async () => {
    await openSavedNote();

    await pressButton('Close');

    expect(queryBodyField()).toBeNull();
  });

  it('keeps the text when the user chooses to keep editing', async () => {
    await openNewNote();
    await fillField('Note text', 'Half a thought');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(queryBodyField()).toHaveDisplayValue('Half a thought');
  });

  it('removes the draft when the user discards the text', async () => {
    await openNewNote();
    await fillField('Note text', 'Half a thought');

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.getByText('No notes yet.')).toBeVisible();
  });

  it('asks before the hardware back button discards text', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openNewNote();
    await fillField('Note text', 'Half a thought');

    await act(async () => addListener.mock.calls.forEach(([, listener]) => listener({} as never)));

    expect(screen.getByText('Discard your changes?')).toBeVisible();
    addListener.mockRestore();
  });

  it('offers the draft again after the app is killed', async () => {
    const { services } = await openNewNote();
    await fillField('Note text', 'Half a thought');

    screen.unmount();
    await renderApp({ tab: 'Study', services });
    await pressButton(/Unsaved draft/);

    expect(queryBodyField()).toHaveDisplayValue('Half a thought');
  });

  it('offers the draft of a note that was deleted while the app was not running', async () => {
    const { services, server } = await openSavedNote();
    await fillField('Note text', 'Saved text, extended');
    screen.unmount();
    server.putNote({ id: NOTE_ID, body: '', deleted: true, updatedAt: '2099-01-01T00:00:00Z' });

    await renderApp({ tab: 'Study', services });
    await pressButton(/Unsaved draft/);

    expect(queryBodyField()).toHaveDisplayValue('Saved text, extended');
  });

  it('keeps the draft when the account reaches 500 notes during the edit', async () => {
    const { services, server } = await openNewNote();
    await fillField('Note text', 'Half a thought');
    for (let index = 0; index < 500; index += 1) server.putNote();
    await triggerSync(services);
    await pressButton('Save');
    expect(screen.getByText(/^You have 500 notes/)).toBeVisible();

    await pressButton('Close');

    expect(screen.getByText('Unsaved draft')).toBeVisible();
  });

  it('leaves no draft after a save', async () => {
    await openNewNote();
    await fillField('Note text', 'A whole thought');

    await pressButton('Save');

    expect(screen.getByText('A whole thought')).toBeVisible();
    expect(screen.queryByText('Unsaved draft')).toBeNull();
  });

  it('deletes a note only after confirmation', async () => {
    const { server } = await openSavedNote();

    await pressButton('Delete note');
    expect(server.notes.get(NOTE_ID)?.deleted).toBe(false);
    await pressButton('Delete');

    expect(server.notes.get(NOTE_ID)?.deleted).toBe(true);
    expect(screen.getByText('No notes yet.')).toBeVisible();
  });
});

describe('the note editor', () => {
  it('exports the text as a PDF', async () => {
    const { services } = await openSavedNote();

    await pressButton('Export PDF');

    expect(services.pdfSharer.sharedDocuments[0]?.html).toContain('Saved text');
  });

  it('has a button that hides the open keyboard', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await openSavedNote();
    act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));
    dismissKeyboard.mockClear();

    await pressButton('Hide keyboard');

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
    act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  });

  it('shows the saved text beside its draft after a refund', async () => {
    const { services } = await openSavedNote();
    await fillField('Note text', 'Half a thought');

    services.account.entitlementStatus = 'refunded';
    await triggerSync(services);

    expect(screen.getByText('Saved text')).toBeVisible();
    expect(screen.getByText('Half a thought')).toBeVisible();
  });

  it('is read-only after a refund', async () => {
    await openSavedNote({}, 'refunded');

    expect(screen.getByText('Saved text')).toBeVisible();
    expect(queryBodyField()).toBeNull();
    expect(screen.queryByRole('button', { name: /^(Save|Delete note)$/ })).toBeNull();
  });

  it('keeps typed text as a draft when a refund arrives during the edit', async () => {
    const { services } = await openNewNote();
    await fillField('Note text', 'Half a thought');
    services.account.entitlementStatus = 'refunded';
    await triggerSync(services);

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Unsaved draft' })).toHaveTextContent(
      /Half a thought/,
    );
  });
});
