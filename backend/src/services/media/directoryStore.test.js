import { defineMediaTests } from '../../../../tests/support/defineMediaTests.js';

defineMediaTests({
  getEnvironment: () => ({}),
  listFiles: async (backend) =>
    (await backend.listMediaPaths()).filter((path) => path.endsWith('.jpg')),
});
