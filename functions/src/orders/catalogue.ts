import type { Catalogue, Package } from '../../../domain/records';
import type { Server } from '../core/server';
import { list } from '../core/transaction';

export const readPackages = ({ db }: Server): Promise<Package[]> =>
  list(db.packages.orderBy('tier'));

export const readCatalogue = async (server: Server): Promise<Catalogue> => {
  const [packages, addOns] = await Promise.all([
    readPackages(server),
    list(server.db.addOns.orderBy('priceIDR')),
  ]);
  return { packages, addOns };
};
