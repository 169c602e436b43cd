import { Linking } from 'react-native';
import { links } from '../../../src/native/links';

const remove = jest.fn();

beforeEach(() => {
  Linking.getInitialURL.mockResolvedValue('kunang://bills/1');
  Linking.addEventListener.mockReturnValue({ remove });
});

test('reports the launch link, then later ones', async () => {
  const seen = [];
  links.watch(url => seen.push(url));
  await Linking.getInitialURL();
  Linking.addEventListener.mock.lastCall[1]({ url: 'kunang://bills/2' });
  expect(seen).toEqual(['kunang://bills/1', 'kunang://bills/2']);
});

test('reports nothing once stopped', async () => {
  const handler = jest.fn();
  links.watch(handler)();
  await Linking.getInitialURL();
  expect(handler).not.toHaveBeenCalled();
  expect(remove).toHaveBeenCalled();
});

test('rejects when no app opens the link', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('no activity'));
  await expect(links.open('tel:+62215550100')).rejects.toThrow('no activity');
});
