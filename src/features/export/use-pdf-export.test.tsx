import { act, fireEvent, screen } from '@testing-library/react-native';

import { FakeSyncServer } from '../../../test/fake-sync-server';
import { renderApp } from '../../../test/render-app';
import { createSignedInServices } from '../../../test/signed-in-services';

jest.useFakeTimers();

const FAILURE_MESSAGE = 'The PDF could not be exported. Please try again.';

async function openLesson() {
  const services = await createSignedInServices({ hasPremium: true });
  await renderApp({ services, route: { name: 'StudySet', params: { lessonId: 'ruths-family' } } });
  return services.pdfSharer;
}

function getExportButton() {
  return screen.getByRole('button', { name: 'Export PDF' });
}

async function pressExport() {
  await act(async () => fireEvent.press(getExportButton()));
}

it('shares the handout under the title of the set', async () => {
  const pdfSharer = await openLesson();

  await pressExport();

  expect(pdfSharer.sharedDocuments).toEqual([
    { fileName: 'Ruth’s family.pdf', html: expect.stringContaining('Mother-in-law of Ruth') },
  ]);
});

it('opens the Paywall instead of sharing after a refund', async () => {
  const services = await createSignedInServices({ entitlementStatus: 'refunded' });
  const note = new FakeSyncServer(services.network).putNote({ body: 'Kept after the refund' });
  await renderApp({ services, route: { name: 'NoteEditor', params: { noteId: note.id } } });
  const exportButton = await screen.findByRole('button', { name: /^Export PDF/ });

  await act(async () => fireEvent.press(exportButton));

  expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeOnTheScreen();
  expect(services.pdfSharer.sharedDocuments).toEqual([]);
});

it('is busy until the share sheet closes', async () => {
  const pdfSharer = await openLesson();
  let closeShareSheet = () => {};
  pdfSharer.sharePdf.mockReturnValueOnce(new Promise((resolve) => (closeShareSheet = resolve)));

  await pressExport();
  expect(getExportButton()).toBeBusy();

  await act(async () => closeShareSheet());
  expect(getExportButton()).not.toBeBusy();
});

it('shares once for two presses in the same frame', async () => {
  const pdfSharer = await openLesson();

  await act(async () => {
    fireEvent.press(getExportButton());
    fireEvent.press(getExportButton());
  });

  expect(pdfSharer.sharedDocuments).toHaveLength(1);
});

it('reports a failure', async () => {
  const pdfSharer = await openLesson();
  pdfSharer.sharePdf.mockRejectedValueOnce(new Error('PDF not rendered'));

  await pressExport();

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
});

it('exports again after a failure', async () => {
  const pdfSharer = await openLesson();
  pdfSharer.sharePdf.mockRejectedValueOnce(new Error('PDF not rendered'));
  await pressExport();

  await pressExport();

  expect(pdfSharer.sharedDocuments).toHaveLength(1);
});
