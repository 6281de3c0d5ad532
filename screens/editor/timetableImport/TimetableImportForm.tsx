import { CommonActions } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { FilledButton, OutlineButton } from '../../../components/controls/buttons';
import { TextField } from '../../../components/inputs/TextField';
import { BottomBar } from '../../../components/layout/BottomBar';
import { FormContent } from '../../../components/layout/FormContent';
import { FormScrollView } from '../../../components/layout/FormScrollView';
import { StackHeader } from '../../../components/layout/headers';
import { KeyboardScreen } from '../../../components/layout/KeyboardScreen';
import { DetailRow } from '../../../components/lists/DetailRow';
import { DiscardEditsGuard } from '../../../components/sheets/DiscardEditsGuard';
import { showErrorToast, showToast } from '../../../components/states/toasts';
import type { EntitySummary, TimetableImportResult } from '../../../domain/editor/types';
import { formatCount } from '../../../formatters/text';
import { INPUT_LIMITS } from '../../../services/api/inputLimits.generated';
import { editorApi } from '../../../store/editor/editorApi';
import { getQueryFailure } from '../../../store/editor/getQueryFailure';
import { AppText } from '../../../theme/AppText';
import { Card, Fill, Row } from '../../../theme/primitives';
import { useExit } from '../parts/useExit';
import { ImportPreview } from './ImportPreview';

const MAX_TEXT_LENGTH = INPUT_LIMITS.TimetableImportInput.timetableText.maxLength;
const TOO_LARGE_MESSAGE = `This timetable is too big. The limit is ${MAX_TEXT_LENGTH / 2 ** 20} MB.`;

function formatApplyLabel(result: TimetableImportResult): string {
  const { rowErrors, addedCount, changedCount, removedCount } = result;
  if (rowErrors.length > 0) {
    return `Skip ${formatCount(rowErrors.length, 'row')} and apply`;
  }
  return addedCount + changedCount + removedCount > 0 ? 'Apply' : 'Done';
}

export function TimetableImportForm({ festival }: { festival: EntitySummary }): ReactElement {
  const [timetableText, setTimetableText] = useState('');
  const [previewTimetable, preview] = editorApi.usePreviewTimetableMutation();
  const [applyTimetable, { isLoading: isApplying }] = editorApi.useApplyTimetableMutation();
  const { isExiting, exitScreen } = useExit();
  const request = { festivalId: festival.id, timetableText };
  const previewResult = preview.data;
  const hasText = timetableText.trim() !== '';
  const isTooLarge = timetableText.length > MAX_TEXT_LENGTH;

  async function applyPreview({ rowErrors }: TimetableImportResult): Promise<void> {
    const { data, error } = await applyTimetable({
      ...request,
      skipInvalidRows: rowErrors.length > 0,
    });
    if (error) {
      showErrorToast(getQueryFailure(error).message);
    } else if (data.isApplied) {
      showToast(
        `Timetable saved: ${data.addedCount} added, ${data.changedCount} changed, ${data.removedCount} removed`,
      );
      exitScreen(CommonActions.goBack());
    } else {
      showErrorToast('Not saved. The festival changed after the preview, so check it again.');
      await previewTimetable(request);
    }
  }

  return (
    <KeyboardScreen>
      <StackHeader title={previewResult ? 'Preview' : 'Paste a timetable'} />
      {previewResult ? (
        <ImportPreview
          result={previewResult}
          timetableText={timetableText}
          isPublished={festival.published}
        />
      ) : (
        <FormScrollView>
          <FormContent $gap={16}>
            <DetailRow label="Festival" value={festival.title} />
            <TextField
              label="Timetable"
              multiline
              autoCapitalize="none"
              autoCorrect={false}
              placeholder={'artist,stage,day,start,end\nFirst act,Main,Friday,19:30,20:15'}
              style={{ minHeight: 220 }}
              value={timetableText}
              error={isTooLarge ? TOO_LARGE_MESSAGE : preview.error?.message}
              onChangeText={text => {
                setTimetableText(text);
                preview.reset();
              }}
            />
            <Card $gap={8}>
              <AppText variant="caption" color="textSecondary">
                Copy spreadsheet cells or CSV with a header row that names the artist, stage, day,
                start and end. Use the times at the venue.
              </AppText>
              <AppText variant="caption" color="textSecondary">
                Paste it again whenever it changes. Moved sets keep their picks, and nothing is
                saved until you’ve seen the preview.
              </AppText>
            </Card>
          </FormContent>
        </FormScrollView>
      )}
      <BottomBar>
        {previewResult ? (
          <Row $gap={8} style={{ alignItems: 'stretch' }}>
            <OutlineButton label="Edit text" color="outline" onPress={preview.reset} />
            <Fill>
              <FilledButton
                label={formatApplyLabel(previewResult)}
                isBusy={isApplying || isExiting}
                onPress={() => void applyPreview(previewResult)}
              />
            </Fill>
          </Row>
        ) : (
          <FilledButton
            label="Preview"
            disabled={!hasText || isTooLarge}
            isBusy={preview.isLoading}
            onPress={() => void previewTimetable(request)}
          />
        )}
      </BottomBar>
      <DiscardEditsGuard hasEdits={hasText && !isExiting} />
    </KeyboardScreen>
  );
}
