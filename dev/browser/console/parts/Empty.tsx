import Icon, { type IconName } from './Icon';

const Empty = ({ icon, children }: { icon: IconName; children: string }) => (
  <p className="empty muted">
    <Icon name={icon} />
    {children}
  </p>
);

export default Empty;
