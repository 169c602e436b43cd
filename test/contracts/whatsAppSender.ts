import {
  WHATSAPP_TEMPLATES,
  whatsAppMessage,
} from '../../functions/src/notifications/whatsApp';
import type { WhatsAppSender } from '../../functions/src/ports';

export interface WhatsAppSenderTrial {
  sender: WhatsAppSender;
  /** A test number in E.164. It gets every template in both languages. */
  to: string;
  /** What reached that number, where the vendor can tell. */
  received?(): Promise<{ text: string }[]>;
}

const SAMPLE_VALUES = {
  code: '012345',
  minutes: '5',
  month: 'Juni',
  dueDate: '25 Juni 2027',
  reference: 'UJI-2345',
  visitDate: '18 Juni 2027',
  reason: 'Ini hanya uji.',
};

/** What the server relies on. Call it in a Jest file with your own adapter. */
export const whatsAppSenderContract = (
  name: string,
  setUp: () => Promise<WhatsAppSenderTrial>,
): void => {
  describe(`${name} as a WhatsAppSender`, () => {
    test.each(WHATSAPP_TEMPLATES)(
      'sends %s in both languages',
      async template => {
        const { sender, to, received } = await setUp();
        for (const language of ['id', 'en'] as const) {
          const message = whatsAppMessage(
            to,
            template,
            language,
            SAMPLE_VALUES,
          );
          expect(await sender.send(message)).toBe('accepted');
          if (received) {
            expect((await received()).map(({ text }) => text)).toContain(
              message.text,
            );
          }
        }
      },
    );

    test('answers "refused" for a message that cannot go, and does not throw', async () => {
      const { sender } = await setUp();
      const message = whatsAppMessage('', 'bill_issued', 'id', SAMPLE_VALUES);
      expect(await sender.send(message)).toBe('refused');
    });
  });
};
