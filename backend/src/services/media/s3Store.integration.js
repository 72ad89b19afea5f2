import { afterAll, beforeAll } from 'vitest';
import { defineMediaTests } from '../../../../tests/support/defineMediaTests.js';
import { startS3Server } from '../../../../tests/support/startS3Server.js';

let s3Server;
beforeAll(async () => {
  s3Server = await startS3Server();
});
afterAll(() => s3Server?.close());

defineMediaTests({
  getEnvironment: () => s3Server.environment,
  listFiles: () => s3Server.listKeys(),
});
