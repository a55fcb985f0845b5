import { screen } from 'expo-router/testing-library';

import { createFakeCompany } from '@/dev/testing/fakeCompany';
import { advanceTime, fillField, press, renderApp, setOnline } from '@/dev/testing/renderApp';
import { ApiError, createConnectionError } from '@/services/api/ApiError';
import type { ImportEntity, ImportReport, ImportRequest } from '@/services/api/filesApi';
import { MAX_IMPORT_BYTES } from '@/utils/imports';

const REPORT: ImportReport = {
  columns: [
    { header: 'Full name', field: 'name', sample: 'José Muñoz' },
    { header: 'Badge', field: null, sample: 'A-20931' },
  ],
  fields: ['name', 'notes'],
  missingFields: [],
  rowCount: 3,
  createdCount: 2,
  duplicateCount: 0,
  errorCount: 1,
  skippedCount: 0,
  undecidedCount: 0,
  rowErrors: [{ rowNumber: 4, code: 'invalid_email', field: 'email', value: 'lena@alder' }],
  duplicateRowNumbers: [],
  footerRowNumber: null,
  questions: [],
  unmatched: [],
  relatedCounts: {},
};

interface PickFileOptions {
  entity?: ImportEntity;
  role?: 'rep' | 'manager' | 'admin';
  byteCount?: number;
  answerImport?: (request: ImportRequest) => ImportReport;
}

async function pickFile({
  entity = 'leads',
  role = 'rep',
  byteCount = 100,
  answerImport,
}: PickFileOptions = {}) {
  const company = createFakeCompany();
  const { files } = company.server;
  files.answerImport = answerImport ?? (() => REPORT);
  const phone = await renderApp(company.server, company[role], `/imports/${entity}`);
  phone.pickedFile = { name: 'fair.csv', byteCount, upload: jest.fn() };
  await press('Choose file');
  return { ...company, phone, requests: files.importRequests };
}

function throwRefusal(code: string, extraFields: object = {}): never {
  throw new ApiError(422, { code, detail: code, ...extraFields });
}

describe('import', () => {
  test('the preview names each invalid row and its cause', async () => {
    await pickFile();

    expect(screen.getByText('Row 4')).toBeOnTheScreen();
    expect(screen.getByText('“lena@alder” is not an email address')).toBeOnTheScreen();
  });

  test('the import sends the remapped columns and shows the result', async () => {
    const { requests } = await pickFile();

    await press(/Badge/);
    await press('Notes', 'radio');
    await press('Import 2 leads');

    expect(requests.at(-1)).toMatchObject({
      isDryRun: false,
      mapping: { 'Full name': 'name', Badge: 'notes' },
    });
    expect(screen.getByText('2 leads imported')).toBeOnTheScreen();
  });

  test('a manager chooses the owner', async () => {
    const { requests, rep } = await pickFile({ role: 'manager' });

    await press(/^Owner/);
    await press('Maya Chen', 'radio');

    expect(requests.at(-1)?.options.ownerId).toBe(rep.id);
  });

  test('a file without a usable column can still be mapped', async () => {
    const layout = { columns: [REPORT.columns[1]], fields: REPORT.fields, missingFields: ['name'] };
    await pickFile({
      answerImport: ({ mapping }) => (mapping.Badge ? REPORT : throwRefusal('no_usable_column', layout)),
    });
    expect(screen.getByText(/No column was recognised as: Name/)).toBeOnTheScreen();

    await press(/Badge/);
    await press('Name', 'radio');

    expect(screen.getByRole('button', { name: 'Import 2 leads' })).toBeEnabled();
  });

  test('an ambiguous column blocks the import until it is answered', async () => {
    const choices = [
      { format: 'dayFirst' as const, value: '2020-04-03' },
      { format: 'monthFirst' as const, value: '2020-03-04' },
    ];
    const questions = [{ header: 'Close', rowNumber: 2, sample: '03/04/2020', choices, answer: null }];
    await pickFile({
      entity: 'opportunities',
      role: 'admin',
      answerImport: ({ options }) => ({
        ...REPORT,
        questions,
        undecidedCount: options.formats?.Close === 'dayFirst' ? 0 : 1,
      }),
    });
    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();

    await press('Apr 3, 2020', 'radio');

    expect(screen.getByRole('button', { name: 'Import 2 opportunities' })).toBeEnabled();
  });

  test('a retry after a lost response repeats the idempotency key', async () => {
    const { requests } = await pickFile({
      answerImport({ isDryRun }) {
        if (isDryRun) return REPORT;
        throw createConnectionError('network_error');
      },
    });

    await press('Import 2 leads');
    await press('Import 2 leads');

    const [, firstKey, secondKey] = requests.map((request) => request.idempotencyKey);
    expect([typeof firstKey, secondKey]).toEqual(['string', firstKey]);
  });

  test('a slow import shows that it is busy', async () => {
    const { server } = await pickFile();
    server.switches.latencyMs = 5000;

    await press('Import 2 leads');

    expect(screen.getByRole('progressbar', { name: 'Importing…' })).toBeOnTheScreen();
    server.switches.latencyMs = 0;
    await advanceTime(5000);
  });

  test('a refused file shows the row at fault', async () => {
    await pickFile({ answerImport: () => throwRefusal('unclosed_quote', { rowNumber: 7 }) });

    expect(screen.getByText(/^Row 7: A quotation mark/)).toBeOnTheScreen();
  });

  test('a file over the limit is refused without an upload', async () => {
    const { requests } = await pickFile({ byteCount: MAX_IMPORT_BYTES + 1 });

    expect(screen.getByText(/too large/)).toBeOnTheScreen();
    expect(requests).toEqual([]);
  });

  test('offline, the preview stays and the import waits', async () => {
    const { phone } = await pickFile();

    await setOnline(phone, false);

    expect(screen.getByText(/need a connection/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import 2 leads' })).toBeDisabled();
  });

  test('a manager has no access to the import of customers', async () => {
    const { server, manager } = createFakeCompany();
    await renderApp(server, manager, '/imports/customers');

    expect(screen.getByText('No access')).toBeOnTheScreen();
  });
});

describe('export', () => {
  test("the list's search and filters are exported and the file is shared", async () => {
    const { server, manager } = createFakeCompany();
    const phone = await renderApp(server, manager, '/customers?lifecycle=active');
    await fillField('Search customers', 'Bor');

    await press('Export customers');
    await press('Their contacts', 'radio');
    await press('Export');

    expect(server.files.exportRequests).toMatchObject([
      { entity: 'contacts', params: { query: 'Bor', lifecycle: ['active'] } },
    ]);
    expect(phone.sharedFileNames).toEqual([expect.stringMatching(/^contacts-[\d-]{10}\.csv$/)]);
  });

  test('Everything drops the filters', async () => {
    const { server, manager } = createFakeCompany();
    await renderApp(server, manager, '/leads');

    await press('Export leads');
    await press('Everything', 'radio');
    await press('Export');

    expect(server.files.exportRequests).toEqual([{ entity: 'leads', params: { decimalMark: 'point' } }]);
  });

  test('a rep has no export', async () => {
    const { server, rep } = createFakeCompany();
    await renderApp(server, rep, '/customers');

    expect(screen.queryByRole('button', { name: 'Export customers' })).toBeNull();
  });
});
