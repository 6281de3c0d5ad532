import { useCallback, useState, type ReactElement } from 'react';
import { Sheet, type SheetProps } from '../../../../components/sheets/Sheet';
import { useServices } from '../../../../hooks/useServices';
import { useAppSelector } from '../../../../hooks/useStore';
import { selectSignInPrompt } from '../../../../store/session/signInPromptSlice';
import { Inset } from '../../../../theme/primitives';
import { InlinePrompt } from '../../parts/InlinePrompt';
import { InlineCreateForm, type Creation } from './InlineCreateForm';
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
  const { generateId } = useServices();
  // Only one sheet shows at a time, so this one hides while an expired session asks for sign-in.
  const isSigningIn = useAppSelector(selectSignInPrompt).isOpen;
  const [creation, setCreation] = useState<Creation | null>(null);
  // The question is part of this sheet, because a second sheet cannot open over it.
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const storeValues = useCallback(
    (values: Creation['values']) => setCreation(current => current && { ...current, values }),
    [],
  );

  function endCreation(): void {
    setCreation(null);
    setIsConfirmingDiscard(false);
  }

  return (
    <Sheet
      title={creation ? `New ${creation.entityType}` : title}
      isVisible={isVisible && !isSigningIn}
      isFullHeight
      onClose={creation ? () => setIsConfirmingDiscard(true) : onClose}
    >
      {isConfirmingDiscard && (
        <Inset style={{ paddingBottom: 16 }}>
          <InlinePrompt
            icon="alert-outline"
            title="What you typed here hasn’t been saved."
            primaryAction={{ label: 'Discard', onPress: endCreation }}
            secondaryAction={{
              label: 'Keep editing',
              onPress: () => setIsConfirmingDiscard(false),
            }}
          />
        </Inset>
      )}
      {creation ? (
        <InlineCreateForm
          {...creation}
          onUnmount={storeValues}
          onChoose={summary => {
            endCreation();
            listProps.onChoose(summary);
          }}
        />
      ) : (
        <PickerList
          {...listProps}
          onCreate={(entityType, name) =>
            setCreation({ entityType, id: generateId(), values: { name } })
          }
        />
      )}
    </Sheet>
  );
}
