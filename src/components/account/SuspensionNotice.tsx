import { useTranslation } from 'react-i18next';
import { useOwedBills, useSuspensionCause } from '../../hooks/billing/useBills';
import PayButton from '../bills/PayButton';
import Statement from '../feedback/Statement';
import Card from '../layout/Card';
import ContactButton from './ContactButton';

const SuspensionNotice = () => {
  const { t } = useTranslation();
  const [oldest] = useOwedBills().items;
  const cause = useSuspensionCause() ?? 'other';
  return (
    <Card>
      <Statement
        icon="pause-circle"
        tone="danger"
        title={t('suspension.title')}
        text={t(`suspension.${cause}`)}
      />
      {oldest && <PayButton bill={oldest} />}
      <ContactButton />
    </Card>
  );
};

export default SuspensionNotice;
