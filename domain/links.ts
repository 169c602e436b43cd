export type Destination =
  | { to: 'bills' | 'tickets' | 'payments'; id: string }
  | { to: 'usage' | 'wifi' };

export const linkTo = (destination: Destination): string =>
  'id' in destination
    ? `kunang://${destination.to}/${destination.id}`
    : `kunang://${destination.to}`;

const LINK = /^kunang:\/\/([a-z]+)(?:\/([a-z\d][\w-]{0,127}))?\/?(?:[?#].*)?$/i;

export const parseLink = (url: string): Destination | null => {
  const [, host, id] = LINK.exec(url) ?? [];
  const to = host?.toLowerCase();
  if (to === 'bills' || to === 'tickets' || to === 'payments') {
    return id ? { to, id } : null;
  }
  return (to === 'usage' || to === 'wifi') && !id ? { to } : null;
};
