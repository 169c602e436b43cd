import { useTranslation } from 'react-i18next';
import type { Source } from '../../hooks/source';
import LinkButton from '../controls/LinkButton';
import FailureBanner from './FailureBanner';
import Skeleton, { type Shape } from './Skeleton';
import Statement from './Statement';

interface Props {
  source: Source;
  shapes?: Shape[];
}

/** What stands in for content that is not there: loading, failed or offline. */
const Awaiting = ({ source, shapes = ['row', 'row', 'row'] }: Props) => {
  const { t } = useTranslation();
  switch (source.state) {
    case 'offline':
      return (
        <Statement
          alone
          icon="cloud-off"
          tone="info"
          title={t('offline.needsInternet')}
          text={t('offline.loadsLater')}
        >
          <LinkButton
            icon="refresh-cw"
            label={t('common.retry')}
            onPress={source.retry}
          />
        </Statement>
      );
    case 'failed':
      return (
        <FailureBanner
          failure={source.failure ?? { reason: 'unavailable' }}
          onRetry={source.retry}
        />
      );
    default:
      return <Skeleton shapes={shapes} />;
  }
};

export default Awaiting;
