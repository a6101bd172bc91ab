// Exports the browser preview and serves it for Playwright: node servePreview.js PORT
const { execFileSync } = require('node:child_process');
const path = require('node:path');

function runExpo(...expoArguments) {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: path.join(__dirname, '..'),
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

runExpo('export', '--platform', 'web', '--no-minify');
runExpo('serve', '--port', process.argv[2]);
