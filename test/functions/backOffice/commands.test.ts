import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { HOST } from '../../../dev/addresses';
import { newPhone } from '../../support/world';
import { newOperator } from './operator';

const { email, run } = newOperator();
const folder = mkdtempSync(join(tmpdir(), 'kunang-'));

const sheetWith = (name: string, encoding: BufferEncoding) => {
  const phone = newPhone();
  const file = `data ${phone}.csv`;
  const rows = [
    'Daftar pelanggan',
    'No. Pelanggan;Nama;WhatsApp;Paket;Tanggal Pasang;Alamat',
    `${phone.slice(1)};${name};${phone.slice(
      3,
    )};kunang terang;31 Agustus 2019;Bandung`,
  ];
  writeFileSync(join(folder, file), rows.join('\r\n'), encoding);
  const runImport = (...flags: string[]) =>
    run('import', [file, ...flags], { INIT_CWD: folder });
  return { phone, runImport };
};

const failureSaying = (text: string) => ({
  exitCode: 1,
  stdout: '',
  stderr: expect.stringContaining(text),
});

beforeAll(async () => {
  await run('staff', ['grant', email]);
  await run('backOffice', ['saveCatalogue', 'dev/sample/catalogue.json']);
});
afterAll(() => rmSync(folder, { recursive: true }));

test.concurrent(
  'the import shows what it would do, and writes only with --apply',
  async () => {
    const { phone, runImport } = sheetWith('André', 'utf8');
    const lookUp = () =>
      run('backOffice', ['getSubscriber', JSON.stringify({ phone })]);

    const dryRun = await runImport();
    expect(dryRun.exitCode).toBe(0);
    expect(dryRun.stdout).toMatch(
      /project demo-kunang.*Ignored columns: Alamat.*André.*terang +2019-08-31.*Nobody is billed before.*Would add 1 subscriber;.*--apply/s,
    );
    expect(await lookUp()).toEqual(failureSaying('Refused (not-found): phone'));

    expect(await runImport('--apply')).toEqual({
      exitCode: 0,
      stdout: expect.stringContaining('Added 1 subscriber;'),
      stderr: expect.stringContaining('Checking: 1 of 1\nAdding: 1 of 1\n'),
    });
    expect(JSON.parse((await lookUp()).stdout)).toMatchObject({
      customer: { name: 'André' },
    });
  },
);

test.concurrent(
  'a file that is not UTF-8 is refused with its row and column',
  async () => {
    expect(
      await sheetWith('André', 'latin1').runImport('--apply'),
    ).toMatchObject({
      exitCode: 1,
      stdout: expect.stringMatching(
        /Row 3, column Nama: .* is not UTF-8.*Nothing was written/s,
      ),
    });
  },
);

test.concurrent.each(['import', 'staff', 'backOffice'])(
  '%s --help needs no settings and names them',
  async tool => {
    expect(await run(tool, ['--help'], { KUNANG_PROJECT: '' })).toMatchObject({
      exitCode: 0,
      stdout: expect.stringMatching(/Usage:.*KUNANG_PROJECT/s),
    });
  },
);

test.concurrent.each([
  ['import', ['a.csv', '--aply'], {}, 'There is no option --aply'],
  ['import', ['a.csv', '--apply=false'], {}, '--apply takes no value'],
  ['import', ['missing.csv'], {}, 'Cannot read missing.csv'],
  ['backOffice', ['listBill'], {}, 'There is no action listBill'],
  ['backOffice', ['listBills', '{status: paid}'], {}, 'not JSON'],
  ['backOffice', ['listBills'], { KUNANG_API_KEY: '' }, 'Set KUNANG_API_KEY'],
  [
    'backOffice',
    ['listBills'],
    { KUNANG_STAFF_PASSWORD: 'mistyped' },
    'could not sign in',
  ],
])('%s %j %j fails, saying: %s', async (tool, words, settings, message) => {
  expect(await run(tool, words, settings)).toEqual(failureSaying(message));
});

test.concurrent(
  'a reply that breaks off is not taken for success',
  async () => {
    const server = createServer((_, response) =>
      response.write('data: {"message":{}}\n\n', () => response.destroy()),
    ).listen(0, HOST);
    await once(server, 'listening');
    const outcome = await run('backOffice', ['listBills'], {
      KUNANG_FUNCTIONS_URL: `http://${HOST}:${(server.address() as any).port}`,
    });
    server.close();
    expect(outcome).toEqual(failureSaying('run the same command again'));
  },
);
