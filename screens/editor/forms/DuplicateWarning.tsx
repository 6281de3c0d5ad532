import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useFormContext, useWatch, type FieldValues } from 'react-hook-form';
import { TextButton } from '../../../components/controls/buttons';
import { WarningCard } from '../../../components/states/WarningCard';
import { findDuplicates } from '../../../domain/editor/findDuplicates';
import type { EntitySummary } from '../../../domain/editor/types';
import { ENTITY_NOUNS } from '../../../formatters/editor';
import { joinDetails } from '../../../formatters/text';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { editorApi } from '../../../store/editor/editorApi';
import { AppText } from '../../../theme/AppText';
import { Fill, Row } from '../../../theme/primitives';
import { SummaryArtwork } from '../parts/SummaryArtwork';
import type { TextDescriptor } from './fieldDescriptors';

interface DuplicateWarningProps<Values extends FieldValues> {
  descriptor: TextDescriptor<Values>;
  /** The entity being edited. Its saved name raises no warning. */
  editedSummary?: EntitySummary;
  /** The verb for `onChoose`. */
  actionLabel: string;
  onChoose: (duplicate: EntitySummary) => void;
}

/** Lists existing entities named like the text of `descriptor`, if it has a `duplicateType`. */
export function DuplicateWarning<Values extends FieldValues>({
  descriptor: { name, duplicateType },
  editedSummary,
  actionLabel,
  onChoose,
}: DuplicateWarningProps<Values>): ReactElement | null {
  const { control } = useFormContext<Values>();
  const text: string = useWatch({ control, name });
  const title = useDebouncedValue(text.trim());
  const isChecked = duplicateType !== undefined && title !== '' && title !== editedSummary?.title;
  const { data: candidates = [] } = editorApi.useGetSimilarSummariesQuery(
    isChecked ? { entityType: duplicateType, title } : skipToken,
  );
  const duplicates = findDuplicates(
    title,
    candidates.filter(candidate => candidate.id !== editedSummary?.id),
  );
  if (!isChecked || duplicates.length === 0) {
    return null;
  }

  return (
    <WarningCard
      role="alert"
      title={`This ${ENTITY_NOUNS[duplicateType].singular} may already be in the guide`}
    >
      {duplicates.map(duplicate => (
        <Row key={duplicate.id} $gap={8} style={{ alignSelf: 'stretch' }}>
          <SummaryArtwork summary={duplicate} width={28} />
          <Fill>
            <AppText variant="caption" numberOfLines={2}>
              {joinDetails(duplicate.title, duplicate.subtitle, !duplicate.published && 'Draft')}
            </AppText>
          </Fill>
          <TextButton
            label={actionLabel}
            aria-label={`${actionLabel} ${duplicate.title}`}
            color="warning"
            onPress={() => onChoose(duplicate)}
          />
        </Row>
      ))}
    </WarningCard>
  );
}
