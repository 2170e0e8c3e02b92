import { createCopyTitle } from './create-copy-title';

describe('createCopyTitle', () => {
  it('appends the suffix', () => {
    expect(createCopyTitle('Harvest', ' (copy)')).toBe('Harvest (copy)');
  });

  it('shortens the title to keep the result within 80 code points', () => {
    expect(createCopyTitle('🌾'.repeat(80), ' (copy)')).toBe(`${'🌾'.repeat(73)} (copy)`);
  });
});
