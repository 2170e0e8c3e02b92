import { createNoteInput, createTestEngine } from '../../../../test/create-test-engine';

it('keeps a draft that breaks the length limit across a restart', async () => {
  const { engine, storage } = createTestEngine();
  const draft = createNoteInput('a'.repeat(10_001));

  await engine.noteDrafts.write('key', draft);

  expect(await createTestEngine(storage).engine.noteDrafts.read('key')).toEqual(draft);
});

it('coalesces simultaneous writes into one write of the latest draft', async () => {
  const { engine, storage } = createTestEngine();
  const setItem = jest.spyOn(storage, 'setItem');

  await Promise.all(
    ['R', 'Ru', 'Ruth'].map((body) => engine.noteDrafts.write('key', createNoteInput(body))),
  );

  expect(setItem).toHaveBeenCalledTimes(1);
  expect(engine.noteDrafts.getSnapshot()).toMatchObject([{ body: 'Ruth' }]);
});

it('leaves nothing stored when a draft is cleared during its write', async () => {
  const { engine, storage } = createTestEngine();
  await engine.noteDrafts.write('key', createNoteInput('first'));
  void engine.noteDrafts.write('key', createNoteInput('second'));

  await engine.noteDrafts.write('key', undefined);

  expect(storage.values.size).toBe(0);
});
