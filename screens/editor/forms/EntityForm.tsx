import { CommonActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { FilledButton } from '../../../components/controls/buttons';
import { IconButton } from '../../../components/controls/IconButton';
import { BottomBar } from '../../../components/layout/BottomBar';
import { StackHeader } from '../../../components/layout/headers';
import { KeyboardScreen } from '../../../components/layout/KeyboardScreen';
import { DiscardEditsGuard } from '../../../components/sheets/DiscardEditsGuard';
import { WarningCard } from '../../../components/states/WarningCard';
import type { EntitySummary } from '../../../domain/editor/types';
import { ENTITY_NOUNS, formatHiddenReason } from '../../../formatters/editor';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { EntityType } from '../../../services/api/types';
import { WrappingRow } from '../../../theme/primitives';
import { DraftOfferSheet } from '../parts/DraftOfferSheet';
import { UnpublishSheet } from '../parts/UnpublishSheet';
import { useExit } from '../parts/useExit';
import { DeleteButton } from './DeleteButton';
import { ToggleField } from './fields/simpleFields';
import { useIsUploadingImage } from './fields/useImageUpload';
import { FormBody } from './FormBody';
import { PUBLISHED_FIELD, type BaseValues, type FormDefinition } from './formDefinition';
import { ConflictSheet, NotificationReviewSheet } from './reviewSheets';
import { useEntityForm } from './useEntityForm';

interface EntityFormProps<Values extends BaseValues> {
  definition: FormDefinition<EntityType, Values>;
  loadedValues: Values;
  /** The saved entity. Undefined for a new one. */
  summary?: EntitySummary;
}

export function EntityForm<Values extends BaseValues>({
  definition,
  loadedValues,
  summary,
}: EntityFormProps<Values>): ReactElement {
  const { entityType, items, duplicateValues, getActionAfterCreate, Footer } = definition;
  const noun = ENTITY_NOUNS[entityType].singular;
  const hiddenReason = summary ? formatHiddenReason(summary) : null;
  const navigation = useAppNavigation();
  const isUploadingImage = useIsUploadingImage();
  const { isExiting, exitScreen } = useExit();
  const { form, submitForm, unpublishPrompt, notificationPrompt, conflictPrompt, draftOffer } =
    useEntityForm({
      definition,
      summary,
      loadedValues,
      onSaved: entityId =>
        exitScreen(
          !summary && getActionAfterCreate
            ? getActionAfterCreate(entityId)
            : CommonActions.goBack(),
        ),
    });
  const { isDirty, isSubmitting } = form.formState;

  return (
    <FormProvider {...form}>
      <KeyboardScreen>
        <StackHeader title={`${summary ? 'Edit' : 'New'} ${noun}`}>
          {summary && duplicateValues && (
            <IconButton
              icon="content-copy"
              label={`Duplicate ${noun}`}
              onPress={() =>
                navigation.replace('EditorForm', { entityType, duplicateOfId: summary.id })
              }
            />
          )}
          {summary && (
            <DeleteButton summary={summary} onDeleted={() => exitScreen(CommonActions.goBack())} />
          )}
        </StackHeader>
        <FormBody
          items={items}
          editedSummary={summary}
          isDisabled={isSubmitting}
          header={
            summary &&
            hiddenReason !== null && (
              <WarningCard
                icon="eye-off-outline"
                title={hiddenReason}
                action={{
                  label: 'Review drafts',
                  onPress: () => void draftOffer.offerDrafts(summary),
                }}
              />
            )
          }
          footer={Footer && <Footer entityId={summary?.id} onSubmit={submitForm} />}
        />
        <BottomBar>
          <WrappingRow $gap={8} style={{ justifyContent: 'space-between' }}>
            <ToggleField descriptor={PUBLISHED_FIELD} />
            <FilledButton
              label={isUploadingImage ? 'Uploading' : `Save ${noun}`}
              isBusy={isSubmitting || isExiting || isUploadingImage}
              onPress={() => submitForm()}
            />
          </WrappingRow>
        </BottomBar>
        <UnpublishSheet prompt={unpublishPrompt} />
        <NotificationReviewSheet prompt={notificationPrompt} />
        <ConflictSheet prompt={conflictPrompt} />
        <DraftOfferSheet prompt={draftOffer.prompt} />
        <DiscardEditsGuard hasEdits={(isDirty || isUploadingImage) && !isExiting} />
      </KeyboardScreen>
    </FormProvider>
  );
}
