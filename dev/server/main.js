import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import dotenv from 'dotenv';
import { getDatabaseUrl } from './postgres.js';
import { seedTestLogins, TEST_LOGINS } from './seed/seedTestLogins.js';
import { startDevBackend } from './startDevBackend.js';
import { extractSignInCode } from './startInbox.js';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

function getLanAddress() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanInterface) throw new Error('--lan: this computer has no external IPv4 address');
  return lanInterface.address;
}

function printSummary({ webUrl, apiUrl }) {
  const emailWidth = Math.max(...TEST_LOGINS.map(({ email }) => email.length));
  const loginLines = TEST_LOGINS.map(
    ({ email, description }) => `  ${email.padEnd(emailWidth)}  ${description}`,
  );
  console.log(`
Tsugimeshi
  App    ${webUrl}
  API    ${apiUrl}
  Inbox  ${apiUrl}/dev/mail

Open the app in a browser. Its first load builds the bundle, which can take a minute.
Sign in with any email address, or with a test login. The code appears here.
${loginLines.join('\n')}

Ctrl-C stops everything.
`);
}

/** Runs Expo until it exits or this process gets a termination signal. Returns the exit code. */
async function runExpo({ webPort, apiUrl }) {
  const expo = spawn(process.execPath, [EXPO_CLI_PATH, 'start', 'dev', '--port', webPort], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl },
    stdio: 'inherit',
  });
  for (const event of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit']) process.on(event, () => expo.kill());
  const [exitCode] = await once(expo, 'exit');
  return exitCode ?? 0;
}

async function runDevEnvironment() {
  dotenv.config({ quiet: true });
  const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const hostname = isLan ? getLanAddress() : 'localhost';
  const webPort = process.env.WEB_PORT || '8081';
  const backend = await startDevBackend({
    databaseUrl: getDatabaseUrl(),
    port: process.env.PORT || 3000,
    environment: process.env,
    settings: {
      host: isLan ? '0.0.0.0' : '127.0.0.1',
      corsOrigins: [hostname, 'localhost', '127.0.0.1'].map((host) => `http://${host}:${webPort}`),
    },
  });
  try {
    await seedTestLogins(backend);
    // The codes that seeding used are spent.
    backend.inbox.clearMessages();
    backend.inbox.addMessageListener((message) =>
      console.log(`Sign-in code for ${message.to}: ${extractSignInCode(message)}`),
    );
    const apiUrl = isLan ? `http://${hostname}:${backend.port}` : backend.url;
    printSummary({ webUrl: `http://${hostname}:${webPort}`, apiUrl });
    return await runExpo({ webPort, apiUrl });
  } finally {
    await backend.close();
  }
}

try {
  process.exit(await runDevEnvironment());
} catch (error) {
  console.error(error.message);
  if (error.code === 'EADDRINUSE') console.error('Set PORT to a free port.');
  process.exit(1);
}
