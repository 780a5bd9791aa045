import { describe, expect, it } from 'vitest';
import { emailSchema, signInCodeSchema } from './auth';

describe('emailSchema', () => {
  it('trims and lower-cases an address', () => {
    expect(emailSchema.parse(' Li.Ming@Example.COM ')).toBe('li.ming@example.com');
  });

  it.each(['', 'li', 'li@example', 'a@example.com,b@example.com', 'a@example.com\nBcc: b'])(
    'rejects %j',
    (email) => {
      expect(emailSchema.safeParse(email).success).toBe(false);
    },
  );
});

describe('signInCodeSchema', () => {
  it('keeps leading zeros', () => {
    expect(signInCodeSchema.parse('004217')).toBe('004217');
  });

  it.each(['12345', '1234567', '12345a'])('rejects %s', (code) => {
    expect(signInCodeSchema.safeParse(code).success).toBe(false);
  });
});
