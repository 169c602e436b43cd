import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { z } from 'zod/v3';
import { formatRupiah } from '../../domain/money';
import { id } from '../../domain/records/fields';
import { settings } from '../../domain/settings';
import type { Routes } from './routes';

/** The bundle runs from build/functions-dev, which is as deep as this folder. */
const projectFile = (path: string): Promise<Buffer> =>
  readFile(resolve(__dirname, '../..', path));

const fontFace = async (style: string, weight: number): Promise<string> => {
  const font = await projectFile(
    `src/assets/fonts/PlusJakartaSans-${style}.ttf`,
  );
  const url = `data:font/ttf;base64,${font.toString('base64')}`;
  return `@font-face{font-family:Jakarta;font-weight:${weight};src:url(${url})}`;
};

/** The fake gateway's hosted page, which e-wallet, QRIS and card payments open. */
export const payPageRoutes: Routes = {
  'GET /pay': async () => {
    const [page, ...fonts] = await Promise.all([
      projectFile('dev/functions/payPage.html'),
      fontFace('Regular', 400),
      fontFace('ExtraBold', 800),
    ]);
    return String(page).replace(
      '<!-- fonts -->',
      `<style>${fonts.join('')}</style>`,
    );
  },

  'GET /pay/details': async ({ fakes: { payments } }, input) => {
    const query = z.object({ paymentId: id }).safeParse(input).data;
    const payment = query && (await payments.find(query.paymentId));
    if (!payment) {
      return { outcome: 'unknown' };
    }
    const { request, opened, outcome } = payment;
    const methods = await payments.listMethods();
    return {
      outcome,
      details: {
        amount: formatRupiah(request.amountIDR, 'en'),
        merchant: settings.brand,
        customerName: request.customerName,
        method: methods.find(method => method.id === request.methodId)?.name,
        reference: opened.providerRef,
      },
    };
  },
};
