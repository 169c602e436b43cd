import { useEffect, useState } from 'react';
import Icon from './parts/Icon';
import { failures } from './useCommand';

const Failure = () => {
  const [message, setMessage] = useState<string | null>(null);
  useEffect(() => failures.listen(setMessage), []);
  return (
    message && (
      <div role="alert" className="banner failure danger row">
        <Icon name="alert-circle" />
        <p className="grow">{message}</p>
        <button aria-label="Dismiss" onClick={() => setMessage(null)}>
          <Icon name="x" />
        </button>
      </div>
    )
  );
};

export default Failure;
