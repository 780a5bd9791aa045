import { expect, it } from 'vitest';
import { parseEnvironment, serverEnvironmentSchema } from './config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://wakaba:secret@localhost/wakaba',
  SMTP_URL: 'smtps://user:secret@smtp.example.com',
  MAIL_FROM: 'Wakaba <no-reply@example.com>',
  BACKUP_DIRECTORY: '/var/lib/wakaba',
};

function parseVariables(overrides: Record<string, string | undefined>) {
  return parseEnvironment(serverEnvironmentSchema, { ...REQUIRED_VARIABLES, ...overrides });
}

it('listens on loopback and trusts no proxy by default', () => {
  expect(parseVariables({})).toEqual({ ...REQUIRED_VARIABLES, HOST: '127.0.0.1', PORT: 3000 });
});

it('treats an empty variable as unset', () => {
  expect(parseVariables({ PORT: '' }).PORT).toBe(3000);
});

it.each(Object.keys(REQUIRED_VARIABLES))('requires %s', (name) => {
  expect(() => parseVariables({ [name]: undefined })).toThrow(name);
});

it.each([
  ['DATABASE_URL', 'mysql://localhost/wakaba'],
  ['SMTP_URL', 'smtp.example.com'],
  ['BACKUP_DIRECTORY', 'backups'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
])('rejects %s=%s', (name, value) => {
  expect(() => parseVariables({ [name]: value })).toThrow(name);
});

it('splits TRUST_PROXY into addresses and ranges', () => {
  const { TRUST_PROXY } = parseVariables({ TRUST_PROXY: '::1, 10.0.0.0/8' });

  expect(TRUST_PROXY).toEqual(['::1', '10.0.0.0/8']);
});
