import type { Device } from './support/device';
import { runScenario } from './support/scenario';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 10);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

function getVisibleData({ engine }: Device) {
  const { notes, recoveredEdits } = engine.notes.getSnapshot();
  const { studySets } = engine.studySets.getSnapshot();
  const sortedEdits = [...recoveredEdits].sort((a, b) => a.noteId.localeCompare(b.noteId));
  return { notes, studySets, recoveredEdits: sortedEdits, unsentCount: engine.countUnsent() };
}

it.each(SEEDS)('seed %d: three devices converge on the reference model', async (seed) => {
  const { devices, model } = await runScenario(seed);

  const device = devices[0]!;
  const data = getVisibleData(device);
  expect(devices.map(getVisibleData)).toEqual(devices.map(() => ({ ...data, unsentCount: 0 })));

  for (const id of model.recordIds) {
    const content = device.findBody(id) ?? data.studySets.find((set) => set.id === id)?.title;
    expect(model.getAllowedContents(id)).toContain(content ?? null);
  }

  const remainingTexts = [...device.noteBodies, ...device.conflictBodies];
  expect([...model.requiredTexts].filter((text) => !remainingTexts.includes(text))).toEqual([]);
});
