/** The provider's business settings, for app and server alike. */
export const settings = {
  brand: 'Kunang',
  region: 'asia-southeast2',
  billing: {
    /** Prices include it. At most two decimals. */
    taxPercent: 11,
    daysToPay: 10,
    remindDaysBefore: 3,
    /** Pushes wait for these WIB hours: from the first, up to the second. */
    sendingHours: { from: 8, until: 20 },
  },
  signIn: {
    codeSeconds: 300,
    resendSeconds: 60,
    guessesBeforeLock: 5,
    lockSeconds: 900,
    codesPerHour: 5,
    codesPerDay: 10,
    wrongGuessesPerDay: 15,
    /** Loose, since carriers put many people behind one address. */
    callsPerAddressPerHour: 300,
    phonesPerSubscriber: 20,
  },
} as const;
