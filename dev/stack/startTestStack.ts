import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildDatabaseUrl, type Stack, type StackOptions, startStack } from './startStack';

export interface TestStack extends Stack {
  /** The variables through which `createTestCompany` finds this stack from another process. */
  clientEnv: Record<string, string>;
}

/** Starts a stack on free ports with a database of its own, so that any number can run at once. */
export async function startTestStack(options: Partial<StackOptions> = {}): Promise<TestStack> {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'quotaline-'));
  const removeDataDirectory = () => rm(dataDirectory, { recursive: true, force: true });
  const stack = await startStack({
    databaseUrl: buildDatabaseUrl(() => `quotaline_stack_${randomBytes(4).toString('hex')}`),
    isTemporary: true,
    secretKey: randomBytes(32).toString('hex'),
    dataDirectory,
    previewOrigins: [],
    ...options,
  }).catch(async (error: unknown) => {
    await removeDataDirectory();
    throw error;
  });
  return {
    ...stack,
    clientEnv: { STACK_API_URL: stack.apiUrl, STACK_PROVISIONER_URL: stack.provisionerUrl },
    async stop() {
      await stack.stop();
      await removeDataDirectory();
    },
  };
}
