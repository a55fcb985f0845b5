import { press } from '../support/controls';
import { pickFile } from '../support/imports';
import { capture, expect, NARROW_SPANISH, test } from '../support/screenshots';

const LEADS = `Full name,Organisation,Mobile,Email,Badge ID
José Muñoz,Ibérica Packaging,+34 600 555 019,jose@example.com,A-20931
Omar Haddad,Cobalt Foods,+1 202 555 0101,omar@example.com,A-20932
,,202 555 0103,,A-20933
Lena Fischer,Alder Clinics,,lena@alder,A-20934
Omar Haddad,Cobalt Foods,,,A-20935
Sara Lindqvist,Norrland Timber,,sara@example.com,A-20936`;
const OPPORTUNITIES = `Sales agent,Account,Deal stage,Close value,Close date
Maya Chen,Borealis Logistics,Won,"$1,200.50",03/04/2025
Tom Okafr,Borealis Logistics,Closed Won,"$48,000.00",05/04/2025
Maya Chen,Pinewood Dairy,Engaging,"$9,100.00",
Maya Chen,,Engaging,"$700.00",`;

test('import list and file choice', async ({ company, openApp }) => {
  const page = await openApp(company.admin, '/imports');
  await expect(page.getByText('1. Users')).toBeVisible();
  await capture(page, 'imports-list');
  await press(page, /Opportunities/);
  await expect(page.getByText('Choose a spreadsheet')).toBeVisible();
  await capture(page, 'imports-pick');
  await page.context().setOffline(true);
  await capture(page, 'imports-offline');
});

test('lead import', async ({ company, openApp }) => {
  const page = await openApp(company.manager, '/imports/leads');
  await pickFile(page, 'photo.png', Buffer.from([0x89, 0x50, 0x00, 0x00, 0xff]));
  await expect(page.getByText('This file can’t be imported')).toBeVisible();
  await capture(page, 'imports-refused');
  await pickFile(page, 'badges.csv', 'Badge,Hall\nOmar Haddad,B', 'Choose another file');
  await expect(page.getByText(/No column was recognised/)).toBeVisible();
  await capture(page, 'imports-no-column');
  await pickFile(page, 'trade-fair.csv', LEADS, 'Choose another file');
  await expect(page.getByText('Rows to fix')).toBeVisible();
  await capture(page, 'imports-preview');
  await press(page, /^Badge ID/);
  await capture(page, 'imports-remap');
  await page.getByRole('radio', { name: 'Notes' }).click();

  await expect(page.getByRole('button', { name: 'Import 3 leads' })).toBeEnabled();
  await page.route('**/imports/leads', async (route) => {
    await capture(page, 'imports-uploading');
    await route.continue();
  });
  await press(page, 'Import 3 leads');
  await expect(page.getByText('3 leads imported')).toBeVisible({ timeout: 30_000 });
  await capture(page, 'imports-result');
});

test('questions and unmatched values', async ({ company, openApp }) => {
  await company.rep.api.POST('/customers', { body: { name: 'Borealis Logistics' } });
  const page = await openApp(company.admin, '/imports/opportunities');
  await pickFile(page, 'pipeline.csv', OPPORTUNITIES);
  await expect(page.getByText('Unmatched stages')).toBeVisible();
  await capture(page, 'imports-questions');
  await press(page, /^Closed Won/);
  await capture(page, 'imports-unmatched-value');
  await press(page, /Use Won/);
  await press(page, 'Decide all: Unmatched customers');
  await capture(page, 'imports-decide-all');

  const narrowPage = await openApp(company.admin, '/imports/opportunities', NARROW_SPANISH);
  await expect(narrowPage.getByText('Elige una hoja de cálculo')).toBeVisible();
  await capture(narrowPage, 'imports-pick', ['es-320']);
  await pickFile(narrowPage, 'pipeline.csv', OPPORTUNITIES, 'Elegir archivo');
  await expect(narrowPage.getByText('Etapas sin asociar')).toBeAttached();
  await capture(narrowPage, 'imports-questions', ['es-320']);
  await narrowPage.getByText('Engaging').first().scrollIntoViewIfNeeded();
  await capture(narrowPage, 'imports-unmatched', ['es-320']);
});

test('failed upload', async ({ company, openApp }) => {
  const page = await openApp(company.rep, '/imports/leads');
  await expect(page.getByText('Choose a spreadsheet')).toBeVisible();
  await page.route('**/imports/leads', (route) => route.abort());
  await pickFile(page, 'trade-fair.csv', LEADS);
  await expect(page.getByText('Couldn’t send the file')).toBeVisible();
  await capture(page, 'imports-upload-failed');
});

test('export', async ({ company, openApp }) => {
  await company.rep.api.POST('/customers', { body: { name: 'Borealis Logistics' } });
  const page = await openApp(company.manager, '/customers');
  await press(page, 'Export customers');
  await capture(page, 'export-sheet');
  await page.context().setOffline(true);
  await capture(page, 'export-offline');

  const narrowPage = await openApp(company.manager, '/customers', NARROW_SPANISH);
  await press(narrowPage, 'Exportar clientes');
  await capture(narrowPage, 'export-sheet', ['es-320']);
});
