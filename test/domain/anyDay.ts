import fc from 'fast-check';

export const anyTime = fc.integer({
  min: Date.UTC(2000, 0),
  max: Date.UTC(2090, 0),
});

export const anyDay = anyTime.map(time =>
  new Date(time).toISOString().slice(0, 10),
);
