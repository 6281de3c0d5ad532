import type { NavigationAction } from '@react-navigation/native';
import type { ComponentType } from 'react';
import type { z } from 'zod';
import type { EntitiesByType, EntityInput, EntitySummary } from '../../../domain/editor/types';
import type { EntityType } from '../../../services/api/types';
import type { FormItem, ToggleDescriptor } from './fieldDescriptors';

export interface BaseValues {
  published: boolean;
  /** The version that the form was loaded from. The server refuses a save once it is stale. */
  updatedAt?: string;
}

export const PUBLISHED_FIELD: ToggleDescriptor<BaseValues> = {
  kind: 'toggle',
  name: 'published',
  label: 'Published',
};

export interface SubmitOptions {
  /** Called if the editor declines the confirmation that precedes the save. */
  onDecline?: () => void;
}

export interface FormFooterProps {
  /** Undefined until the entity is saved. */
  entityId: string | undefined;
  onSubmit: (options: SubmitOptions) => void;
}

/** Everything that differs between the forms of two entity types. */
export interface FormDefinition<Type extends EntityType, Values extends BaseValues> {
  entityType: Type;
  items: FormItem<Values>[];
  /** Validates the form's values, and converts them to the request body. */
  schema: z.ZodType<EntityInput, Values>;
  createValues: (context: { now: string; defaultTimeZone: string }) => Values;
  loadValues: (entity: EntitiesByType[Type], getReference: (id: string) => EntitySummary) => Values;
  /** Without it, the entity cannot be duplicated. */
  duplicateValues?: (values: Values) => Values;
  /** Merges lists by row after a stale save. Without it, an edited list replaces the latest one. */
  mergeRows?: (baseValues: Values, editedValues: Values, latestValues: Values) => Partial<Values>;
  /** Whether saving `values` over `savedValues` notifies members. */
  isNotifyingChange?: (savedValues: Values, values: Values, now: string) => boolean;
  /** Where a first save leads, if not back. */
  getActionAfterCreate?: (entityId: string) => NavigationAction;
  Footer?: ComponentType<FormFooterProps>;
}
