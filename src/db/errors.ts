import { SCHEMA_VERSION } from '@/logic/settings';

export class DatabaseReadError extends Error {
  override name = 'DatabaseReadError';
}

export class NewerSchemaError extends Error {
  override name = 'NewerSchemaError';

  constructor(schemaVersion: number) {
    super(`schemaVersion must be at most ${SCHEMA_VERSION}, received ${schemaVersion}`);
  }
}
