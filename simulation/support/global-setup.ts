import { startTestServer, type TestServer } from './test-server';

declare global {
  var testServer: TestServer;
}

export default async function startServer(): Promise<void> {
  globalThis.testServer = await startTestServer();
  process.env.SYNC_TEST_SERVER_URL = globalThis.testServer.url;
}
