// Runs the server's Python in server/: node dev/scripts/python.js ARGUMENTS
const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const SERVER_DIRECTORY = path.join(__dirname, '..', '..', 'server');
const PYTHON_IN_ENVIRONMENT = process.platform === 'win32' ? 'Scripts/python.exe' : 'bin/python';
const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt';

function findPythonOrExit() {
  const pythonPath = path.join(SERVER_DIRECTORY, '.venv', PYTHON_IN_ENVIRONMENT);
  if (!fs.existsSync(pythonPath)) {
    console.error(`The virtual environment server/.venv is missing. Run: ${INSTALL_COMMAND}`);
    process.exit(1);
  }
  return pythonPath;
}

/** Returns the exit code. */
function runPython(args) {
  const options = { cwd: SERVER_DIRECTORY, stdio: 'inherit' };
  return spawnSync(findPythonOrExit(), args, options).status ?? 1;
}

if (require.main === module) process.exit(runPython(process.argv.slice(2)));

module.exports = { findPythonOrExit, runPython, SERVER_DIRECTORY };
