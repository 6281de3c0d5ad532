import { invariant, isEqualWith, isPlainObject, pickBy } from 'es-toolkit';
import { get } from 'react-hook-form';
import type { EntityDetail } from '../../../domain/editor/types';
import type { EntityType } from '../../../services/api/types';
import type { BaseValues, FormDefinition } from './formDefinition';

export function loadDetailValues<Values extends BaseValues>(
  definition: FormDefinition<EntityType, Values>,
  { entity, references }: EntityDetail,
): Values {
  const referencesById = new Map(references.map(summary => [summary.id, summary]));
  return definition.loadValues(entity, id => {
    const summary = referencesById.get(id);
    invariant(summary, `The detail of entity ${entity.id} has no reference with id ${id}`);
    return summary;
  });
}

/** Compares form values deeply, but references by id: an edit to an artist is none to its album. */
export function isSameValue(first: unknown, second: unknown): boolean {
  return isEqualWith(first, second, (firstPart: unknown, secondPart: unknown) =>
    isPlainObject(firstPart) && isPlainObject(secondPart) && 'entityType' in firstPart
      ? firstPart.id === secondPart.id
      : undefined,
  );
}

/** Returns `latestValues` with each field in which `editedValues` differs from `baseValues`. */
export function mergeValues<Values extends BaseValues>(
  baseValues: Values,
  editedValues: Values,
  latestValues: Values,
): Values {
  return {
    ...latestValues,
    ...pickBy(editedValues, (value, name) => !isSameValue(value, get(baseValues, name))),
  };
}
