/** The test logins. Each code arrives in the provider console. */
export const samplePeople = {
  regular: {
    name: 'Pelanggan Uji',
    phone: '+6281200000001',
    story: 'A year of history, one unpaid bill and an open ticket',
  },
  newcomer: {
    name: 'Pelanggan Baru',
    phone: '+6281200000002',
    story: 'Just installed, and awaiting activation',
  },
  suspended: {
    name: 'Pelanggan Menunggak',
    phone: '+6281200000003',
    story: 'Suspended until an overdue bill is paid',
  },
  unlimited: {
    name: 'Keluarga Uji',
    phone: '+6281200000004',
    story: 'An unlimited package, all paid, with many devices',
  },
};

export const UNKNOWN_PHONE = '+6281200000404';
