// Runs a crash scenario and sends itself SIGKILL just before file operation number `killIndex`.
// Prints "step" for each finished step and, if it survives, the number of file operations.
import fs from 'node:fs';

import { runScenario } from './crashScenarios';

const STDOUT_DESCRIPTOR = 1;
const [scenarioName, filePath, killIndex] = process.argv.slice(2);
const { writeSync } = fs;
let operationCount = 0;

function printLine(text) {
  writeSync(STDOUT_DESCRIPTOR, `${text}\n`);
}

for (const name of ['writeSync', 'fsyncSync', 'ftruncateSync', 'unlinkSync']) {
  const runOperation = fs[name];
  fs[name] = (...parameters) => {
    if (operationCount++ === Number(killIndex)) process.kill(process.pid, 'SIGKILL');
    return runOperation(...parameters);
  };
}

runScenario(scenarioName, filePath, () => printLine('step')).then(() => printLine(operationCount));
