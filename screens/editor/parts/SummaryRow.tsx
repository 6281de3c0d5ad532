import type { ReactElement, ReactNode } from 'react';
import { Badge } from '../../../components/controls/Badge';
import { MediaRow } from '../../../components/lists/MediaRow';
import type { EntitySummary } from '../../../domain/editor/types';
import { formatSummaryDate } from '../../../formatters/editor';
import { AppText } from '../../../theme/AppText';
import { SummaryArtwork } from './SummaryArtwork';

export const SUMMARY_ARTWORK_SIZE = 52;

interface SummaryRowProps {
  summary: EntitySummary;
  trailing?: ReactNode;
  onPress: () => void;
}

export function SummaryRow({ summary, trailing, onPress }: SummaryRowProps): ReactElement {
  const dateText = formatSummaryDate(summary);
  return (
    <MediaRow
      artwork={<SummaryArtwork summary={summary} width={SUMMARY_ARTWORK_SIZE} />}
      overline={
        <>
          {dateText !== null && (
            <AppText variant="captionStrong" color="accent">
              {dateText}
            </AppText>
          )}
          {summary.isCancelled && <Badge label="Cancelled" tone="error" />}
          {!summary.published && <Badge label="Draft" />}
        </>
      }
      title={summary.title}
      subtitle={summary.subtitle}
      trailing={trailing}
      onPress={onPress}
    />
  );
}
