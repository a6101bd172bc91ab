// Prepares the development database, then runs the API and Expo until either stops.
const { spawn } = require('node:child_process');
const dns = require('node:dns/promises');
const net = require('node:net');
const os = require('node:os');
const path = require('node:path');

const { findPythonOrExit, runPython, SERVER_DIRECTORY } = require('./python');

const API_PORT = process.env.API_PORT ?? '8000';
const APP_PORT = process.env.APP_PORT ?? '8081';

function exitIfPortIsTaken(port, variableName) {
  return new Promise((resolve) => {
    const server = net.createServer();
    server.once('error', () => {
      console.error(
        `Port ${port} is taken. Stop its process, or set ${variableName} to a free port.`,
      );
      process.exit(1);
    });
    server.listen(Number(port), () => server.close(resolve));
  });
}

function findLanAddress() {
  const addresses = Object.values(os.networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

/** Expo fails to start when it cannot reach its own service, unless it is told to stay offline. */
function canResolveExpoService() {
  return dns.lookup('api.expo.dev').then(
    () => true,
    () => false,
  );
}

function printInstructions() {
  console.log(`
  Guidão
  Phone    scan Expo's QR code, or open exp://${findLanAddress() ?? 'localhost'}:${APP_PORT}
  Browser  http://localhost:${APP_PORT}
  API      http://localhost:${API_PORT}
  Logins   dev/README.md
`);
}

function stopTogether(children) {
  const stopAll = () => children.forEach((child) => child.kill('SIGTERM'));
  process.on('SIGINT', stopAll);
  process.on('SIGTERM', stopAll);
  for (const child of children) {
    child.on('exit', (exitCode) => {
      if (exitCode) process.exitCode = exitCode;
      stopAll();
    });
  }
}

async function startDevelopment() {
  const pythonPath = findPythonOrExit();
  await exitIfPortIsTaken(API_PORT, 'API_PORT');
  await exitIfPortIsTaken(APP_PORT, 'APP_PORT');
  if (runPython(['-m', 'dev.prepare']) !== 0) process.exit(1);
  const isOffline = Boolean(process.env.EXPO_OFFLINE) || !(await canResolveExpoService());
  printInstructions();

  const apiArguments = `-m uvicorn --factory dev.main:create_development_app --host 0.0.0.0 --port ${API_PORT} --reload --reload-dir app --reload-dir dev --timeout-graceful-shutdown 2`;
  stopTogether([
    spawn(pythonPath, apiArguments.split(' '), {
      cwd: SERVER_DIRECTORY,
      stdio: ['ignore', 'inherit', 'inherit'],
    }),
    spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', '--port', APP_PORT], {
      cwd: path.join(__dirname, '..'),
      stdio: 'inherit',
      env: { ...process.env, EXPO_PUBLIC_API_PORT: API_PORT, EXPO_OFFLINE: isOffline ? '1' : '0' },
    }),
  ]);
}

startDevelopment();
