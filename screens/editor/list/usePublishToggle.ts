import { showErrorToast, showToast } from '../../../components/states/toasts';
import type { EntitySummary } from '../../../domain/editor/types';
import { usePrompt, type Prompt } from '../../../hooks/usePrompt';
import { editorApi } from '../../../store/editor/editorApi';
import { getQueryFailure } from '../../../store/editor/getQueryFailure';
import { useDraftOffer, type DraftOffer } from '../parts/useDraftOffer';

interface PublishToggle {
  togglePublished: (summary: EntitySummary) => Promise<void>;
  /** The entity whose request is running. */
  pendingId: string | undefined;
  unpublishPrompt: Prompt<EntitySummary>;
  draftPrompt: DraftOffer['prompt'];
}

export function usePublishToggle(): PublishToggle {
  const [setPublished, { isLoading, originalArgs }] = editorApi.useSetPublishedMutation();
  const unpublishPrompt = usePrompt<EntitySummary>();
  const { prompt: draftPrompt, offerDrafts } = useDraftOffer();

  async function togglePublished(summary: EntitySummary): Promise<void> {
    const { entityType, id, title } = summary;
    const published = !summary.published;
    if (!published && (await unpublishPrompt.requestAnswer(summary)) === 'cancel') {
      return;
    }
    const { error } = await setPublished({ entityType, id, published });
    if (error) {
      showErrorToast(getQueryFailure(error).message);
      return;
    }
    showToast(published ? `Published “${title}”` : `“${title}” is a draft again`);
    if (published) {
      await offerDrafts(summary);
    }
  }

  return {
    togglePublished,
    pendingId: isLoading ? originalArgs?.id : undefined,
    unpublishPrompt,
    draftPrompt,
  };
}
