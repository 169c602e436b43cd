import { refusalOf } from '../../support/world';
import { applicant } from './applicant';

const VISIT = { visitDate: '2027-06-21' };

test.concurrent(
  "each step joins the timeline and is told on WhatsApp, in the person's language",
  async () => {
    const { reference, set, seen, told } = await applicant({ language: 'en' });
    expect(await told()).toEqual([]);
    expect(await set('surveyed')).toEqual({ customerId: null, told: true });
    await set('scheduled', VISIT);
    await set('installed', { routerSerial: 'ZTE-1' });

    const steps = ['surveyed', 'scheduled', 'installed'];
    expect(await seen()).toMatchObject({
      ...VISIT,
      status: 'installed',
      timeline: ['submitted', ...steps].map(status => ({ status })),
    });
    const messages = await told();
    expect(messages).toMatchObject(
      steps.map(step => ({
        template: `installation_${step}`,
        language: 'en',
        parameters: { reference },
      })),
    );
    expect(messages[1].text).toMatch(/scheduled for Monday.*21/);
  },
);

test.concurrent(
  'a repeated call changes nothing, and a new date is told again',
  async () => {
    const { set, seen, told } = await applicant();
    await set('scheduled', VISIT);
    await set('scheduled', VISIT);
    expect((await seen()).timeline).toHaveLength(2);

    await set('scheduled', { visitDate: '2027-06-23' });
    expect(await seen()).toMatchObject({ visitDate: '2027-06-23' });
    expect(await told()).toMatchObject([
      { text: expect.stringContaining('21 Juni') },
      { text: expect.stringContaining('23 Juni') },
    ]);
  },
);

test.concurrent(
  'a rejection gives its reason as written, and calls off the visit',
  async () => {
    const { set, seen, told } = await applicant();
    await set('scheduled', VISIT);
    const reason = 'Tiang penuh.\nCoba {reference} $& lagi.';
    await set('rejected', { reason });

    expect(await seen()).toMatchObject({
      status: 'rejected',
      rejectionReason: reason,
      visitDate: null,
    });
    expect((await told())[1].text).toContain(
      'Tiang penuh. Coba {reference} $& lagi.',
    );
  },
);

test.concurrent.each([
  ['id', 'Tiang penuh', 'Alasan: Tiang penuh. Hubungi kami'],
  ['en', 'The pole is full.', 'Reason: The pole is full. Contact us'],
])(
  'in %s, the reason "%s" ends with one full stop',
  async (language, reason, text) => {
    const { set, told } = await applicant({ language });
    await set('rejected', { reason });
    expect((await told())[0].text).toContain(text);
  },
);

test.concurrent('a rejection can be corrected, or taken back', async () => {
  const { set, seen } = await applicant();
  await set('rejected', { reason: 'Salah ketik' });
  await set('rejected', { reason: 'Tiang penuh' });
  expect(await seen()).toMatchObject({ rejectionReason: 'Tiang penuh' });

  await set('surveyed');
  expect(await seen()).toMatchObject({
    status: 'surveyed',
    rejectionReason: null,
  });
});

test.concurrent(
  'when WhatsApp fails, the step stands and staff learn that the person was not told',
  async () => {
    const { world, set, seen } = await applicant();
    jest
      .spyOn(world.fakes.whatsApp, 'send')
      .mockRejectedValue(new Error('Down'));
    expect(await set('surveyed')).toMatchObject({ told: false });
    expect(await seen()).toMatchObject({ status: 'surveyed' });
  },
);

test.concurrent(
  'a step without what it needs is refused by field, and tells nobody',
  async () => {
    const { set, seen, told } = await applicant();
    for (const [field, status, details] of [
      ['visitDate', 'scheduled', {}],
      ['visitDate', 'scheduled', { visitDate: '2027-06-14' }],
      ['reason', 'rejected', { reason: ' ' }],
      ['routerSerial', 'installed', {}],
      ['status', 'submitted', {}],
      ['reference', 'surveyed', { reference: 'PS-NONE' }],
    ] as const) {
      expect(await refusalOf(set(status, details))).toMatchObject({ field });
    }
    expect(await seen()).toMatchObject({ status: 'submitted' });
    expect(await told()).toEqual([]);
  },
);
