import Button from './Button';

interface Props<Value extends string> {
  label: string;
  options: Record<Value, string>;
  value: NoInfer<Value>;
  onChoose(value: Value): unknown;
}

const Choice = <Value extends string>({
  label,
  options,
  value,
  onChoose,
}: Props<Value>) => (
  <div role="group" aria-label={label} className="choice">
    {(Object.keys(options) as Value[]).map(option => (
      <Button
        key={option}
        className="option"
        aria-pressed={option === value}
        onPress={() => onChoose(option)}
      >
        {options[option]}
      </Button>
    ))}
  </div>
);

export default Choice;
