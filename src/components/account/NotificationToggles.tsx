import { useTranslation } from 'react-i18next';
import type { Customer, NotificationPrefs } from '../../../domain/records';
import { usePermission } from '../../hooks/notices/usePermission';
import { useToggle } from '../../hooks/notices/useToggle';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useOnline } from '../../hooks/useRuntime';
import Text from '../base/Text';
import ToggleRow from '../controls/ToggleRow';
import RowGroup from '../layout/RowGroup';
import Section from '../layout/Section';
import PermissionCard from '../notices/PermissionCard';

type ToggleName = keyof NotificationPrefs;

const WITH_PUSH: ToggleName[] = [
  'billIssued',
  'billDue',
  'ticketUpdates',
  'network',
  'whatsapp',
];
/** Without push, only what can go by WhatsApp is offered. */
const WITHOUT_PUSH: ToggleName[] = ['whatsapp', 'billIssued', 'billDue'];

const Toggle = ({
  customer,
  name,
}: {
  customer: Customer;
  name: ToggleName;
}) => {
  const { t } = useTranslation();
  const { on, trouble, change } = useToggle(customer, name);
  return (
    <ToggleRow
      title={t(`toggles.${name}`)}
      hint={name === 'whatsapp' ? t('toggles.whatsappHint') : undefined}
      problem={trouble ? t(`toggles.${trouble}`) : undefined}
      on={on}
      disabled={!useOnline()}
      onChange={change}
    />
  );
};

const NotificationToggles = ({ customer }: { customer: Customer }) => {
  const { t } = useTranslation();
  const { hasPush } = usePermission();
  const offline = useOfflineReason('change');
  return (
    <Section title={t('notices.title')}>
      <PermissionCard />
      <RowGroup>
        {(hasPush ? WITH_PUSH : WITHOUT_PUSH).map(name => (
          <Toggle key={name} customer={customer} name={name} />
        ))}
      </RowGroup>
      {offline && (
        <Text variant="caption" color="muted">
          {offline}
        </Text>
      )}
    </Section>
  );
};

export default NotificationToggles;
