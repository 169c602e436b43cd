import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Payment } from '../../../domain/records';
import { useFormat } from '../../hooks/useFormat';
import Countdown from '../base/Countdown';
import Text from '../base/Text';
import CopyRow from '../controls/CopyRow';
import Segmented from '../controls/Segmented';
import Banner from '../feedback/Banner';
import Card from '../layout/Card';
import DetailRow from '../layout/DetailRow';
import ListRow from '../layout/ListRow';
import RowGroup from '../layout/RowGroup';
import Section from '../layout/Section';
import Steps from '../layout/Steps';
import { methodLabel, methodTile, purposeLabel } from './paymentWords';

const CHANNELS = ['mobile', 'atm', 'otherBank'] as const;

const BankSteps = ({ bank }: { bank: string }) => {
  const { t } = useTranslation();
  const [channel, setChannel] = useState<(typeof CHANNELS)[number]>('mobile');
  return (
    <>
      <Segmented
        label={t('payment.howTo')}
        options={CHANNELS}
        nameOf={name => t(`payment.channel.${name}`)}
        value={channel}
        onChange={setChannel}
      />
      <Steps
        steps={t(`payment.steps.${channel}`, { returnObjects: true, bank })}
      />
    </>
  );
};

const PaymentInstructions = ({ payment }: { payment: Payment }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { vaNumber, pageUrl, expiresAt, amountIDR, methodKind, methodName } =
    payment;
  return (
    <>
      <Banner tone="info" icon="clock">
        {expiresAt ? (
          <Countdown
            deadline={Date.parse(expiresAt)}
            sentence={time => t('payment.timeLeft', { time })}
          />
        ) : (
          t('payment.preparing')
        )}
      </Banner>
      <RowGroup>
        <ListRow
          tile={methodTile(methodKind, methodName)}
          title={methodLabel(t, payment)}
          subtitle={
            expiresAt
              ? t('payment.payBefore', { time: format.wibMoment(expiresAt) })
              : undefined
          }
        />
        {vaNumber && (
          <CopyRow
            label={t('payment.vaNumber')}
            shown={vaNumber.replace(/\d{4}(?=\d)/g, '$& ')}
            copied={vaNumber.replace(/\D/g, '')}
          />
        )}
        {vaNumber ? (
          <CopyRow
            label={t('payment.amount')}
            shown={format.rupiah(amountIDR)}
            copied={String(amountIDR)}
          />
        ) : (
          <DetailRow
            emphasis
            label={purposeLabel(t, format, payment.purpose)}
            value={format.rupiah(amountIDR)}
          />
        )}
      </RowGroup>
      {(vaNumber ?? pageUrl) && (
        <Section title={t('payment.howTo')}>
          <Card>
            {vaNumber ? (
              <BankSteps bank={methodName} />
            ) : (
              <Steps steps={t('payment.steps.page', { returnObjects: true })} />
            )}
          </Card>
        </Section>
      )}
      <Text variant="caption" color="muted" align="center">
        {t('payment.updatesItself')}
      </Text>
    </>
  );
};

export default PaymentInstructions;
