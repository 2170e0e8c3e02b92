import type * as Sentry from '@sentry/react-native';
import { NativeModules } from 'react-native';

import type * as CrashReporterModule from './crash-reporter';

const DSN = 'https://key@sentry.invalid/1';
const NOTE_TEXT = 'a private thought about Ruth';

/** The SDK's transport on a phone: it hands each envelope to this module. */
const nativeSdk = {
  initNativeSdk: jest.fn(async (_options: object) => true),
  captureEnvelope: jest.fn(async (_base64: string) => true),
  fetchNativeRelease: async () => ({ id: 'app.biblefamilytree', version: '1.0.0', build: '1' }),
  fetchNativeSdkInfo: async () => null,
  fetchNativePackageName: () => 'app.biblefamilytree',
  fetchModules: async () => null,
  fetchNativeDeviceContexts: async () => ({
    contexts: { device: { model: 'Pixel 9', name: 'Naomi’s phone' } },
    user: { id: 'installation-id' },
    breadcrumbs: [{ message: NOTE_TEXT }],
  }),
  disableNativeFramesTracking: jest.fn(),
  addBreadcrumb: jest.fn(),
  setExtra: jest.fn(),
  setTag: jest.fn(),
  setContext: jest.fn(),
};
NativeModules.RNSentry = nativeSdk;

// As in a release build. In development, the SDK asks Metro to symbolicate each event.
Object.assign(globalThis, { __DEV__: false });

// On import, the SDK looks up its native module and starts an interval that would outlive the tests.
jest.useFakeTimers();
const { flush } = jest.requireActual<typeof Sentry>('@sentry/react-native');
const { startCrashReporter } = jest.requireActual<typeof CrashReporterModule>('./crash-reporter');
jest.useRealTimers();

beforeEach(() => jest.clearAllMocks());

async function readSentEnvelopes() {
  await flush();
  return nativeSdk.captureEnvelope.mock.calls.map(([base64]) =>
    Buffer.from(base64, 'base64').toString(),
  );
}

it('neither starts the SDK nor sends anything without a DSN', async () => {
  startCrashReporter(undefined).reportError(new Error('failed'));

  expect(await readSentEnvelopes()).toEqual([]);
  expect(nativeSdk.initNativeSdk).not.toHaveBeenCalled();
});

it('sends nothing until an error occurs', async () => {
  startCrashReporter(DSN);

  expect(await readSentEnvelopes()).toEqual([]);
});

it('turns off breadcrumbs, sessions and screenshots in the native SDK', () => {
  startCrashReporter(DSN);

  expect(nativeSdk.initNativeSdk).toHaveBeenCalledWith(
    expect.objectContaining({
      maxBreadcrumbs: 0,
      sendDefaultPii: false,
      attachScreenshot: false,
      attachViewHierarchy: false,
      enableAutoSessionTracking: false,
      enableCaptureFailedRequests: false,
    }),
  );
});

it('sends the type and the stack trace of an error', async () => {
  startCrashReporter(DSN).reportError(new TypeError('failed'));

  const [envelope = ''] = await readSentEnvelopes();
  const [, , event = ''] = envelope.split('\n');

  expect(JSON.parse(event).exception.values).toMatchObject([
    { type: 'TypeError', stacktrace: { frames: expect.arrayContaining([expect.anything()]) } },
  ]);
});

it.each([
  ['a message', new SyntaxError(`Unexpected token in "${NOTE_TEXT}"`)],
  ['a message line that resembles a stack frame', new Error(`failed\nat ${NOTE_TEXT} (Ruth 1:16)`)],
  [
    'such a line of a long message',
    new Error(`${'a line\n'.repeat(1400)}at ${NOTE_TEXT} (Ruth 1:16)`),
  ],
  ['such a line without a position', new Error(`failed\nat ${NOTE_TEXT}`)],
  ['a cause', new Error('failed', { cause: new Error(NOTE_TEXT) })],
  ['a request body', Object.assign(new Error('failed'), { config: { data: NOTE_TEXT } })],
  ['a thrown object', { body: NOTE_TEXT }],
  ['a thrown string', NOTE_TEXT],
])('sends no user data for an error with note text in %s', async (_, error) => {
  startCrashReporter(DSN).reportError(error);

  const envelopes = await readSentEnvelopes();

  expect(envelopes).toHaveLength(1);
  expect(envelopes[0]).not.toMatch(/private thought|Naomi|installation-id|"breadcrumbs":\[\{/);
});
