import { networkInterfaces } from 'node:os';
import path from 'node:path';

import concurrently from 'concurrently';
import { renderUnicodeCompact } from 'uqr';

import { EXPO_ENVIRONMENT, ROOT_DIRECTORY, runCommand, SERVER_DIRECTORY } from './commands';
import { findFreePort, waitUntilServing } from './ports';
import {
  DATABASE_URL,
  getUvicornArguments,
  loadSampleData,
  prepareDatabase,
  writeSampleForecast,
} from './server';
import { startSmtpSink } from './smtpSink';

const SAMPLE_FORECAST_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/forecast');

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lanAddress?.address ?? 'localhost';
}

/** Returns the line that gives the test logins. */
async function prepareData(): Promise<string> {
  console.log('Preparing the database…');
  await prepareDatabase({ DATABASE_URL });
  const [loginsLine] = await Promise.all([
    loadSampleData({ DATABASE_URL }),
    writeSampleForecast(SAMPLE_FORECAST_DIRECTORY),
    runCommand(['npm', 'run', 'build:map-page']),
  ]);
  return loginsLine;
}

async function main(): Promise<void> {
  const loginsLine = await prepareData();
  const lanAddress = getLanAddress();
  const apiPort = await findFreePort(Number(process.env.API_PORT ?? 8000));
  const phonePort = await findFreePort(8081);
  const previewPort = await findFreePort(8082);
  const previewUrl = `http://localhost:${previewPort}`;
  const phoneUrl = `exp://${lanAddress}:${phonePort}`;
  const smtpSink = await startSmtpSink((recipient, code) =>
    console.log(`[mail] The code for ${recipient} is ${code}`),
  );

  const { result } = concurrently(
    [
      {
        name: 'server',
        cwd: SERVER_DIRECTORY,
        command: [
          '.venv/bin/uvicorn',
          ...getUvicornArguments(apiPort),
          '--host 0.0.0.0 --reload --reload-dir roadstead',
        ].join(' '),
        env: {
          DATABASE_URL,
          FORECAST_DIRECTORY: process.env.FORECAST_DIRECTORY || SAMPLE_FORECAST_DIRECTORY,
          CORS_ORIGINS: `${previewUrl},http://127.0.0.1:${previewPort}`,
          CONTACT_EMAIL: 'contact@example.com',
          ...smtpSink.environment,
        },
      },
      {
        name: 'phone',
        command: `expo start --port ${phonePort}`,
        env: { ...EXPO_ENVIRONMENT, API_PORT: apiPort, REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress },
      },
      {
        name: 'preview',
        command: `expo start dev --web --port ${previewPort}`,
        env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_PORT: apiPort },
      },
    ],
    { cwd: ROOT_DIRECTORY, killOthersOn: ['success', 'failure'] },
  );
  result.then(
    () => process.exit(0),
    () => process.exit(1),
  );

  const readyUrls = [
    `http://127.0.0.1:${apiPort}/health`,
    `http://127.0.0.1:${phonePort}/status`,
    `${previewUrl}/status`,
  ];
  await Promise.all(readyUrls.map(waitUntilServing));
  console.log(`\n${renderUnicodeCompact(phoneUrl)}\n`);
  console.log(`Phone:       scan the code with Expo Go, or open ${phoneUrl}`);
  console.log(`Preview:     ${previewUrl}`);
  console.log(`API:         http://localhost:${apiPort}/openapi.json`);
  console.log(`${loginsLine}\nMailed codes are printed here. Ctrl-C stops everything.\n`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
