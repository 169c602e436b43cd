import { useTranslation } from 'react-i18next';
import type { Installation, InstallationStatus } from '../../../domain/records';
import { useFormat } from '../../hooks/useFormat';
import type { Look } from '../base/IconTile';
import ListRow from '../layout/ListRow';
import RowGroup from '../layout/RowGroup';

const PATH: InstallationStatus[] = [
  'submitted',
  'surveyed',
  'scheduled',
  'installed',
];

const DONE: Look = { icon: 'check', tone: 'success' };
const NEXT: Look = { icon: 'clock', tone: 'accent' };
const LATER: Look = { icon: 'circle', tone: 'neutral' };
const REJECTED: Look = { icon: 'x', tone: 'danger' };

const InstallationTimeline = ({
  request: { status, timeline },
}: {
  request: Installation;
}) => {
  const { t } = useTranslation();
  const format = useFormat();
  const timeOf = (step: InstallationStatus) =>
    timeline.filter(entry => entry.status === step).at(-1)?.at;
  const steps = status === 'rejected' ? [...PATH.filter(timeOf), status] : PATH;
  const reached = steps.indexOf(status);

  const lookOf = (step: InstallationStatus, index: number): Look => {
    if (index <= reached) {
      return step === 'rejected' ? REJECTED : DONE;
    }
    return index === reached + 1 ? NEXT : LATER;
  };

  return (
    <RowGroup>
      {steps.map((step, index) => {
        const at = timeOf(step);
        return (
          <ListRow
            key={step}
            tile={{ ...lookOf(step, index), round: true }}
            title={t(`installation.status.${step}.step`)}
            subtitle={
              index > reached && step !== 'submitted' && step !== 'rejected'
                ? t(`installation.upcoming.${step}`)
                : at && format.moment(at)
            }
          />
        );
      })}
    </RowGroup>
  );
};

export default InstallationTimeline;
