import { useState, type ComponentProps } from 'react';
import { useCommand } from '../useCommand';

interface Props extends Pick<ComponentProps<'input'>, 'type' | 'placeholder'> {
  label: string;
  action: string;
  /** Shown until something else is typed, and again once that is sent. */
  suggestion?: string;
  onSubmit(value: string): unknown;
}

/** One field and its button. What was typed stays when it is refused. */
const FieldForm = ({
  label,
  action,
  suggestion = '',
  onSubmit,
  ...input
}: Props) => {
  const [typed, setTyped] = useState<string>();
  const { busy, run } = useCommand();
  const value = typed ?? suggestion;
  return (
    <form
      className="field-form"
      onSubmit={event => {
        event.preventDefault();
        run(async () => {
          await onSubmit(value);
          setTyped(latest => (latest === typed ? undefined : latest));
        });
      }}
    >
      <label className="grow">
        <span className="muted">{label}</span>
        <input
          required
          value={value}
          onChange={event => setTyped(event.target.value)}
          {...input}
        />
      </label>
      <button className="button" aria-busy={busy}>
        {action}
      </button>
    </form>
  );
};

export default FieldForm;
