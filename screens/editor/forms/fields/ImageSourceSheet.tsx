import { useState, type ReactElement } from 'react';
import { Artwork } from '../../../../components/artwork/Artwork';
import { FilledButton, OutlineButton, TextButton } from '../../../../components/controls/buttons';
import { TextField } from '../../../../components/inputs/TextField';
import { Sheet } from '../../../../components/sheets/Sheet';
import { parseImageUrl } from '../../../../domain/editor/webLinks';
import type { Prompt } from '../../../../hooks/usePrompt';
import { Column } from '../../../../theme/primitives';
import { URL_INPUT_PROPS } from '../fieldDescriptors';

/** Its content is the current image's URL. */
export type ImageSourcePrompt = Prompt<string | null, 'photoLibrary' | { imageUrl: string | null }>;

function AddressForm({ onSubmit }: { onSubmit: (imageUrl: string) => void }): ReactElement {
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const imageUrl = parseImageUrl(text);

  function submitAddress(): void {
    setIsSubmitted(true);
    if (imageUrl) {
      onSubmit(imageUrl);
    }
  }

  return (
    <Column $gap={8}>
      <TextField
        {...URL_INPUT_PROPS}
        label="Or an image’s address"
        value={text}
        error={isSubmitted && !imageUrl ? 'Enter an address that starts with https://' : undefined}
        onChangeText={setText}
        onSubmitEditing={submitAddress}
      />
      {text !== '' && <OutlineButton label="Use this address" onPress={submitAddress} />}
    </Column>
  );
}

export function ImageSourceSheet({
  title,
  prompt,
}: {
  title: string;
  prompt: ImageSourcePrompt;
}): ReactElement {
  const { content: imageUrl, sheetProps, submitAnswer } = prompt;
  return (
    <Sheet {...sheetProps} title={title} subtitle="JPEG, PNG or WebP, up to 10 MB.">
      <Column $gap={16}>
        {imageUrl ? (
          <Artwork
            id={imageUrl}
            name=""
            imageUrl={imageUrl}
            width={180}
            style={{ alignSelf: 'center' }}
          />
        ) : null}
        <FilledButton
          icon="image-outline"
          label="Choose from this phone"
          onPress={() => submitAnswer('photoLibrary')}
        />
        <AddressForm onSubmit={url => submitAnswer({ imageUrl: url })} />
        {imageUrl ? (
          <TextButton
            label={`Remove ${title.toLowerCase()}`}
            color="error"
            onPress={() => submitAnswer({ imageUrl: null })}
          />
        ) : null}
      </Column>
    </Sheet>
  );
}
