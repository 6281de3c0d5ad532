import { zodResolver } from '@hookform/resolvers/zod';
import { Fragment, useEffect, type ReactElement } from 'react';
import { FormProvider, useForm, useFormContext } from 'react-hook-form';
import { FilledButton } from '../../../../components/controls/buttons';
import { BottomBar } from '../../../../components/layout/BottomBar';
import { FormContent } from '../../../../components/layout/FormContent';
import { FormScrollView } from '../../../../components/layout/FormScrollView';
import { LoadErrorState } from '../../../../components/states/errorStates';
import { showErrorToast } from '../../../../components/states/toasts';
import type { EntitySummary } from '../../../../domain/editor/types';
import { ENTITY_NOUNS } from '../../../../formatters/editor';
import { getLoadable } from '../../../../hooks/useEntities';
import { useAppSelector } from '../../../../hooks/useStore';
import { selectNow } from '../../../../store/deviceSlice';
import { editorApi } from '../../../../store/editor/editorApi';
import { getQueryFailure } from '../../../../store/editor/getQueryFailure';
import { artistForm, INLINE_ARTIST_FIELDS, type ArtistValues } from '../definitions/artistForm';
import { INLINE_VENUE_FIELDS, venueForm, type VenueValues } from '../definitions/venueForm';
import { DuplicateWarning } from '../DuplicateWarning';
import type { TextDescriptor } from '../fieldDescriptors';
import { TextInputField, ToggleField } from '../fields/simpleFields';
import { PUBLISHED_FIELD, type BaseValues, type FormDefinition } from '../formDefinition';
import { FormSkeleton } from '../FormSkeleton';
import { reportSaveFailure } from '../formErrors';

export type CreatableType = 'artist' | 'venue';

export interface Creation {
  entityType: CreatableType;
  /** A retry repeats this id, so the server creates no second entity. */
  id: string;
  values: Partial<ArtistValues & VenueValues>;
}

interface CreationHandlers {
  onChoose: (summary: EntitySummary) => void;
  /** Receives what was typed: a sheet that hides unmounts its content. */
  onUnmount: (values: Creation['values']) => void;
}

interface CreationFormProps<Values extends BaseValues> extends CreationHandlers {
  id: string;
  definition: Pick<FormDefinition<CreatableType, Values>, 'entityType' | 'schema'>;
  fields: TextDescriptor<Values>[];
  initialValues: Values;
}

function CreationForm<Values extends BaseValues>({
  id,
  definition: { entityType, schema },
  fields,
  initialValues,
  onChoose,
  onUnmount,
}: CreationFormProps<Values>): ReactElement {
  const form = useForm({ values: initialValues, resolver: zodResolver(schema) });
  const { getValues } = form;
  const [saveEntity] = editorApi.useSaveEntityMutation();
  const [fetchDetail] = editorApi.useLazyGetEntityDetailQuery();

  useEffect(() => {
    return () => onUnmount(getValues());
  }, [getValues, onUnmount]);

  const submitForm = form.handleSubmit(async input => {
    const { data: entity, error: saveError } = await saveEntity({
      entityType,
      id,
      isNew: true,
      input,
    });
    if (saveError) {
      reportSaveFailure(getQueryFailure(saveError), fields, form.setError);
      return;
    }
    const { data: detail, error } = await fetchDetail({ entityType, id: entity.id });
    if (detail) {
      onChoose(detail.summary);
    } else if (error) {
      showErrorToast(getQueryFailure(error).message);
    }
  });

  return (
    <FormProvider {...form}>
      <FormScrollView>
        <FormContent $gap={16}>
          {fields.map(descriptor => (
            <Fragment key={descriptor.name}>
              <TextInputField descriptor={descriptor} />
              <DuplicateWarning descriptor={descriptor} actionLabel="Use" onChoose={onChoose} />
            </Fragment>
          ))}
          <ToggleField descriptor={PUBLISHED_FIELD} />
        </FormContent>
      </FormScrollView>
      <BottomBar>
        <FilledButton
          label={`Create ${ENTITY_NOUNS[entityType].singular}`}
          isBusy={form.formState.isSubmitting}
          onPress={() => void submitForm()}
        />
      </BottomBar>
    </FormProvider>
  );
}

/** Creates an entity from a picker. Its `published` defaults to that of the surrounding form. */
export function InlineCreateForm({
  entityType,
  values,
  ...formProps
}: Creation & CreationHandlers): ReactElement {
  const now = useAppSelector(selectNow);
  const published = useFormContext<BaseValues>().getValues('published');
  const overview = getLoadable(editorApi.useGetEditorOverviewQuery(undefined));
  if (overview.status !== 'ready') {
    return overview.status === 'loading' ? (
      <FormSkeleton />
    ) : (
      <LoadErrorState subject="the form" onRetry={overview.retry} />
    );
  }

  const context = { now, defaultTimeZone: overview.entity.defaultTimeZone };
  return entityType === 'artist' ? (
    <CreationForm
      {...formProps}
      definition={artistForm}
      fields={INLINE_ARTIST_FIELDS}
      initialValues={{ ...artistForm.createValues(context), published, ...values }}
    />
  ) : (
    <CreationForm
      {...formProps}
      definition={venueForm}
      fields={INLINE_VENUE_FIELDS}
      initialValues={{ ...venueForm.createValues(context), published, ...values }}
    />
  );
}
