import { Device, syncDevices } from './device';
import { TestAccount } from './test-account';

interface TwoDevices {
  account: TestAccount;
  phone: Device;
  tablet: Device;
}

export async function createTwoDevices(): Promise<TwoDevices> {
  const account = await TestAccount.create();
  return { account, phone: await Device.create(account), tablet: await Device.create(account) };
}

/** Both devices hold a note with the body "original", and their clocks are past its `updatedAt`. */
export async function createTwoDevicesWithNote(): Promise<TwoDevices & { id: string }> {
  const { account, phone, tablet } = await createTwoDevices();
  const id = await phone.saveNote('original');
  await syncDevices(phone, tablet);
  phone.clock.advance(1000);
  tablet.clock.advance(1000);
  return { account, phone, tablet, id };
}
