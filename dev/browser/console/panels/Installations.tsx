import type { Installation } from '../../../../domain/records';
import Button from '../parts/Button';
import Card from '../parts/Card';
import Empty from '../parts/Empty';
import FieldForm from '../parts/FieldForm';
import PhoneNumber from '../parts/PhoneNumber';
import Status from '../parts/Status';
import { nudgeApp } from '../phone/frame';
import { backOffice, type InputOf } from '../provider';
import { shortDay } from '../words';

const setStatus = async (change: InputOf<'setInstallationStatus'>) => {
  await backOffice('setInstallationStatus', change);
  nudgeApp();
};

const Steps = ({ id: reference, status, preferredDate }: Installation) => (
  <>
    <div className="row">
      <Button
        icon="map-pin"
        disabled={status === 'surveyed'}
        onPress={() => setStatus({ reference, status: 'surveyed' })}
      >
        Mark as surveyed
      </Button>
    </div>
    <FieldForm
      type="date"
      label="Day of the visit"
      action="Schedule"
      suggestion={preferredDate}
      onSubmit={visitDate =>
        setStatus({ reference, status: 'scheduled', visitDate })
      }
    />
    <FieldForm
      label="Router’s serial number"
      action="Install"
      suggestion={`ROUTER-${reference}`}
      onSubmit={routerSerial =>
        setStatus({ reference, status: 'installed', routerSerial })
      }
    />
    <FieldForm
      label="Reason for rejecting"
      action="Reject"
      placeholder="The applicant reads this"
      onSubmit={reason => setStatus({ reference, status: 'rejected', reason })}
    />
  </>
);

const Installations = ({
  installations,
}: {
  installations: Installation[];
}) => (
  <>
    {installations.map(request => (
      <Card
        key={request.id}
        title={request.name}
        hint={`${request.id} · ${request.package.name}`}
        beside={<Status of={request.status} />}
      >
        <div>
          <p>{request.address}</p>
          <PhoneNumber phone={request.phoneE164} />
          <p className="muted">
            Prefers {shortDay(request.preferredDate)}
            {request.visitDate && ` · visit on ${shortDay(request.visitDate)}`}
            {request.rejectionReason &&
              ` · rejected: ${request.rejectionReason}`}
          </p>
        </div>
        {request.status !== 'installed' && <Steps {...request} />}
      </Card>
    ))}
    {installations.length === 0 && (
      <Empty icon="home">
        No requests. Make one from the phone’s Welcome screen.
      </Empty>
    )}
  </>
);

export default Installations;
