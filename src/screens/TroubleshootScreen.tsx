import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ContactButton from '../components/account/ContactButton';
import Icon from '../components/base/Icon';
import Button from '../components/controls/Button';
import ListRow from '../components/layout/ListRow';
import RowGroup from '../components/layout/RowGroup';
import Screen from '../components/layout/Screen';
import Section from '../components/layout/Section';
import KnownCauses from '../components/tickets/KnownCauses';
import { useRouter } from '../hooks/network/useRouter';
import { useStartTicket } from '../hooks/tickets/useNewTicket';

const CHECKS = [
  ['power', 'power'],
  ['cable', 'link-2'],
  ['light', 'sun'],
  ['restart', 'refresh-cw'],
] as const;

type Check = (typeof CHECKS)[number][0];

const TroubleshootScreen = () => {
  const { t } = useTranslation();
  const startTicket = useStartTicket();
  const { routerState } = useRouter();
  const [done, setDone] = useState<Partial<Record<Check, boolean>>>({});
  const report = () =>
    startTicket(
      'no_internet',
      [
        t('guide.draft'),
        ...(routerState === 'offline' ? [t('wifi.offlineTicket')] : []),
        ...CHECKS.filter(([check]) => done[check]).map(([check]) =>
          t(`guide.checks.${check}.tried`),
        ),
      ].join('\n'),
    );
  return (
    <Screen
      title={t('guide.title')}
      footer={
        <>
          <Button label={t('guide.report')} onPress={report} />
          <ContactButton />
        </>
      }
    >
      <KnownCauses />
      <Section title={t('guide.tickOff')}>
        <RowGroup>
          {CHECKS.map(([check, icon]) => (
            <ListRow
              key={check}
              role="checkbox"
              aria-checked={Boolean(done[check])}
              tile={{ icon, tone: done[check] ? 'success' : 'accent' }}
              title={t(`guide.checks.${check}.title`)}
              subtitle={t(`guide.checks.${check}.text`)}
              accessory={
                <Icon
                  size={22}
                  name={done[check] ? 'check-square' : 'square'}
                  color={done[check] ? 'success' : 'fieldEdge'}
                />
              }
              onPress={() => setDone({ ...done, [check]: !done[check] })}
            />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
};

export default TroubleshootScreen;
