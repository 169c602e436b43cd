import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { JobView } from '../../hooks/network/useRouterJob';
import { useTheme } from '../../theme/ThemeContext';
import CopyRow from '../controls/CopyRow';
import LinkButton from '../controls/LinkButton';
import Statement from '../feedback/Statement';
import Card from '../layout/Card';
import RowGroup from '../layout/RowGroup';
import Section from '../layout/Section';
import Steps from '../layout/Steps';
import { JOB_LOOKS } from './jobLooks';

const WifiChangeProgress = ({
  job: { phase, ssid },
  password,
}: {
  job: JobView;
  password: string;
}) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [shown, setShown] = useState(false);
  return (
    <>
      <Statement
        result
        {...JOB_LOOKS[phase]}
        title={t(`jobs.change.${phase}.title`)}
        text={t(`jobs.change.${phase}.text`, { ssid })}
      >
        {phase === 'applying' && (
          <ActivityIndicator aria-hidden color={colors.info} />
        )}
      </Statement>
      {phase !== 'refused' && (
        <>
          <RowGroup>
            <CopyRow label={t('wifi.name')} shown={ssid} copied={ssid} />
            <CopyRow
              label={t('wifi.password')}
              shown={shown ? password : '••••••••'}
              copied={password}
            >
              <LinkButton
                label={t(shown ? 'wifi.hide' : 'wifi.show')}
                onPress={() => setShown(!shown)}
              />
            </CopyRow>
          </RowGroup>
          <Section title={t('wifi.rejoin')}>
            <Card>
              <Steps steps={t('wifi.rejoinSteps', { returnObjects: true })} />
            </Card>
          </Section>
        </>
      )}
    </>
  );
};

export default WifiChangeProgress;
