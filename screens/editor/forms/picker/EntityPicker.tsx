import { useState, type ReactElement } from 'react';
import { TextButton } from '../../../../components/controls/buttons';
import { Sheet, type SheetProps } from '../../../../components/sheets/Sheet';
import { Inset, WrappingRow } from '../../../../theme/primitives';
import { WarningCard } from '../../parts/WarningCard';
import { InlineCreateForm, type CreationRequest } from './InlineCreateForm';
import { PickerList, type PickerListProps } from './PickerList';

type EntityPickerProps = Pick<SheetProps, 'title' | 'isVisible' | 'onClose'> &
  Omit<PickerListProps, 'onCreate'>;

/** A searchable list of entities, drafts included, that can create an artist or a venue in place. */
export function EntityPicker({
  title,
  isVisible,
  onClose,
  ...listProps
}: EntityPickerProps): ReactElement {
  const [creation, setCreation] = useState<CreationRequest | null>(null);
  // The question is part of this sheet, because a second sheet cannot open over it.
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function endCreation(): void {
    setCreation(null);
    setIsConfirmingDiscard(false);
  }

  return (
    <Sheet
      title={creation ? `New ${creation.entityType}` : title}
      isVisible={isVisible}
      isFullHeight
      onClose={creation ? () => setIsConfirmingDiscard(true) : onClose}
    >
      {isConfirmingDiscard && (
        <Inset style={{ paddingBottom: 16 }}>
          <WarningCard icon="alert-outline" message="What you typed here hasn’t been saved.">
            <WrappingRow $gap={24}>
              <TextButton label="Discard" color="textPrimary" onPress={endCreation} />
              <TextButton
                label="Keep editing"
                color="textSecondary"
                onPress={() => setIsConfirmingDiscard(false)}
              />
            </WrappingRow>
          </WarningCard>
        </Inset>
      )}
      {creation ? (
        <InlineCreateForm
          {...creation}
          onChoose={summary => {
            endCreation();
            listProps.onChoose(summary);
          }}
        />
      ) : (
        <PickerList {...listProps} onCreate={setCreation} />
      )}
    </Sheet>
  );
}
