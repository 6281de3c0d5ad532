import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { OutlineButton } from '../../../../components/controls/buttons';
import { SectionHeader } from '../../../../components/lists/SectionHeader';
import { PageFooter } from '../../../../components/states/PageFooter';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { usePages } from '../../../../hooks/usePages';
import { editorApi } from '../../../../store/editor/editorApi';
import { AppText } from '../../../../theme/AppText';
import { Column } from '../../../../theme/primitives';
import { FullBleed } from '../../parts/FullBleed';
import { SummaryRow } from '../../parts/SummaryRow';
import type { FormFooterProps } from '../formDefinition';

/** The API's largest page. */
const MAX_DAY_COUNT = 200;

function FestivalDays({ festivalId }: { festivalId: string }): ReactElement {
  const navigation = useAppNavigation();
  const pages = usePages(
    editorApi.useGetSummaryPagesInfiniteQuery({
      entityType: 'performance',
      festivalId,
      limit: MAX_DAY_COUNT,
    }),
  );
  return (
    <Column $gap={8}>
      <FullBleed>
        <SectionHeader title="Timetable" isFirst />
        {sortBy(pages.items, ['startAt']).map(day => (
          <SummaryRow
            key={day.id}
            summary={day}
            onPress={() =>
              navigation.push('EditorForm', { entityType: 'performance', entityId: day.id })
            }
          />
        ))}
        {pages.status !== 'idle' && <PageFooter subject="the days" pages={pages} />}
      </FullBleed>
      <OutlineButton
        icon="table-arrow-down"
        label="Paste a timetable"
        onPress={() => navigation.navigate('TimetableImport', { festivalId })}
      />
    </Column>
  );
}

export function FestivalTimetableSection({ entityId }: FormFooterProps): ReactElement {
  return entityId ? (
    <FestivalDays festivalId={entityId} />
  ) : (
    <AppText variant="caption" color="textSecondary">
      After you save, you can paste the timetable. It adds the days, stages and artists for you.
    </AppText>
  );
}
