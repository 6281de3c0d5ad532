import type { ComponentType } from 'react';
import type {
  FieldArray,
  FieldArrayPath,
  FieldPath,
  FieldPathByValue,
  FieldValues,
} from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import type { Option } from '../../../components/controls/choices';
import type { EntitySummary, PasteResult, SimilarQuery } from '../../../domain/editor/types';
import type { WallClock } from '../../../domain/editor/wallClock';
import type { TimeRange } from '../../../domain/performances';
import type { EntityType } from '../../../services/api/types';

/** A field that holds one `Value` of a form with `Values`. */
export interface BaseDescriptor<Values extends FieldValues, Value> {
  name: FieldPathByValue<Values, Value>;
  label: string;
  hint?: string;
  /** The field's path in the server's `fieldErrors`, if it is not `name`. */
  apiName?: string;
  /** Returns the other values that change with this field. `values` are from before the change. */
  deriveValues?: (value: Value, values: Values) => Partial<Values>;
}

export interface TextDescriptor<Values extends FieldValues> extends BaseDescriptor<Values, string> {
  kind: 'text';
  inputProps?: TextInputProps;
  /** Warns when an entity of this type has a similar name. */
  duplicateType?: SimilarQuery['entityType'];
}

export interface ChoiceDescriptor<Values extends FieldValues> extends BaseDescriptor<
  Values,
  string
> {
  kind: 'choice';
  options: Option<string>[];
}

export interface ToggleDescriptor<Values extends FieldValues> extends BaseDescriptor<
  Values,
  boolean
> {
  kind: 'toggle';
}

export interface DateDescriptor<Values extends FieldValues> extends BaseDescriptor<Values, string> {
  kind: 'date';
}

/** Holds an instant, which is entered and shown in the zone that `getTimeZone` returns. */
export interface DateTimeDescriptor<Values extends FieldValues> extends BaseDescriptor<
  Values,
  string | null
> {
  kind: 'dateTime';
  getTimeZone: (values: Values) => string;
  /** A change of time alone stays in the 24 hours from this start, and so can cross midnight. */
  getDayStart?: (values: Values) => WallClock;
  initialMode?: keyof WallClock;
  isOptional?: boolean;
}

export interface ImageDescriptor<Values extends FieldValues> extends BaseDescriptor<
  Values,
  string | null
> {
  kind: 'image';
}

export interface ReferenceDescriptor<Values extends FieldValues> extends BaseDescriptor<
  Values,
  EntitySummary | null
> {
  kind: 'reference';
  entityType: EntityType;
  isOptional?: boolean;
}

export interface ReferenceListDescriptor<Values extends FieldValues> extends BaseDescriptor<
  Values,
  EntitySummary[]
> {
  kind: 'referenceList';
  entityTypes: [EntityType, ...EntityType[]];
}

export type ValueDescriptor<Values extends FieldValues> =
  | TextDescriptor<Values>
  | ChoiceDescriptor<Values>
  | ToggleDescriptor<Values>
  | DateDescriptor<Values>
  | DateTimeDescriptor<Values>
  | ImageDescriptor<Values>
  | ReferenceDescriptor<Values>
  | ReferenceListDescriptor<Values>;

/** What a collapsed row shows. */
export interface RowSummary {
  title: string;
  detail?: string;
  /** Left unformatted, so that a long list formats only the rows that it renders. */
  schedule?: TimeRange & { timeZone: string };
  warning?: string;
}

export interface RowsDescriptor<Values extends FieldValues> {
  kind: 'rows';
  name: FieldArrayPath<Values> & FieldPath<Values>;
  label: string;
  /** Such as "track". */
  rowNoun: string;
  maxRowCount: number;
  getRowFields: (index: number) => ValueDescriptor<Values>[];
  summarizeRows: (values: Values) => RowSummary[];
  createRow: (values: Values) => FieldArray<Values>;
  /** Replaces the plain swap of the row at `index` with the one above it. */
  moveRowUp?: (values: Values, index: number) => Partial<Values>;
  paste?: { placeholder: string; parseText: (text: string) => PasteResult<FieldArray<Values>> };
}

export type FieldDescriptor<Values extends FieldValues> =
  ValueDescriptor<Values> | RowsDescriptor<Values>;

/** One line of a form: a field, fields side by side, or a component that reads the form's context. */
export type FormItem<Values extends FieldValues> =
  | FieldDescriptor<Values>
  | { kind: 'group'; fields: ValueDescriptor<Values>[] }
  | { kind: 'component'; Component: ComponentType };

export function listFields<Values extends FieldValues>(
  items: FormItem<Values>[],
): FieldDescriptor<Values>[] {
  return items
    .filter(item => item.kind !== 'component')
    .flatMap<FieldDescriptor<Values>>(item => (item.kind === 'group' ? item.fields : item));
}

export const URL_INPUT_PROPS: TextInputProps = {
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
  placeholder: 'https://',
};

export const NAME_INPUT_PROPS: TextInputProps = { autoCapitalize: 'words', autoCorrect: false };

/** The decimal keypad has no minus sign or colon on iOS. */
export const NUMBER_INPUT_PROPS: TextInputProps = {
  keyboardType: 'numbers-and-punctuation',
  autoCorrect: false,
};
