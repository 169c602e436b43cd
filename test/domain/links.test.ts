import fc from 'fast-check';
import { linkTo, parseLink } from '../../domain/links';

test('every link reads back as its destination', () => {
  const destination = fc.oneof(
    fc.record({ to: fc.constantFrom('usage', 'wifi') }),
    fc.record({
      to: fc.constantFrom('bills', 'tickets', 'payments'),
      id: fc.stringMatching(/^[A-Za-z0-9][\w-]{0,127}$/),
    }),
  );
  fc.assert(
    fc.property(destination, place => {
      expect(parseLink(linkTo(place))).toEqual(place);
    }),
    { seed: 62 },
  );
});

test.each([
  'kunang://bills/aB_2027-06',
  'KUNANG://Bills/aB_2027-06/',
  'kunang://bills/aB_2027-06?status=paid#top',
])('%s opens the bill', url => {
  expect(parseLink(url)).toEqual({ to: 'bills', id: 'aB_2027-06' });
});

test.each([
  '',
  'https://bills/abc',
  'kunang://bills',
  'kunang://customers/abc',
  'kunang://wifi/abc',
  'kunang://tickets/abc/messages',
  'kunang://bills/..',
  'kunang://bills/a%2Fb',
  'kunang://bills/__name__',
  `kunang://bills/${'a'.repeat(129)}`,
])('%j leads nowhere', url => {
  expect(parseLink(url)).toBeNull();
});
