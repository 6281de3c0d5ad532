export interface Option<Value> {
  value: Value;
  label: string;
}

/** The props of a control that chooses one of `options`. */
export interface ChoiceProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function createOptions<Value extends string>(
  labelsByValue: Record<Value, string>,
): Option<Value>[] {
  return (Object.keys(labelsByValue) as Value[]).map(value => ({
    value,
    label: labelsByValue[value],
  }));
}
