import { randomBytes } from 'node:crypto';
import type { Push, PushSender } from '../../functions/src/ports';

export interface PushSenderTrial {
  sender: PushSender;
  /** A test phone. It gets three pushes. */
  phone: Pick<Push, 'token' | 'platform'>;
  /** A token that the vendor no longer knows, such as an uninstalled app's. */
  deadToken: string;
  /** What reached the phone, where the vendor can tell. */
  received?(): Promise<Pick<Push, 'key' | 'title' | 'body' | 'link'>[]>;
}

const pushTo = (phone: PushSenderTrial['phone']): Push => ({
  ...phone,
  key: randomBytes(16).toString('hex'),
  title: 'Uji notifikasi: "Juni" & <Juli>',
  body: 'Abaikan pesan ini. 100% uji ✓',
  link: 'kunang://bills/trial_2027-06',
});

/** What the server relies on. Call it in a Jest file with your own adapter. */
export const pushSenderContract = (
  name: string,
  setUp: () => Promise<PushSenderTrial>,
): void => {
  describe(`${name} as a PushSender`, () => {
    test('sends the words, the link and the key unchanged', async () => {
      const { sender, phone, received } = await setUp();
      const push = pushTo(phone);
      expect(await sender.send(push)).toBe('sent');
      if (received) {
        const { key, title, body, link } = push;
        expect(await received()).toContainEqual(
          expect.objectContaining({ key, title, body, link }),
        );
      }
    });

    test('takes a repeat with the same key', async () => {
      const { sender, phone } = await setUp();
      const push = pushTo(phone);
      await sender.send(push);
      expect(await sender.send(push)).toBe('sent');
    });

    test('answers "dead" for a dead token, and does not throw', async () => {
      const { sender, phone, deadToken } = await setUp();
      expect(await sender.send(pushTo({ ...phone, token: deadToken }))).toBe(
        'dead',
      );
    });
  });
};
