import { zodResolver } from '@hookform/resolvers/zod';
import { upperFirst } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { showErrorToast, showToast } from '../../../components/states/toasts';
import type { EntityInput, EntitySummary } from '../../../domain/editor/types';
import { ENTITY_NOUNS } from '../../../formatters/editor';
import { usePrompt, type Prompt } from '../../../hooks/usePrompt';
import { useServices } from '../../../hooks/useServices';
import type { EntityType } from '../../../services/api/types';
import { editorApi } from '../../../store/editor/editorApi';
import { getQueryFailure } from '../../../store/editor/getQueryFailure';
import { useDraftOffer, type DraftOffer } from '../parts/useDraftOffer';
import { describeChanges } from './describeChanges';
import { listFields } from './fieldDescriptors';
import type { BaseValues, FormDefinition, SubmitOptions } from './formDefinition';
import { reportSaveFailure } from './formErrors';
import { loadDetailValues, mergeValues } from './formValues';
import type { ConflictPrompt, NotificationPrompt } from './reviewSheets';

interface EntityFormOptions<Values extends BaseValues> {
  definition: FormDefinition<EntityType, Values>;
  /** Undefined for a new entity. */
  summary: EntitySummary | undefined;
  /** The form follows changes to them while it has no edits. */
  loadedValues: Values;
  onSaved: (entityId: string) => void;
}

interface EntityFormState<Values extends BaseValues> {
  form: UseFormReturn<Values, unknown, EntityInput>;
  submitForm: (options?: SubmitOptions) => void;
  unpublishPrompt: Prompt<EntitySummary>;
  notificationPrompt: NotificationPrompt;
  conflictPrompt: ConflictPrompt;
  draftOffer: DraftOffer;
}

export function useEntityForm<Values extends BaseValues>({
  definition,
  summary,
  loadedValues,
  onSaved,
}: EntityFormOptions<Values>): EntityFormState<Values> {
  const { entityType, items, schema, mergeRows, isNotifyingChange } = definition;
  const { clock, generateId } = useServices();
  // A retry after a lost response repeats this id, so the server creates no second entity.
  const [entityId] = useState(() => summary?.id ?? generateId());
  const [saveEntity] = editorApi.useSaveEntityMutation();
  const [fetchDetail] = editorApi.useLazyGetEntityDetailQuery();
  const unpublishPrompt = usePrompt<EntitySummary>();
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

  async function confirmUnpublishing(): Promise<boolean> {
    if (!summary || !baseValuesRef.current.published || form.getValues().published) {
      return true;
    }
    if ((await unpublishPrompt.requestAnswer(summary)) === 'confirm') {
      return true;
    }
    form.setValues(values => ({ ...values, published: true }), { shouldDirty: true });
    return false;
  }

  async function confirmNotification(): Promise<boolean> {
    const now = new Date(clock.getNow()).toISOString();
    if (!isNotifyingChange?.(baseValuesRef.current, form.getValues(), now)) {
      return true;
    }
    const changes = describeChanges(items, baseValuesRef.current, form.getValues());
    return (await notificationPrompt.requestAnswer(changes)) === 'confirm';
  }

  async function resolveConflict(): Promise<void> {
    const { data: detail, error } = await fetchDetail({ entityType, id: entityId });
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
    const editedValues = form.getValues();
    const mergedValues = {
      ...mergeValues(baseValues, editedValues, latestValues),
      ...mergeRows?.(baseValues, editedValues, latestValues),
    };
    baseValuesRef.current = latestValues;
    form.reset(latestValues);
    if (answer === 'merge') {
      form.reset(mergedValues, { keepDefaultValues: true });
      showToast('Combined. Check it, then save again.');
    }
  }

  async function saveInput(input: EntityInput): Promise<void> {
    const { data: entity, error } = await saveEntity({
      entityType,
      id: entityId,
      isNew: !summary,
      input,
    });
    if (error?.code === 'stale_update') {
      await resolveConflict();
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

  function submitForm({ onDecline }: SubmitOptions = {}): void {
    async function confirmAndSave(input: EntityInput): Promise<void> {
      Keyboard.dismiss();
      if ((await confirmUnpublishing()) && (await confirmNotification())) {
        await saveInput(input);
      } else {
        onDecline?.();
      }
    }
    void form.handleSubmit(confirmAndSave, () =>
      showErrorToast('Not saved. Check the marked fields.'),
    )();
  }

  return { form, submitForm, unpublishPrompt, notificationPrompt, conflictPrompt, draftOffer };
}
