import { readFile } from 'node:fs/promises';

import { DEFAULT_COMPANY_SETTINGS } from '../client/companies';
import { getData, signIn } from '../client/signIn';
import { TEST_LOGINS } from '../provider/testLogins';
import { seedCompany } from '../seed/seedCompany';
import { DEVELOPMENT_ADDRESS_PATH } from '../stack/paths';
import { runScript } from './runScript';

async function findDevelopmentApi(): Promise<string> {
  try {
    const apiUrl = await readFile(DEVELOPMENT_ADDRESS_PATH, 'utf8');
    await fetch(`${apiUrl}/health`);
    return apiUrl;
  } catch {
    throw new Error('The development server is not running. Start `npm run dev` in another terminal.');
  }
}

runScript(async () => {
  const address = { apiUrl: await findDevelopmentApi(), slug: DEFAULT_COMPANY_SETTINGS.slug };
  const admin = await signIn(address, TEST_LOGINS.admin.email);
  const pages = await Promise.all([
    getData(admin.api.GET('/territories')),
    getData(admin.api.GET('/customers')),
  ]);
  if (pages.some((page) => page.items.length > 0)) {
    throw new Error(
      'The company already has data. Seed an empty one: DATABASE_URL=postgresql://localhost/quotaline_demo npm run dev',
    );
  }
  await seedCompany({ ...address, admin });
  console.log(`${DEFAULT_COMPANY_SETTINGS.name} now has demo data.`);
});
