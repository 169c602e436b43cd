import { useTranslation } from 'react-i18next';
import type { Source } from '../../hooks/source';
import Awaiting from './Awaiting';
import type { Shape } from './Skeleton';
import Statement from './Statement';

interface Props {
  source: Source;
  title: string;
  shapes: Shape[];
}

/** A link may lead to what is gone or someone else's; both get the same calm words. */
const MissingRecord = ({ source, title, shapes }: Props) => {
  const { t } = useTranslation();
  return source.state === 'ready' ? (
    <Statement
      alone
      icon="search"
      tone="neutral"
      title={title}
      text={t('common.notOnThisAccount')}
    />
  ) : (
    <Awaiting source={source} shapes={shapes} />
  );
};

export default MissingRecord;
