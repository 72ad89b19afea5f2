import { prepareFoodIndex } from '@tsugimeshi/ai';
import dotenv from 'dotenv';
import { createServices } from './services/createServices.js';
import { parseSettings } from './settings.js';
import { startServer } from './startServer.js';

async function runServer() {
  dotenv.config({ quiet: true });
  const settings = parseSettings(process.env);
  prepareFoodIndex();
  const services = await createServices(settings);
  const server = await startServer({ settings, services });

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, async () => {
      services.logger.info({ signal }, 'server stopping');
      await server.close();
      process.exit(0);
    });
  }
  services.logger.info({ host: settings.host, port: server.port }, 'server listening');
}

try {
  await runServer();
} catch (error) {
  console.error(`The server did not start. ${error.message || error.code}`);
  if (error.cause) console.error(error.cause.message);
  process.exit(1);
}
