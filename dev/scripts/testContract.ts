import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { ROOT_DIRECTORY } from '../stack/paths';
import { startTestStack } from '../stack/startTestStack';
import { runScript } from './runScript';

runScript(async () => {
  const stack = await startTestStack();
  const filters = process.argv.length > 2 ? process.argv.slice(2) : ['dev/contract'];
  const jestArguments = [
    require.resolve('jest/bin/jest'),
    '--selectProjects=node',
    '--runInBand',
    ...filters,
  ];
  const jest = spawn(process.execPath, jestArguments, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...stack.clientEnv, CONTRACT_SERVER_URL: stack.apiUrl },
    stdio: 'inherit',
  });
  // Ctrl-C also reaches Jest, whose exit then stops the stack.
  process.on('SIGINT', () => undefined);
  const [exitCode] = await once(jest, 'exit');
  await stack.stop();
  process.exitCode = exitCode ?? 1;
});
