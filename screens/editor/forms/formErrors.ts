import type { FieldValues, UseFormSetError } from 'react-hook-form';
import { showErrorToast } from '../../../components/states/toasts';
import type { ApiFailure } from '../../../services/api/apiError';
import type { FieldDescriptor } from './fieldDescriptors';

/** Returns the innermost of `fields` and their row fields that contains the server's `apiPath`. */
export function findFieldByApiPath<Values extends FieldValues>(
  fields: FieldDescriptor<Values>[],
  apiPath: string,
): FieldDescriptor<Values> | undefined {
  const field = fields.find(candidate => {
    const apiName = candidate.kind === 'rows' ? undefined : candidate.apiName;
    return `${apiPath}.`.startsWith(`${apiName ?? candidate.name}.`);
  });
  if (field?.kind !== 'rows') {
    return field;
  }
  const rowIndex = Number(apiPath.split('.')[1]);
  return findFieldByApiPath(field.getRowFields(rowIndex), apiPath) ?? field;
}

/** Shows the message of `failure`, and puts each of its `fieldErrors` beside its field. */
export function reportSaveFailure<Values extends FieldValues>(
  { message, fieldErrors = {} }: ApiFailure,
  fields: FieldDescriptor<Values>[],
  setError: UseFormSetError<Values>,
): void {
  showErrorToast(`Not saved. ${message}`);
  for (const [apiPath, fieldMessage] of Object.entries(fieldErrors)) {
    const field = findFieldByApiPath(fields, apiPath);
    if (field) {
      setError(field.name, { type: 'server', message: fieldMessage });
    }
  }
}
