import { useState } from 'react';
import Clock from './Clock';
import Failure from './Failure';
import Hero from './Hero';
import Messages from './Messages';
import Panels from './panels/Panels';
import Empty from './parts/Empty';
import { usePhoneSession } from './phone/usePhone';
import { useOverview } from './useOverview';

const MARK = new URL('../../../src/assets/mark.svg', import.meta.url).href;

const Console = () => {
  const onPhone = usePhoneSession().account?.customerId;
  const [picked, setPicked] = useState<string>();
  // A pick lasts until someone signs in or out on the phone.
  const [followed, setFollowed] = useState(onPhone);
  if (followed !== onPhone) {
    setFollowed(onPhone);
    setPicked(undefined);
  }
  const { overview, answering } = useOverview(picked ?? onPhone);
  return (
    <>
      <header className="top row">
        <img src={MARK} alt="Kunang" width={36} height={36} />
        <h1 className="grow">Provider console</h1>
        {overview && <Clock {...overview} />}
      </header>
      <main>
        {!answering && (
          <p role="alert" className="banner accent">
            The emulators do not answer. Is <code>npm run dev</code> still
            running?
          </p>
        )}
        {overview ? (
          <>
            <Hero
              overview={overview}
              onFollowPhone={() => setPicked(undefined)}
            />
            <Panels
              key={onPhone}
              overview={overview}
              onPhone={onPhone}
              onPick={setPicked}
            />
          </>
        ) : (
          <Empty icon="loader">Asking the emulators…</Empty>
        )}
        <Failure />
      </main>
      {overview && <Messages {...overview} />}
    </>
  );
};

export default Console;
