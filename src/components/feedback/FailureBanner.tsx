import { useTranslation } from 'react-i18next';
import { useFailureText } from '../../hooks/useFailureText';
import type { FailureDetails } from '../../services/failure';
import Banner from './Banner';

interface Props {
  failure: FailureDetails | null;
  /** Says what it was that is not available. */
  whenUnavailable?: string;
  onRetry?(): void;
}

const FailureBanner = ({ failure, whenUnavailable, onRetry }: Props) => {
  const { t } = useTranslation();
  const failureText = useFailureText();
  return (
    failure && (
      <Banner
        announce
        tone="danger"
        actions={onRetry && [{ label: t('common.retry'), onPress: onRetry }]}
      >
        {(failure.reason === 'unavailable' && whenUnavailable) ||
          failureText(failure)}
      </Banner>
    )
  );
};

export default FailureBanner;
