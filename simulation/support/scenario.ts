import * as fc from 'fast-check';

import { Device, syncDevices } from './device';
import { ReferenceModel } from './reference-model';
import { waitForIdle } from './simulated-network';
import { SimulatedUser } from './simulated-user';
import { TestAccount } from './test-account';

const STEP_COUNT = 400;
const DAY_MS = 24 * 60 * 60 * 1000;

interface StepContext {
  device: Device;
  user: SimulatedUser;
  /** A random number that selects the record. */
  choice: number;
  /** A text that no other step uses. */
  text: string;
}

interface Action {
  weight: number;
  run(context: StepContext): unknown;
}

const ACTIONS: Record<string, Action> = {
  editNote: { weight: 20, run: ({ user, choice, text }) => user.editNote(choice, text) },
  deleteNote: { weight: 6, run: ({ user }) => user.deleteOpenNote() },
  dismissVersion: { weight: 2, run: ({ user, choice }) => user.dismissConflictVersion(choice) },
  restoreEdit: { weight: 3, run: ({ user, choice }) => user.restoreRecoveredEdit(choice) },
  saveSet: { weight: 3, run: ({ user, choice, text }) => user.saveStudySet(choice, text) },
  deleteSet: { weight: 1, run: ({ user, choice }) => user.deleteStudySet(choice) },
  deliverNext: { weight: 40, run: ({ device }) => device.network.deliverNext() },
  dropAll: { weight: 6, run: ({ device }) => device.network.dropAll() },
  deliverDelayed: { weight: 3, run: ({ device }) => device.network.deliverDelayed() },
  sync: { weight: 6, run: ({ device }) => device.sync() },
  restart: { weight: 3, run: ({ device }) => device.restart() },
  advanceClock: { weight: 8, run: ({ device, choice }) => device.clock.advance(choice * 1000) },
  setStorageFull: { weight: 4, run: ({ device, choice }) => (device.storage.isFull = choice < 2) },
};

const scenarioArbitrary = fc.record({
  clockOffsetsMs: fc.array(fc.constantFrom(0, 0, 0, DAY_MS, -DAY_MS), {
    minLength: 3,
    maxLength: 3,
  }),
  steps: fc.array(
    fc.record({
      deviceIndex: fc.nat(2),
      action: fc.oneof(
        ...Object.values(ACTIONS).map((action) => ({
          weight: action.weight,
          arbitrary: fc.constant(action),
        })),
      ),
      choice: fc.nat(11),
    }),
    { minLength: STEP_COUNT, maxLength: STEP_COUNT },
  ),
});

/** Runs the random steps of `seed` on three devices, then lets them sync without faults. */
export async function runScenario(
  seed: number,
): Promise<{ devices: Device[]; model: ReferenceModel }> {
  const { clockOffsetsMs, steps } = fc.sample(scenarioArbitrary, {
    seed,
    numRuns: 1,
    unbiased: true,
  })[0]!;
  const account = await TestAccount.create();
  const model = new ReferenceModel();
  const actors: Pick<StepContext, 'device' | 'user'>[] = [];
  for (const offsetMs of clockOffsetsMs) {
    const device = await Device.create(account);
    device.clock.advance(offsetMs);
    actors.push({ device, user: new SimulatedUser(device, model) });
  }

  for (const [stepIndex, { deviceIndex, action, choice }] of steps.entries()) {
    const text = `step ${stepIndex} on device ${deviceIndex}`;
    await runStep(action, { ...actors[deviceIndex]!, choice, text });
  }

  const devices = actors.map(({ device }) => device);
  for (const device of devices) device.storage.isFull = false;
  await syncDevices(...devices);
  return { devices, model };
}

async function runStep(action: Action, context: StepContext): Promise<void> {
  try {
    await action.run(context);
  } catch (error) {
    // The user sees that the save failed, so the model does not record it.
    if (!String(error).includes('storage is full')) throw error;
  }
  await waitForIdle();
}
