import { startPreviewServer } from '@/dev/stack/startPreviewServer';
import { startTestStack } from '@/dev/stack/startTestStack';

export default async function startServers(): Promise<() => Promise<void>> {
  const preview = await startPreviewServer();
  const stack = await startTestStack({ previewOrigins: [preview.origin] });
  preview.setApiUrl(stack.apiUrl);
  // Workers inherit these variables.
  Object.assign(process.env, stack.clientEnv, {
    STACK_PREVIEW_URL: preview.origin,
    STACK_SERVER_ENV: JSON.stringify(stack.serverEnv),
  });
  return async () => {
    await Promise.all([preview.stop(), stack.stop()]);
  };
}
