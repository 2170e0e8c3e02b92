import { setImmediate as waitForIdle } from 'node:timers/promises';

import {
  createNoteInput,
  startTestEngine,
  type TestEngine,
} from '../../../../test/create-test-engine';

function getSyncStates({ engine }: TestEngine) {
  const { notes } = engine.notes.getSnapshot();
  return Object.fromEntries(notes.map((note) => [note.body, note.syncState]));
}

async function saveNote({ engine }: TestEngine, body: string, id?: string) {
  await engine.notes.save(createNoteInput(body, id));
  await waitForIdle();
}

async function advanceClock({ clock }: TestEngine, durationMs: number) {
  clock.advance(durationMs);
  await waitForIdle();
}

describe('a transient failure', () => {
  it('is retried after 2 s, doubling up to 5 min', async () => {
    const app = await startTestEngine();
    app.network.setOnline(false);
    await saveNote(app, 'text');

    const delaysInSeconds = [];
    for (let attempt = 0; attempt < 10; attempt += 1) {
      const delayMs = app.clock.getNextDelayMs()!;
      delaysInSeconds.push(delayMs / 1000);
      await advanceClock(app, delayMs);
    }

    expect(delaysInSeconds).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
  });

  it('starts again from 2 s after a success', async () => {
    const app = await startTestEngine();
    app.network.setOnline(false);
    await saveNote(app, 'first');
    app.network.setOnline(true);
    await advanceClock(app, 2000);
    expect(app.clock.getNextDelayMs()).toBeNull();

    app.network.setOnline(false);
    await saveNote(app, 'second');

    expect(app.clock.getNextDelayMs()).toBe(2000);
  });

  it.each([
    ['a 503', { status: 503, body: { code: 'service_unavailable' } }],
    ["a captive portal's page", { status: 200, body: '<html>' }],
  ])('keeps the note queued after %s', async (_, response) => {
    const app = await startTestEngine();
    app.server.writeError = response;

    await saveNote(app, 'text');

    expect(getSyncStates(app)).toEqual({ text: { status: 'pending' } });
    expect(app.clock.getNextDelayMs()).toBe(2000);
  });

  it('of one note blocks neither other uploads nor the pull', async () => {
    const app = await startTestEngine();
    app.network.addRoute('PUT', '/notes/broken', () => ({ status: 500, body: {} }));
    await saveNote(app, 'broken', 'broken');
    app.server.putNote({ body: 'pulled' });

    await saveNote(app, 'other');

    expect(getSyncStates(app)).toEqual({
      broken: { status: 'pending' },
      other: { status: 'synced' },
      pulled: { status: 'synced' },
    });
  });
});

describe('a refused note', () => {
  async function startWithRefusedNote(status: number, code: string, headers = {}) {
    const app = await startTestEngine();
    app.server.writeError = { status, body: { code }, headers };
    await saveNote(app, 'text', 'refused');
    app.server.writeError = null;
    return app;
  }

  it('keeps its text and reason while other notes sync', async () => {
    const app = await startWithRefusedNote(400, 'invalid_request');
    app.server.putNote({ id: 'refused', body: 'from another device' });

    await saveNote(app, 'other');

    expect(getSyncStates(app)).toEqual({
      text: { status: 'failed', errorCode: 'invalid_request' },
      other: { status: 'synced' },
    });
  });

  it('is sent again on retry', async () => {
    const app = await startWithRefusedNote(400, 'invalid_request');

    app.engine.notes.retry('refused');
    await waitForIdle();

    expect(getSyncStates(app)).toEqual({ text: { status: 'synced' } });
  });

  it('is sent again after an edit', async () => {
    const app = await startWithRefusedNote(400, 'invalid_request');

    await saveNote(app, 'edited', 'refused');

    expect(getSyncStates(app)).toEqual({ edited: { status: 'synced' } });
  });

  it('is sent again when Retry-After has passed', async () => {
    const app = await startWithRefusedNote(429, 'rate_limited', { 'retry-after': '30' });

    await advanceClock(app, 29_999);
    expect(getSyncStates(app).text?.status).toBe('failed');
    await advanceClock(app, 1);

    expect(getSyncStates(app)).toEqual({ text: { status: 'synced' } });
  });

  it('is sent again when a deletion frees capacity', async () => {
    const app = await startWithRefusedNote(409, 'note_limit_reached');

    app.server.putNote({ deleted: true });
    await app.engine.syncNow();
    await waitForIdle();

    expect(getSyncStates(app)).toEqual({ text: { status: 'synced' } });
  });
});

it('uploads only the last of several viewports, 30 s after the first', async () => {
  const app = await startTestEngine();
  await app.engine.viewport.save({ x: 0, y: 0, zoom: 1 });
  await advanceClock(app, 20_000);
  await app.engine.viewport.save({ x: 5, y: 5, zoom: 2 });

  await advanceClock(app, 10_000);

  expect(app.network.requests.filter(({ method }) => method === 'PUT')).toMatchObject([
    { body: { lastViewport: { x: 5, y: 5, zoom: 2 } } },
  ]);
});

it('leaves no timer running after stop', async () => {
  const app = await startTestEngine();
  app.network.setOnline(false);
  await saveNote(app, 'text');

  app.engine.stop();

  expect(app.clock.getNextDelayMs()).toBeNull();
});
