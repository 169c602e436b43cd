import { useIncomingLinks } from '../hooks/notices/useIncomingLinks';

/** A component, so that it can load after Home like a screen. */
const IncomingLinks = () => {
  useIncomingLinks();
  return null;
};

export default IncomingLinks;
