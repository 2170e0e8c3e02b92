import { createTwoDevices, createTwoDevicesWithNote } from './support/create-devices';
import { Device, syncDevices } from './support/device';
import { TestAccount } from './support/test-account';

async function switchAccount(device: Device, account: TestAccount) {
  await device.sessions.signOut(device.sessions.state.getState().session!);
  await device.signIn(account);
}

it('sends an edit from an expired session after the same user signs in again', async () => {
  const { account, phone, tablet } = await createTwoDevices();
  await account.createClient(phone.credentials).post('/auth/sign-out');
  await phone.saveNote('text');
  await phone.sync();
  expect(phone.sessions.state.getState().revocation?.code).toBe('session_expired');

  await phone.signIn(account);
  await syncDevices(phone, tablet);

  expect(tablet.noteBodies).toEqual(['text']);
});

describe('switching accounts', () => {
  it('neither shows nor sends the unsent edits of the previous account', async () => {
    const { phone } = await createTwoDevices();
    const otherAccount = await TestAccount.create();
    await phone.saveNote('private');
    await phone.network.dropAll();

    await switchAccount(phone, otherAccount);
    await phone.sync();

    expect(phone.notes).toEqual([]);
    expect((await Device.create(otherAccount)).notes).toEqual([]);
  });

  it('sends the unsent edits when their account returns', async () => {
    const { account, phone, tablet } = await createTwoDevices();
    await phone.saveNote('text');
    await phone.network.dropAll();
    await switchAccount(phone, await TestAccount.create());
    await phone.sync();

    await switchAccount(phone, account);
    await syncDevices(phone, tablet);

    expect(tablet.noteBodies).toEqual(['text']);
  });

  it('discards a response that is in flight', async () => {
    const { phone, tablet } = await createTwoDevices();
    await tablet.saveNote('private');
    await tablet.sync();
    await phone.restart();
    await phone.network.deliverNext();

    await switchAccount(phone, await TestAccount.create());
    await phone.sync();

    expect(phone.notes).toEqual([]);
    expect([...phone.storage.values.values()].join()).not.toContain('private');
  });
});

describe('account deletion', () => {
  it('erases a device that was offline with unsent edits, drafts and preferences', async () => {
    const { account, phone, tablet, id } = await createTwoDevicesWithNote();
    await tablet.saveNote('unsent', id);
    await tablet.engine.translation.save('kjv');
    await tablet.engine.noteDrafts.write(id, { id, body: 'draft', figureId: null, baseBody: null });
    await tablet.network.dropAll();

    await account.createClient(phone.credentials).post('/account/deletion');
    await tablet.sync();

    expect([...tablet.storage.values.keys()]).toEqual([]);
    expect(tablet.notes).toEqual([]);
  });

  it('leaves nothing of a write whose response is in flight', async () => {
    const { account, phone, tablet } = await createTwoDevices();
    await tablet.saveNote('text');
    await tablet.network.deliverNext();

    await account.createClient(phone.credentials).post('/account/deletion');
    await tablet.sync();

    expect([...tablet.storage.values.keys()]).toEqual([]);
    expect((await Device.create(account)).notes).toEqual([]);
  });
});

it('keeps an edit that a refund refused, and sends it after a new purchase', async () => {
  const { account, phone, tablet } = await createTwoDevices();
  await account.createClient(phone.credentials).post('/dev/refund');
  await phone.saveNote('text');
  await phone.sync();
  expect(phone.notes[0]?.syncState).toEqual({
    status: 'failed',
    errorCode: 'entitlement_required',
  });

  await account.purchase(phone.credentials);
  phone.engine.retryRefused('entitlement_required');
  await syncDevices(phone, tablet);

  expect(tablet.noteBodies).toEqual(['text']);
});
