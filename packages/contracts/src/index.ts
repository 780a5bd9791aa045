export * from './auth';
export * from './backup-document';
export * from './backups';
export * from './common';
export * from './dictionary';
export * from './entry-key';
export * from './errors';
export * from './limits';
