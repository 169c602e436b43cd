import { getAuth } from 'firebase-admin/auth';
import { backOfficeActions } from '../../../domain/actions/backOffice';
import type { Access } from '../../../domain/actions/declare';
import type { Claims } from '../../../functions/src/core/callers';
import { everyDocument } from '../../support/traces';
import { createWorld, refusalOf, type World } from '../../support/world';
import { EVERY_ACTION, examplesOf, newStaffMember } from './everyAction';

const openTo = (...who: Access[]) =>
  EVERY_ACTION.filter(({ access }) => who.includes(access));
const namesOpenTo = (who: Access) => openTo(who).map(({ name }) => name);

const subscriber = async (world: World, details = {}) => {
  const { customerId, signInId } = await world.subscriber(details);
  return { uid: customerId, signInId };
};

const CALLERS = {
  'signed out': async () => null,
  'a subscriber': subscriber,
  'a suspended subscriber': world => subscriber(world, { status: 'suspended' }),
  'an ended sign-in': async world => {
    const claims = await subscriber(world);
    await world.call('api', { action: 'endSignIn', input: claims });
    return claims;
  },
  staff: newStaffMember,
  'staff whose role was removed': async world => {
    const claims = await newStaffMember(world);
    await getAuth(world.app).setCustomUserClaims(claims.uid, null);
    return claims;
  },
  'staff whose account is disabled': async world => {
    const claims = await newStaffMember(world);
    await getAuth(world.app).updateUser(claims.uid, { disabled: true });
    return claims;
  },
} satisfies Record<string, (world: World) => Promise<Claims | null>>;

test.each<[Access[], keyof typeof CALLERS, string]>([
  [['staff'], 'signed out', 'not-signed-in'],
  [['staff'], 'a subscriber', 'not-allowed'],
  [['staff'], 'staff whose role was removed', 'not-allowed'],
  [['staff'], 'staff whose account is disabled', 'not-allowed'],
  [['subscriber', 'active'], 'signed out', 'not-signed-in'],
  [['subscriber', 'active'], 'an ended sign-in', 'sign-in-ended'],
  [['subscriber', 'active'], 'staff', 'not-allowed'],
  [['active'], 'a suspended subscriber', 'suspended'],
])(
  'every %j action refuses %s with %s, and writes nothing',
  async (access, who, reason) => {
    const world = await createWorld();
    const claims = await CALLERS[who](world);
    const before = await everyDocument(world);
    await Promise.all(
      openTo(...access).map(async ({ name, input, send }) => {
        const refused = await refusalOf(
          send(world, examplesOf(input)[0], claims),
        );
        expect({ name, ...refused }).toEqual({ name, reason });
      }),
    );
    expect(await everyDocument(world)).toEqual(before);
  },
);

test('the staff actions are exactly those of the back office', () => {
  expect(namesOpenTo('staff')).toEqual(Object.keys(backOfficeActions));
});

test('orders, router jobs and tickets are what a suspension stops', () => {
  expect(namesOpenTo('active').sort()).toEqual([
    'changeWifi',
    'createOrder',
    'createTicket',
    'restartRouter',
    'uploadPhoto',
  ]);
});

test('only these need no sign-in', () => {
  expect(namesOpenTo('anyone').sort()).toEqual([
    'endSignIn',
    'getCatalogue',
    'getInstallation',
    'getTime',
    'requestCode',
    'requestInstallation',
    'verifyCode',
  ]);
});
