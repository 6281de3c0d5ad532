import { uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { DetailRow } from '../../../components/lists/DetailRow';
import { ENTITY_NOUNS, formatNameList } from '../../../formatters/editor';
import { formatCount } from '../../../formatters/text';
import { PromptSheet } from './PromptSheet';
import type { DraftOffer } from './useDraftOffer';

export function DraftOfferSheet({ prompt }: Pick<DraftOffer, 'prompt'>): ReactElement | null {
  if (!prompt.content) {
    return null;
  }
  const { entityType, drafts } = prompt.content;
  return (
    <PromptSheet
      {...prompt.sheetProps}
      title="Publish its drafts too?"
      subtitle={`Fans can’t see all of this ${ENTITY_NOUNS[entityType].singular} until you do.`}
      primaryAction={{
        label: `Publish ${formatCount(drafts.length, 'draft')}`,
        onPress: () => prompt.submitAnswer('confirm'),
      }}
      secondaryAction={{ label: 'Not now', onPress: () => prompt.submitAnswer('cancel') }}
    >
      {uniq(drafts.map(draft => draft.entityType)).map(draftType => {
        const titles = drafts
          .filter(draft => draft.entityType === draftType)
          .map(draft => draft.title);
        const isFestivalDay = entityType === 'festival' && draftType === 'performance';
        const noun = isFestivalDay ? 'day' : ENTITY_NOUNS[draftType].singular;
        return (
          <DetailRow
            key={draftType}
            label={formatCount(titles.length, noun)}
            value={formatNameList(titles)}
          />
        );
      })}
    </PromptSheet>
  );
}
