import { zodResolver } from '@hookform/resolvers/zod';
import { upperFirst } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { showErrorToast, showToast } from '../../../components/states/toasts';
import type { EntityInput } from '../../../domain/editor/types';
import { ENTITY_NOUNS } from '../../../formatters/editor';
import { useServices } from '../../../hooks/useServices';
import type { EntityType } from '../../../services/api/types';
import { editorApi } from '../../../store/editor/editorApi';
import { getQueryFailure } from '../../../store/editor/getQueryFailure';
import { useDraftOffer, type DraftOffer } from '../parts/useDraftOffer';
import { usePrompt } from '../parts/usePrompt';
import { describeChanges } from './describeChanges';
import { listFields } from './fieldDescriptors';
import type { BaseValues, FormDefinition } from './formDefinition';
import { reportSaveFailure } from './formErrors';
import { loadDetailValues, mergeValues } from './formValues';
import type { ConflictPrompt, NotificationPrompt } from './reviewSheets';

interface EntityFormOptions<Values extends BaseValues> {
  definition: FormDefinition<EntityType, Values>;
  /** Undefined for a new entity. */
  entityId: string | undefined;
  /** The form follows changes to them while it has no edits. */
  loadedValues: Values;
  onSaved: (entityId: string) => void;
}

interface EntityFormState<Values extends BaseValues> {
  form: UseFormReturn<Values, unknown, EntityInput>;
  submitForm: () => void;
  notificationPrompt: NotificationPrompt;
  conflictPrompt: ConflictPrompt;
  draftOffer: DraftOffer;
}

export function useEntityForm<Values extends BaseValues>({
  definition,
  entityId,
  loadedValues,
  onSaved,
}: EntityFormOptions<Values>): EntityFormState<Values> {
  const { entityType, items, schema, isNotifyingChange } = definition;
  const { clock } = useServices();
  const [saveEntity] = editorApi.useSaveEntityMutation();
  const [fetchDetail] = editorApi.useLazyGetEntityDetailQuery();
  const notificationPrompt: NotificationPrompt = usePrompt();
  const conflictPrompt: ConflictPrompt = usePrompt();
  const draftOffer = useDraftOffer();

  const [initialValues] = useState(loadedValues);
  const form = useForm({ values: initialValues, resolver: zodResolver(schema) });
  const { isDirty } = form.formState;
  // The saved version that the edits are based on.
  const baseValuesRef = useRef(loadedValues);

  useEffect(() => {
    if (!isDirty && baseValuesRef.current !== loadedValues) {
      baseValuesRef.current = loadedValues;
      form.reset(loadedValues);
    }
  }, [form, isDirty, loadedValues]);

  async function confirmNotification(): Promise<boolean> {
    const now = new Date(clock.getNow()).toISOString();
    if (!isNotifyingChange?.(baseValuesRef.current, form.getValues(), now)) {
      return true;
    }
    const changes = describeChanges(items, baseValuesRef.current, form.getValues());
    return (await notificationPrompt.requestAnswer(changes)) === 'confirm';
  }

  async function resolveConflict(id: string): Promise<void> {
    const { data: detail, error } = await fetchDetail({ entityType, id });
    if (error || !detail) {
      showErrorToast('Not saved. This changed while you were editing. Save again to see how.');
      return;
    }
    const baseValues = baseValuesRef.current;
    const latestValues = loadDetailValues(definition, detail);
    const answer = await conflictPrompt.requestAnswer(
      describeChanges(items, baseValues, latestValues),
    );
    if (answer === 'cancel') {
      return;
    }
    const mergedValues = mergeValues(baseValues, form.getValues(), latestValues);
    baseValuesRef.current = latestValues;
    form.reset(latestValues);
    if (answer === 'merge') {
      form.reset(mergedValues, { keepDefaultValues: true });
      showToast('Combined. Check it, then save again.');
    }
  }

  async function saveInput(input: EntityInput): Promise<void> {
    if (!(await confirmNotification())) {
      return;
    }
    const { data: entity, error } = await saveEntity({ entityType, id: entityId, input });
    if (entityId && error?.code === 'stale_update') {
      await resolveConflict(entityId);
    } else if (error) {
      reportSaveFailure(getQueryFailure(error), listFields(items), form.setError);
    } else {
      const noun = upperFirst(ENTITY_NOUNS[entityType].singular);
      showToast(entity.published ? `${noun} saved` : `${noun} saved as a draft`);
      if (entity.published && !baseValuesRef.current.published) {
        await draftOffer.offerDrafts({ entityType, id: entity.id });
      }
      onSaved(entity.id);
    }
  }

  function submitForm(): void {
    void form.handleSubmit(saveInput, () =>
      showErrorToast('Not saved. Check the marked fields.'),
    )();
  }

  return { form, submitForm, notificationPrompt, conflictPrompt, draftOffer };
}
