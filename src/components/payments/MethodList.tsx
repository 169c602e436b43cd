import { useTranslation } from 'react-i18next';
import type { OfferedMethod } from '../../../domain/actions/api';
import { useFormat } from '../../hooks/useFormat';
import RadioMark from '../controls/RadioMark';
import ListRow from '../layout/ListRow';
import RowGroup from '../layout/RowGroup';
import Section from '../layout/Section';
import { methodTile } from './paymentWords';

const GROUPS = ['virtual_account', 'e_wallet', 'card'] as const;

const groupOf = ({ kind }: OfferedMethod) =>
  kind === 'qris' ? 'e_wallet' : kind;

interface Props {
  methods: OfferedMethod[];
  lastMethodId: string | null;
  chosenId?: string;
  onChoose(methodId: string): void;
}

const MethodList = ({ methods, lastMethodId, chosenId, onChoose }: Props) => {
  const { t } = useTranslation();
  const { rupiah } = useFormat();

  const noteOn = ({
    id,
    kind,
    name,
    refusal,
    minIDR,
    maxIDR,
  }: OfferedMethod) => {
    if (refusal) {
      return t(`payment.${refusal}`, {
        min: rupiah(minIDR),
        max: rupiah(maxIDR),
      });
    }
    if (id === lastMethodId) {
      return t('payment.lastUsed');
    }
    return (
      (kind === 'qris' && t('payment.qrisHint')) ||
      (kind === 'card' ? name : undefined)
    );
  };

  return GROUPS.filter(group =>
    methods.some(method => groupOf(method) === group),
  ).map(group => (
    <Section key={group} title={t(`payment.group.${group}`)}>
      <RowGroup role="radiogroup" aria-label={t(`payment.group.${group}`)}>
        {methods
          .filter(method => groupOf(method) === group)
          .map(method => (
            <ListRow
              key={method.id}
              role="radio"
              aria-checked={method.id === chosenId}
              disabled={method.refusal !== null}
              tile={{
                ...methodTile(method.kind, method.name),
                ...(method.refusal && { tone: 'neutral' }),
              }}
              title={
                method.kind === 'card' ? t('payment.method.card') : method.name
              }
              color={method.refusal ? 'muted' : 'text'}
              subtitle={noteOn(method)}
              accessory={
                !method.refusal && (
                  <RadioMark checked={method.id === chosenId} />
                )
              }
              onPress={() => onChoose(method.id)}
            />
          ))}
      </RowGroup>
    </Section>
  ));
};

export default MethodList;
