/** One of a few options, named as a group for screen readers. */
export interface ChoiceProps<Value extends string> {
  label: string;
  options: readonly Value[];
  nameOf(option: Value): string;
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
}
