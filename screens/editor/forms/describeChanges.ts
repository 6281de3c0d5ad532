import { differenceBy } from 'es-toolkit';
import { get, type FieldValues } from 'react-hook-form';
import { formatFullDate } from '../../../formatters/dates';
import { formatZonedDateTime, formatZonedTimeRange } from '../../../formatters/editor';
import { joinDetails } from '../../../formatters/text';
import {
  listFields,
  type BaseDescriptor,
  type FieldDescriptor,
  type FormItem,
  type RowsDescriptor,
  type RowSummary,
  type ValueDescriptor,
} from './fieldDescriptors';
import { PUBLISHED_FIELD, type BaseValues } from './formDefinition';
import { isSameValue } from './formValues';

const MAX_LISTED_ROW_COUNT = 10;

/** Both line lists are empty if the change is not visible in text, as for a replaced image. */
export interface FieldChange {
  label: string;
  oldLines: string[];
  newLines: string[];
}

export function formatRowDetail({ schedule, detail }: RowSummary): string {
  return joinDetails(schedule && formatZonedTimeRange(schedule, schedule.timeZone), detail);
}

function getFieldValue<Values extends FieldValues, Value>(
  descriptor: BaseDescriptor<Values, Value>,
  values: Values,
): Value {
  return get<Values, Value>(values, descriptor.name);
}

function formatFieldValue<Values extends FieldValues>(
  field: ValueDescriptor<Values>,
  values: Values,
): string | null | undefined {
  switch (field.kind) {
    case 'text':
      return getFieldValue(field, values).trim();
    case 'choice':
      return field.options.find(option => option.value === getFieldValue(field, values))?.label;
    case 'toggle':
      return getFieldValue(field, values) ? 'Yes' : 'No';
    case 'date':
      return formatFullDate(getFieldValue(field, values));
    case 'dateTime': {
      const instant = getFieldValue(field, values);
      return instant && formatZonedDateTime(instant, field.getTimeZone(values));
    }
    case 'image':
      return getFieldValue(field, values) && 'An image';
    case 'reference':
      return getFieldValue(field, values)?.title;
    case 'referenceList':
      return getFieldValue(field, values)
        .map(summary => summary.title)
        .join(', ');
  }
}

/** Returns a line for each row of `values` that `otherValues` lacks. */
function listUniqueRows<Values extends FieldValues>(
  field: RowsDescriptor<Values>,
  values: Values,
  otherValues: Values,
): string[] {
  const rows = differenceBy(field.summarizeRows(values), field.summarizeRows(otherValues), row =>
    JSON.stringify([row.title, row.detail, row.schedule]),
  );
  const lines = rows
    .slice(0, MAX_LISTED_ROW_COUNT)
    .map(row => joinDetails(row.title, formatRowDetail(row)));
  return rows.length > lines.length ? [...lines, `and ${rows.length - lines.length} more`] : lines;
}

/** Returns the lines that `values` has for `field` and `otherValues` does not. */
function listUniqueLines<Values extends FieldValues>(
  field: FieldDescriptor<Values>,
  values: Values,
  otherValues: Values,
): string[] {
  if (field.kind === 'rows') {
    return listUniqueRows(field, values, otherValues);
  }
  const text = formatFieldValue(field, values);
  return text && text !== formatFieldValue(field, otherValues) ? [text] : [];
}

function describeFieldChanges<Values extends FieldValues>(
  fields: FieldDescriptor<Values>[],
  oldValues: Values,
  newValues: Values,
): FieldChange[] {
  return fields
    .filter(({ name }) => !isSameValue(get(oldValues, name), get(newValues, name)))
    .map(field => ({
      label: field.label,
      oldLines: listUniqueLines(field, oldValues, newValues),
      newLines: listUniqueLines(field, newValues, oldValues),
    }));
}

export function describeChanges<Values extends BaseValues>(
  items: FormItem<Values>[],
  oldValues: Values,
  newValues: Values,
): FieldChange[] {
  return [
    ...describeFieldChanges<BaseValues>([PUBLISHED_FIELD], oldValues, newValues),
    ...describeFieldChanges(listFields(items), oldValues, newValues),
  ];
}
