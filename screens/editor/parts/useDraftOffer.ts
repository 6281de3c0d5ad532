import { showErrorToast, showToast } from '../../../components/states/toasts';
import type { EntityKey } from '../../../domain/editor/types';
import { formatCount } from '../../../formatters/text';
import { usePrompt, type Prompt } from '../../../hooks/usePrompt';
import type { EntityReference, EntityType } from '../../../services/api/types';
import { editorApi } from '../../../store/editor/editorApi';
import { getQueryFailure } from '../../../store/editor/getQueryFailure';

export interface DraftOffer {
  prompt: Prompt<{ entityType: EntityType; drafts: EntityReference[] }>;
  /** Offers to publish the drafts that hide the entity or a part of it, if there are any. */
  offerDrafts: (key: EntityKey) => Promise<void>;
}

/** Render a `DraftOfferSheet` with the returned `prompt`. */
export function useDraftOffer(): DraftOffer {
  const prompt: DraftOffer['prompt'] = usePrompt();
  const [fetchDrafts] = editorApi.useLazyGetBlockingDraftsQuery();
  const [publishDrafts] = editorApi.usePublishDraftsMutation();

  async function offerDrafts({ entityType, id }: EntityKey): Promise<void> {
    const { data: drafts = [], error: fetchError } = await fetchDrafts({ entityType, id });
    if (fetchError) {
      showErrorToast(getQueryFailure(fetchError).message);
      return;
    }
    if (drafts.length === 0 || (await prompt.requestAnswer({ entityType, drafts })) === 'cancel') {
      return;
    }
    const { error } = await publishDrafts(drafts.map(draft => draft.id));
    if (error) {
      showErrorToast(getQueryFailure(error).message);
    } else {
      showToast(`Published ${formatCount(drafts.length, 'draft')}`);
    }
  }

  return { prompt, offerDrafts };
}
