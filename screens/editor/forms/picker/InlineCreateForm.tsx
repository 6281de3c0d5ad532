import { zodResolver } from '@hookform/resolvers/zod';
import { Fragment, type ReactElement } from 'react';
import { FormProvider, useForm, useFormContext } from 'react-hook-form';
import { ScrollView } from 'react-native';
import { FilledButton } from '../../../../components/controls/buttons';
import { BottomSpacer } from '../../../../components/layout/BottomBar';
import { LoadErrorState } from '../../../../components/states/commonStates';
import { showErrorToast } from '../../../../components/states/toasts';
import type { EntitySummary } from '../../../../domain/editor/types';
import { ENTITY_NOUNS } from '../../../../formatters/editor';
import { toLoadable } from '../../../../hooks/useEntities';
import { useAppSelector } from '../../../../hooks/useStore';
import { selectNow } from '../../../../store/deviceSlice';
import { editorApi } from '../../../../store/editor/editorApi';
import { getQueryFailure } from '../../../../store/editor/getQueryFailure';
import { Inset } from '../../../../theme/primitives';
import { artistForm, ESSENTIAL_ARTIST_FIELDS } from '../definitions/artistForm';
import { ESSENTIAL_VENUE_FIELDS, venueForm } from '../definitions/venueForm';
import { DuplicateWarning } from '../DuplicateWarning';
import type { TextDescriptor } from '../fieldDescriptors';
import { TextInputField, ToggleField } from '../fields/simpleFields';
import { PUBLISHED_FIELD, type BaseValues, type FormDefinition } from '../formDefinition';
import { FormSkeleton } from '../FormSkeleton';
import { reportSaveFailure } from '../formErrors';

type CreatableType = 'artist' | 'venue';

export interface CreationRequest {
  entityType: CreatableType;
  name: string;
}

interface InlineCreateFormProps extends CreationRequest {
  onChoose: (summary: EntitySummary) => void;
}

interface EssentialFormProps<Values extends BaseValues> {
  definition: Pick<FormDefinition<CreatableType, Values>, 'entityType' | 'schema'>;
  fields: TextDescriptor<Values>[];
  initialValues: Values;
  onChoose: InlineCreateFormProps['onChoose'];
}

function EssentialForm<Values extends BaseValues>({
  definition: { entityType, schema },
  fields,
  initialValues,
  onChoose,
}: EssentialFormProps<Values>): ReactElement {
  const form = useForm({ values: initialValues, resolver: zodResolver(schema) });
  const [saveEntity, { data: savedEntity }] = editorApi.useSaveEntityMutation();
  const [fetchDetail] = editorApi.useLazyGetEntityDetailQuery();

  const submitForm = form.handleSubmit(async input => {
    // With the id, a retry after a failed `fetchDetail` creates no second entity.
    const saveResult = await saveEntity({ entityType, id: savedEntity?.id, input });
    if (saveResult.error) {
      reportSaveFailure(getQueryFailure(saveResult.error), fields, form.setError);
      return;
    }
    const { data: detail, error } = await fetchDetail({ entityType, id: saveResult.data.id });
    if (detail) {
      onChoose(detail.summary);
    } else if (error) {
      showErrorToast(getQueryFailure(error).message);
    }
  });

  return (
    <FormProvider {...form}>
      <Inset $gap={16}>
        {fields.map(descriptor => (
          <Fragment key={descriptor.name}>
            <TextInputField descriptor={descriptor} />
            <DuplicateWarning descriptor={descriptor} actionLabel="Use" onChoose={onChoose} />
          </Fragment>
        ))}
        <ToggleField descriptor={PUBLISHED_FIELD} />

        <FilledButton
          label={`Create ${ENTITY_NOUNS[entityType].singular}`}
          isBusy={form.formState.isSubmitting}
          onPress={() => void submitForm()}
        />
      </Inset>
    </FormProvider>
  );
}

/** Creates an entity from a picker. It starts out as published as the form that the picker is in. */
export function InlineCreateForm({
  entityType,
  name,
  onChoose,
}: InlineCreateFormProps): ReactElement {
  const now = useAppSelector(selectNow);
  const published = useFormContext<BaseValues>().getValues('published');
  const overview = toLoadable(editorApi.useGetEditorOverviewQuery(undefined));
  if (overview.status !== 'ready') {
    return overview.status === 'loading' ? (
      <FormSkeleton />
    ) : (
      <LoadErrorState subject="the form" onRetry={overview.retry} />
    );
  }

  const context = { now, defaultTimeZone: overview.entity.defaultTimeZone };
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      {entityType === 'artist' ? (
        <EssentialForm
          onChoose={onChoose}
          definition={artistForm}
          fields={ESSENTIAL_ARTIST_FIELDS}
          initialValues={{ ...artistForm.createValues(context), name, published }}
        />
      ) : (
        <EssentialForm
          onChoose={onChoose}
          definition={venueForm}
          fields={ESSENTIAL_VENUE_FIELDS}
          initialValues={{ ...venueForm.createValues(context), name, published }}
        />
      )}
      <BottomSpacer />
    </ScrollView>
  );
}
