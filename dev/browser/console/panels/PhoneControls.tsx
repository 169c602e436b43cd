import Button from '../parts/Button';
import Card from '../parts/Card';
import Choice from '../parts/Choice';
import Empty from '../parts/Empty';
import FieldForm from '../parts/FieldForm';
import {
  handset,
  nudgeApp,
  openLink,
  reinstallApp,
  restartApp,
} from '../phone/frame';
import { useHandsetState } from '../phone/usePhone';

const PhoneControls = () => {
  const state = useHandsetState();
  if (!state) {
    return <Empty icon="smartphone">The phone is starting…</Empty>;
  }
  return (
    <>
      <Card title="Connection">
        <Choice
          label="Connection"
          options={{
            online: 'Online',
            noInternet: 'WiFi without internet',
            airplane: 'Airplane mode',
          }}
          value={state.network}
          onChoose={network => handset()?.set({ network })}
        />
      </Card>
      <Card
        title="App"
        beside={
          <div className="row wrap">
            <Button icon="refresh-cw" onPress={() => restartApp()}>
              Restart
            </Button>
            <Button
              icon="trash-2"
              title="Clears everything that the phone has saved"
              onPress={reinstallApp}
            >
              Reinstall
            </Button>
          </div>
        }
      >
        <Choice
          label="App’s state"
          options={{
            foreground: 'Foreground',
            background: 'Background',
            closed: 'Closed',
          }}
          value={state.app}
          onChoose={app => handset()?.set({ app })}
        />
        <FieldForm
          label="Link to usage, wifi, bills/ID, payments/ID or tickets/ID"
          action="Open"
          suggestion="kunang://usage"
          onSubmit={openLink}
        />
      </Card>
      <Card title="Permissions">
        <div className="settings">
          <span>Notifications</span>
          <Choice
            label="Notifications"
            options={{
              askable: 'Not asked',
              granted: 'Allowed',
              denied: 'Denied',
            }}
            value={state.notifications}
            onChoose={notifications => {
              handset()?.set({ notifications });
              nudgeApp();
            }}
          />
          <span>Photos</span>
          <Choice
            label="Photos"
            options={{ granted: 'Allowed', denied: 'Denied' }}
            value={state.photosDenied ? 'denied' : 'granted'}
            onChoose={photos =>
              handset()?.set({ photosDenied: photos === 'denied' })
            }
          />
        </div>
      </Card>
    </>
  );
};

export default PhoneControls;
