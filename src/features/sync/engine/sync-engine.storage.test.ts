import { setImmediate as waitForIdle } from 'node:timers/promises';

import { FakeStorage } from '../../../../dev/fake-storage';
import {
  createNoteInput,
  createTestEngine,
  startTestEngine,
} from '../../../../test/create-test-engine';
import { MAX_NOTE_COUNT, MAX_SET_COUNT } from '../study-data-rules';

const KEY_PREFIX = 'user/user-1/sync/';

function createStorage(entries: Record<string, string>) {
  const storage = new FakeStorage();
  for (const [key, text] of Object.entries(entries)) storage.values.set(KEY_PREFIX + key, text);
  return storage;
}

// Devices hold these texts, so every later release must read them. Never edit them.
it('reads the records of schema version 1', async () => {
  const times = '"createdAt":"2027-01-01T00:00:00.000Z","updatedAt":"2027-01-02T00:00:00.000Z"';
  const { engine, network } = createTestEngine(
    createStorage({
      'notes/n': `{"schemaVersion":1,"record":{"version":{"id":"n",${times},"deleted":false,"body":"text","figureId":"ruth","conflictVersions":[{"id":"v","body":"other","figureId":null,"updatedAt":"2027-01-01T00:00:00.000Z"}]},"isDirty":true,"edit":{"editId":"e","baseUpdatedAt":null},"dismissedVersionIds":[]}}`,
      'sets/s': `{"schemaVersion":1,"record":{"version":{"id":"s",${times},"deleted":false,"title":"Ruth","theme":"","figureIds":["ruth"]},"isDirty":false}}`,
      'translation/current': `{"schemaVersion":1,"record":{"version":{"id":"current","value":"kjv","updatedAt":"2027-01-01T00:00:00.000Z"},"isDirty":false}}`,
      'viewport/current': `{"schemaVersion":1,"record":{"version":{"id":"current","value":{"x":1,"y":2,"zoom":3},"updatedAt":"2027-01-01T00:00:00.000Z"},"isDirty":false}}`,
      'cursor/current': '{"schemaVersion":1,"record":"2027-01-01T00:00:00.000001Z"}',
      'note-drafts/n':
        '{"schemaVersion":1,"record":{"id":"n","body":"draft","figureId":null,"baseBody":"text"}}',
      'set-drafts/s':
        '{"schemaVersion":1,"record":{"id":"s","title":"draft","theme":"","figureIds":[]}}',
    }),
  );
  network.setOnline(false);

  await engine.start();

  expect(engine.notes.getSnapshot().notes).toMatchObject([
    { body: 'text', conflictVersions: [{ body: 'other' }], syncState: { status: 'pending' } },
  ]);
  expect(engine.studySets.getSnapshot().studySets).toMatchObject([{ title: 'Ruth' }]);
  expect(engine.translation.getSnapshot()).toBe('kjv');
  expect(engine.viewport.getSnapshot()).toEqual({ x: 1, y: 2, zoom: 3 });
  expect(engine.status.getState().hasPulled).toBe(true);
  expect(await engine.noteDrafts.read('n')).toMatchObject({ body: 'draft' });
  expect(await engine.studySetDrafts.read('s')).toMatchObject({ title: 'draft' });
});

describe('a full store', () => {
  it('rejects the save and keeps the previous text', async () => {
    const { engine, storage } = await startTestEngine();
    await engine.notes.save(createNoteInput('first', 'id'));
    storage.isFull = true;

    await expect(engine.notes.save(createNoteInput('second', 'id'))).rejects.toThrow('full');

    expect(engine.notes.getSnapshot().notes).toMatchObject([{ body: 'first' }]);
  });

  it('accepts the save once space is free', async () => {
    const { engine, storage } = await startTestEngine();
    storage.isFull = true;
    await expect(engine.notes.save(createNoteInput('text', 'id'))).rejects.toThrow('full');
    storage.isFull = false;

    await engine.notes.save(createNoteInput('text', 'id'));

    expect(engine.notes.getSnapshot().notes).toMatchObject([{ body: 'text' }]);
  });
});

it('reports a failed load and recovers on the next attempt', async () => {
  const { engine, storage, clock } = createTestEngine();
  const getAllKeys = jest.spyOn(storage, 'getAllKeys').mockRejectedValue(new Error('I/O error'));
  await engine.start();
  expect(engine.notes.getSnapshot().loadState).toBe('failed');

  getAllKeys.mockRestore();
  clock.advance(2000);
  await waitForIdle();

  expect(engine.notes.getSnapshot().loadState).toBe('loaded');
});

describe.each([
  ['truncated JSON', '{"schemaVersion":1,"rec'],
  ['an unknown schema version', '{"schemaVersion":2,"record":{}}'],
  ['an invalid shape', '{"schemaVersion":1,"record":{"version":{"body":5}}}'],
])('a record with %s', (_, text) => {
  it('is reported and kept', async () => {
    const { engine, storage } = await startTestEngine(createStorage({ 'notes/id': text }));

    expect(engine.notes.getSnapshot()).toMatchObject({ loadState: 'loaded', unreadableCount: 1 });
    expect(storage.values.get(`${KEY_PREFIX}notes/id`)).toBe(text);
  });

  it("is backed up and replaced by the server's copy", async () => {
    const cursor = '{"schemaVersion":1,"record":"2027-01-01T00:00:00Z"}';
    const { engine, storage, server, network } = createTestEngine(
      createStorage({ 'notes/id': text, 'cursor/current': cursor }),
    );
    server.putNote({ id: 'id', body: 'text' });

    await engine.start();

    expect(network.requests[0]?.query.since).toBeUndefined();
    expect(engine.notes.getSnapshot()).toMatchObject({
      notes: [{ body: 'text' }],
      unreadableCount: 1,
    });
    expect([...storage.values.values()]).toContain(text);
  });
});

it('loads the viewport while the notes are still being read', async () => {
  const first = await startTestEngine();
  await first.engine.notes.save(createNoteInput('text'));
  await first.engine.viewport.save({ x: 1, y: 2, zoom: 3 });
  const { engine, storage } = createTestEngine(first.storage);
  const { multiGet } = storage;
  storage.multiGet = (keys) =>
    keys[0]?.includes('/notes/') ? new Promise(() => {}) : multiGet(keys);

  void engine.start();
  await waitForIdle();

  expect(engine.viewport.getSnapshot()).toEqual({ x: 1, y: 2, zoom: 3 });
  expect(engine.notes.getSnapshot().loadState).toBe('loading');
});

it('writes only the key of the saved note', async () => {
  const { engine, storage, network } = await startTestEngine();
  network.setOnline(false);
  await engine.notes.save(createNoteInput('other'));
  const setItem = jest.spyOn(storage, 'setItem');

  await engine.notes.save(createNoteInput('text', 'id'));

  expect(setItem.mock.calls.map(([key]) => key)).toEqual([`${KEY_PREFIX}notes/id`]);
});

it('rejects writes after stop', async () => {
  const { engine } = await startTestEngine();

  engine.stop();

  await expect(engine.notes.save(createNoteInput('text'))).rejects.toThrow('session has ended');
});

describe('at the limit', () => {
  it('rejects a new note and accepts an edit', async () => {
    const { engine, server } = createTestEngine();
    for (let index = 0; index < MAX_NOTE_COUNT; index += 1) server.putNote({ id: `id-${index}` });
    await engine.start();

    await expect(engine.notes.save(createNoteInput('new'))).rejects.toMatchObject({
      code: 'note_limit_reached',
    });
    await expect(engine.notes.save(createNoteInput('edited', 'id-0'))).resolves.toBeUndefined();
  });

  it('accepts a new set only after a deletion', async () => {
    const { engine, server } = createTestEngine();
    for (let index = 0; index < MAX_SET_COUNT; index += 1)
      server.putStudySet({ id: `id-${index}` });
    await engine.start();
    const input = { id: 'new', title: 'Ruth', theme: '', figureIds: ['ruth'] };

    await expect(engine.studySets.save(input)).rejects.toMatchObject({ code: 'set_limit_reached' });
    await engine.studySets.delete('id-0');

    await expect(engine.studySets.save(input)).resolves.toBeUndefined();
  });
});

it('orders notes by instant, whatever the format of the server times', async () => {
  const { engine, server } = createTestEngine();
  server.putNote({ body: 'older', updatedAt: '2027-01-01T00:00:00Z' });
  server.putNote({ body: 'newer', updatedAt: '2027-01-01T00:00:00.1Z' });

  await engine.start();

  expect(engine.notes.getSnapshot().notes).toMatchObject([{ body: 'newer' }, { body: 'older' }]);
});
