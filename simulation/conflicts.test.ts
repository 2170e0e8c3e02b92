import { randomUUID } from 'node:crypto';

import { createTwoDevices, createTwoDevicesWithNote } from './support/create-devices';
import { type Device, syncDevices } from './support/device';

const DAY_MS = 24 * 60 * 60 * 1000;

describe.each([
  ['older', (older: Device, newer: Device) => syncDevices(older, newer)],
  ['newer', (older: Device, newer: Device) => syncDevices(newer, older)],
])('when the %s change arrives first', (_, syncInOrder) => {
  async function createDevicesWithNewerTablet() {
    const devices = await createTwoDevicesWithNote();
    devices.tablet.clock.advance(1000);
    return devices;
  }

  it('keeps the newer edit and the older text', async () => {
    const { phone, tablet, id } = await createDevicesWithNewerTablet();
    await phone.saveNote('older', id);
    await tablet.saveNote('newer', id);

    await syncInOrder(phone, tablet);

    expect(phone.notes).toMatchObject([{ body: 'newer', conflictVersions: [{ body: 'older' }] }]);
    expect(tablet.notes).toEqual(phone.notes);
  });

  it('keeps an edit that is newer than a deletion', async () => {
    const { phone, tablet, id } = await createDevicesWithNewerTablet();
    await phone.deleteNote(id);
    await tablet.saveNote('edited', id);

    await syncInOrder(phone, tablet);

    expect(phone.notes).toMatchObject([{ body: 'edited', conflictVersions: [] }]);
  });

  it('keeps an edit that is older than a deletion recoverable', async () => {
    const { phone, tablet, id } = await createDevicesWithNewerTablet();
    await phone.saveNote('edited', id);
    await tablet.deleteNote(id);

    await syncInOrder(phone, tablet);

    for (const device of [phone, tablet]) {
      expect(device.notes).toEqual([]);
      expect(device.conflictBodies).toEqual(['edited']);
    }
  });
});

it('keeps the first of two edits with equal timestamps, and the other text', async () => {
  const { phone, tablet, id } = await createTwoDevicesWithNote();
  await phone.saveNote('first', id);
  await tablet.saveNote('second', id);
  expect(tablet.notes[0]?.updatedAt).toBe(phone.notes[0]?.updatedAt);

  await syncDevices(phone, tablet);

  expect(tablet.notes).toMatchObject([{ body: 'first', conflictVersions: [{ body: 'second' }] }]);
  expect(phone.notes).toEqual(tablet.notes);
});

it.each([
  ['ahead', DAY_MS],
  ['behind', -DAY_MS],
])('lets each device replace what it saw when one clock is a day %s', async (_, offsetMs) => {
  const { phone, tablet, id } = await createTwoDevicesWithNote();
  phone.clock.advance(offsetMs);

  await phone.saveNote('from the phone', id);
  await syncDevices(phone, tablet);
  expect(tablet.noteBodies).toEqual(['from the phone']);
  await tablet.saveNote('from the tablet', id);
  await syncDevices(tablet, phone);

  expect(phone.notes).toMatchObject([{ body: 'from the tablet', conflictVersions: [] }]);
});

it('keeps a version that arrives while the editor is open', async () => {
  const { phone, tablet, id } = await createTwoDevicesWithNote();
  await tablet.saveNote('unseen', id);
  await syncDevices(tablet, phone);

  await phone.engine.notes.save({ id, body: 'typed', figureId: null, baseBody: 'original' });
  await phone.sync();

  expect(phone.notes).toMatchObject([{ body: 'typed', conflictVersions: [{ body: 'unseen' }] }]);
});

describe('a conflict version', () => {
  async function createDevicesWithConflict() {
    const devices = await createTwoDevicesWithNote();
    const { phone, tablet, id } = devices;
    await phone.saveNote('winner', id);
    await tablet.saveNote('loser', id);
    await syncDevices(phone, tablet);
    return devices;
  }

  it('disappears from every device after a dismissal made offline', async () => {
    const { phone, tablet, id } = await createDevicesWithConflict();

    await phone.engine.notes.dismissConflictVersion(id, phone.notes[0]!.conflictVersions[0]!.id);
    await phone.restart();
    expect(phone.conflictBodies).toEqual([]);
    await syncDevices(phone, tablet);

    expect(tablet.notes).toMatchObject([{ body: 'winner', conflictVersions: [] }]);
  });

  it('stays recoverable when its note is deleted', async () => {
    const { phone, tablet, id } = await createDevicesWithConflict();

    await phone.deleteNote(id);
    await syncDevices(phone, tablet);

    expect(tablet.notes).toEqual([]);
    expect(tablet.conflictBodies).toEqual(['loser']);
  });
});

it('restores a recovered edit as a note on every device', async () => {
  const { phone, tablet, id } = await createTwoDevicesWithNote();
  await phone.deleteNote(id);
  await tablet.saveNote('edited', id);
  await syncDevices(phone, tablet);

  await phone.engine.notes.restoreRecoveredEdit(
    phone.engine.notes.getSnapshot().recoveredEdits[0]!,
  );
  await syncDevices(phone, tablet);

  expect(tablet.notes).toMatchObject([{ body: 'edited' }]);
  expect(tablet.conflictBodies).toEqual([]);
});

it('keeps the newest version of a study set', async () => {
  const { phone, tablet } = await createTwoDevices();
  const studySet = { id: randomUUID(), title: 'Ruth', theme: '' };
  tablet.clock.advance(1000);
  await phone.engine.studySets.save({ ...studySet, figureIds: ['ruth', 'boaz'] });
  await tablet.engine.studySets.save({ ...studySet, figureIds: ['boaz', 'ruth'] });

  await syncDevices(tablet, phone);

  expect(phone.engine.studySets.getSnapshot().studySets).toMatchObject([
    { figureIds: ['boaz', 'ruth'], syncState: { status: 'synced' } },
  ]);
});

it('does not revert the translation when another device saves its viewport later', async () => {
  const { phone, tablet } = await createTwoDevices();
  await phone.engine.translation.save('kjv');
  await phone.sync();
  tablet.clock.advance(1000);

  await tablet.engine.viewport.save({ x: 1, y: 2, zoom: 0.5 });
  await syncDevices(tablet, phone);

  for (const { engine } of [phone, tablet]) {
    expect(engine.translation.getSnapshot()).toBe('kjv');
    expect(engine.viewport.getSnapshot()).toEqual({ x: 1, y: 2, zoom: 0.5 });
  }
});
