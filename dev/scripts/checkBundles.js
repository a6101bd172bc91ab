// Exports the production bundles and fails if one holds development or test code.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const MOBILE_DIRECTORY = path.join(__dirname, '..', '..', 'mobile');
const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE = /(^|\/)(dev|test|__tests__|e2e)\//;

function exportBundles() {
  const exportArguments = ['export', '--source-maps', ...PLATFORMS.flatMap((name) => ['-p', name])];
  // The Hermes compiler has no build for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64')
    exportArguments.push('--no-bytecode');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...exportArguments], {
    cwd: MOBILE_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: 'https://api.example.com' },
  });
}

function checkBundle(platform) {
  const directory = path.join(MOBILE_DIRECTORY, 'dist', '_expo', 'static', 'js', platform);
  const mapPath = path.join(
    directory,
    fs.readdirSync(directory).find((name) => name.endsWith('.map')),
  );
  const { sources } = JSON.parse(fs.readFileSync(mapPath, 'utf8'));
  const ownSources = sources.filter((source) => !source.includes('node_modules/'));
  const forbiddenSources = ownSources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (!ownSources.some((source) => source.endsWith('src/App.js'))) {
    throw new Error(`The ${platform} source map does not list src/App.js.`);
  }
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle holds ${forbiddenSources.join(', ')}.`);
  }
  const megabytes = fs.statSync(mapPath.replace(/\.map$/, '')).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(1)} MB, ${ownSources.length} production modules`);
}

exportBundles();
PLATFORMS.forEach(checkBundle);
