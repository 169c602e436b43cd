import Button from '../parts/Button';
import Card from '../parts/Card';
import { backOffice } from '../provider';
import { inWords } from '../words';
import Notices from './Notices';
import type { AccountProps } from './Panels';
import Router from './Router';
import Usage from './Usage';

const Network = ({ account, now }: AccountProps) => (
  <>
    {account.networkTasks.map(({ id: taskId, type, refId }) => (
      <Card
        key={taskId}
        title={`${inWords(type)} ${refId ?? 'the line'}`}
        hint="A task for the provider’s network."
        beside={
          <Button
            icon="check"
            onPress={() => backOffice('completeNetworkTask', { taskId })}
          >
            Done
          </Button>
        }
      />
    ))}
    <Router {...account} />
    <Usage account={account} now={now} />
    <Notices notices={account.notices} kinds={['router', 'quota']} />
  </>
);

export default Network;
