import { emailFormSchema, parseCodeInput } from './sign-in-input';

describe('emailFormSchema', () => {
  it.each([
    ' Ruth@Example.test ',
    'ruth@example.test\n',
    '\u202Aruth@example.test\u202C',
    'ruth＠example.test',
  ])('normalizes %j', (email) => {
    expect(emailFormSchema.parse({ email })).toEqual({ email: 'ruth@example.test' });
  });

  it.each(["o'brien+class@mail.example.test", 'josé@exämple.test'])('accepts %j', (email) => {
    expect(emailFormSchema.parse({ email })).toEqual({ email });
  });

  it.each([
    '',
    'ruth',
    'ruth@example',
    'ruth@example..test',
    'ru th@example.test',
    'a@b@example.test',
  ])('rejects %j', (email) => {
    expect(emailFormSchema.safeParse({ email }).success).toBe(false);
  });

  it('rejects an address of more than 254 characters', () => {
    expect(emailFormSchema.safeParse({ email: `${'a'.repeat(242)}@example.test` }).success).toBe(
      false,
    );
  });
});

describe('parseCodeInput', () => {
  it.each([
    '123 456',
    '123-456',
    ' 123456\n',
    '１２３４５６',
    '١٢٣٤٥٦',
    '۱۲۳۴۵۶',
    'Code 123456, valid 10 minutes',
  ])('reads the code in %j', (text) => {
    expect(parseCodeInput(text, '')).toBe('123456');
  });

  it('appends a typed digit', () => {
    expect(parseCodeInput('123', '12')).toBe('123');
  });

  it('removes a deleted digit', () => {
    expect(parseCodeInput('1', '12')).toBe('1');
  });

  it('replaces typed digits with a pasted code', () => {
    expect(parseCodeInput('98123 456', '98')).toBe('123456');
  });

  it('ignores a seventh digit', () => {
    expect(parseCodeInput('1234567', '123456')).toBe('123456');
  });
});
