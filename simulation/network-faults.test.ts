import { randomUUID } from 'node:crypto';

import { createTwoDevices, createTwoDevicesWithNote } from './support/create-devices';
import { syncDevices } from './support/device';

describe('a lost response', () => {
  it('leaves one note after the retry', async () => {
    const { phone, tablet } = await createTwoDevices();
    await phone.saveNote('text');
    await phone.network.deliverNext();
    await phone.network.dropAll();
    expect(phone.notes[0]?.syncState.status).toBe('pending');

    await syncDevices(phone, tablet);

    expect(tablet.notes).toMatchObject([{ body: 'text', conflictVersions: [] }]);
    expect(phone.notes).toEqual(tablet.notes);
  });

  it("does not make the device's next edit conflict with its own text", async () => {
    const { phone, tablet, id } = await createTwoDevicesWithNote();
    await phone.saveNote('first', id);
    await phone.network.deliverNext();
    await phone.network.dropAll();

    await phone.saveNote('second', id);
    await syncDevices(phone, tablet);

    expect(tablet.notes).toMatchObject([{ body: 'second', conflictVersions: [] }]);
  });

  it('does not bring back text that another device has replaced', async () => {
    const { phone, tablet, id } = await createTwoDevicesWithNote();
    await phone.saveNote('first', id);
    await phone.network.deliverNext();
    await phone.network.dropAll();
    await tablet.sync();

    await tablet.saveNote('second', id);
    await syncDevices(tablet, phone);

    expect(phone.notes).toMatchObject([{ body: 'second', conflictVersions: [] }]);
  });
});

it('uploads a note after the app is killed right after the save', async () => {
  const { phone, tablet } = await createTwoDevices();
  await phone.saveNote('text');

  await phone.restart();
  await syncDevices(phone, tablet);

  expect(tablet.noteBodies).toEqual(['text']);
});

it('sends an edit that is made during the upload', async () => {
  const { phone, tablet } = await createTwoDevices();
  const id = await phone.saveNote('first');
  await phone.network.deliverNext();

  await phone.saveNote('second', id);
  await phone.network.deliverNext();
  expect(phone.notes).toMatchObject([{ body: 'second', syncState: { status: 'pending' } }]);
  await syncDevices(phone, tablet);

  expect(tablet.notes).toMatchObject([{ body: 'second', conflictVersions: [] }]);
});

it('keeps an unsent edit when a pull brings a newer version', async () => {
  const { phone, tablet, id } = await createTwoDevicesWithNote();
  tablet.clock.advance(1000);
  await tablet.saveNote('newer', id);
  await tablet.sync();
  void phone.engine.syncNow();
  await phone.saveNote('unsent', id);

  await phone.network.deliverNext();
  await phone.network.deliverNext();
  expect(phone.noteBodies).toEqual(['unsent']);
  await phone.sync();

  expect(phone.notes).toMatchObject([{ body: 'newer', conflictVersions: [{ body: 'unsent' }] }]);
});

describe('an interrupted pull', () => {
  async function createDevicesWithTwoPages() {
    const devices = await createTwoDevices();
    for (let index = 0; index < 60; index += 1) await devices.phone.saveNote(`note ${index}`);
    await devices.phone.sync();
    await devices.tablet.restart();
    return devices;
  }

  it('resumes after the app is killed between pages', async () => {
    const { phone, tablet } = await createDevicesWithTwoPages();
    await tablet.network.deliverNext();
    await tablet.network.deliverNext();
    expect(tablet.notes).toHaveLength(50);

    await tablet.restart();
    await tablet.sync();

    expect(tablet.notes).toEqual(phone.notes);
  });

  it('repeats a page that was only partly stored', async () => {
    const { phone, tablet } = await createDevicesWithTwoPages();
    jest.spyOn(tablet.storage, 'setItem').mockRejectedValueOnce(new Error('I/O error'));
    await tablet.network.deliverAll();
    expect(tablet.notes).toHaveLength(49);

    await tablet.restart();
    await tablet.sync();

    expect(tablet.notes).toEqual(phone.notes);
  });
});

it('uploads again without a duplicate when the acknowledgement cannot be stored', async () => {
  const { phone, tablet } = await createTwoDevices();
  await phone.saveNote('text');
  phone.storage.isFull = true;
  await phone.sync();
  expect(phone.engine.countUnsent()).toBe(1);

  phone.storage.isFull = false;
  await syncDevices(phone, tablet);

  expect(tablet.notes).toMatchObject([{ body: 'text', conflictVersions: [] }]);
  expect(phone.engine.countUnsent()).toBe(0);
});

it.each([
  ['Hebrew', 'בְּרֵאשִׁ֖ית בָּרָ֣א אֱלֹהִ֑ים \u200f'],
  ['10,000 emoji', '🙏'.repeat(10_000)],
  ['HTML', '<script>alert("x")</script> &amp; <b>'],
  ['whitespace and combining marks', ' e\u0301\r\n\t\u0000\u2028 '],
])('returns %s byte for byte', async (_, body) => {
  const { phone, tablet } = await createTwoDevices();
  await phone.saveNote(body);

  await syncDevices(phone, tablet);
  await tablet.restart();

  expect(tablet.noteBodies).toEqual([body]);
});

it('ends at exactly 500 notes when two devices add 20 at 495', async () => {
  const { account, phone, tablet } = await createTwoDevices();
  const client = account.createClient(phone.credentials);
  const time = new Date(0).toISOString();
  const note = { body: 'a', figureId: null, createdAt: time, updatedAt: time, baseUpdatedAt: null };
  for (let index = 0; index < 495; index += 1) await client.put(`/notes/${randomUUID()}`, note);
  for (let index = 0; index < 10; index += 1) {
    await phone.saveNote('from the phone');
    await tablet.saveNote('from the tablet');
  }

  await Promise.all([phone.sync(), tablet.sync()]);
  await syncDevices(phone, tablet);

  const refusedNotes = [...phone.notes, ...tablet.notes].filter(
    ({ syncState }) =>
      syncState.status === 'failed' && syncState.errorCode === 'note_limit_reached',
  );
  expect(phone.notes.filter(({ syncState }) => syncState.status === 'synced')).toHaveLength(500);
  expect(refusedNotes).toHaveLength(15);
});
