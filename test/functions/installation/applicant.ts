import { sampleCatalogue } from '../../../dev/sample/subscriber';
import { createWorld } from '../../support/world';

export const PHONE = '+6281234567890';

export const FORM = {
  name: 'Sari Wulandari',
  phone: '0812-3456-7890',
  address: 'Jl. Melati 6, RT 02/RW 05, Bandung',
  packageId: 'terang',
  preferredDate: '2027-06-20',
  requestId: 'first',
};

/** A provider with a catalogue, on 15 June, seen by someone with no account. */
export const frontDoor = async () => {
  const world = await createWorld('2027-06-15 09:01');
  await world.backOffice('saveCatalogue', sampleCatalogue);
  const api = (action: string, input: object, address = 'home') =>
    world.call<any>('api', { action, input }, null, address);
  return {
    world,
    request: (input: object = {}, address?: string) =>
      api('requestInstallation', { ...FORM, ...input }, address),
    follow: (secret: string) => api('getInstallation', { secret }),
  };
};

export const applicant = async (input?: object) => {
  const door = await frontDoor();
  const { world } = door;
  const { reference, secret } = await door.request(input);
  return {
    ...door,
    reference,
    secret,
    seen: () => door.follow(secret),
    set: (status: string, details: object = {}) =>
      world.backOffice('setInstallationStatus', {
        reference,
        status,
        ...details,
      } as any),
    told: () => world.fakes.whatsApp.sentTo(PHONE),
  };
};
