import type { EmptyCompany } from '@/dev/client/companies';
import { getData } from '@/dev/client/signIn';
import type { IntegrationKind } from '@/services/api/integrationsApi';

export async function enableIntegration(
  { admin }: Pick<EmptyCompany, 'admin'>,
  kind: IntegrationKind,
  config: Record<string, string>,
): Promise<void> {
  await getData(
    admin.api.PUT('/integrations/{kind}', { params: { path: { kind } }, body: { enabled: true, config } }),
  );
}

/** A WebDAV reply for the directory at `path`. A name that ends with a slash is a directory. */
export function buildDirectoryListing(path: string, names: string[]): string {
  const responses = ['', ...names].map((name, index) => {
    const type = name === '' || name.endsWith('/') ? '<collection/>' : '';
    const properties = `<resourcetype>${type}</resourcetype><getcontentlength>${index ** 3 * 21_700}</getcontentlength>
      <getlastmodified>${new Date(Date.now() - index * 86_400_000).toUTCString()}</getlastmodified>`;
    return `<response><href>${path}${encodeURI(name)}</href>
      <propstat><prop>${properties}</prop><status>HTTP/1.1 200 OK</status></propstat></response>`;
  });
  return `<multistatus xmlns="DAV:">${responses.join('')}</multistatus>`;
}
