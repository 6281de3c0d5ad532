import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import styled from 'styled-components/native';
import { Artwork } from '../../../../components/artwork/Artwork';
import { Icon } from '../../../../components/controls/Icon';
import { Touchable } from '../../../../components/controls/Touchable';
import { usePrompt } from '../../../../hooks/usePrompt';
import { AppText } from '../../../../theme/AppText';
import { RADIUS } from '../../../../theme/metrics';
import { Fill } from '../../../../theme/primitives';
import type { ImageDescriptor } from '../fieldDescriptors';
import { ImageSourceSheet, type ImageSourcePrompt } from './ImageSourceSheet';
import { useField } from './useField';
import { useImageUpload } from './useImageUpload';

/** The height of a text field with its label. */
const TILE_SIZE = 68;

export function ImageField<Values extends FieldValues>({
  descriptor,
}: {
  descriptor: ImageDescriptor<Values>;
}): ReactElement {
  const { label } = descriptor;
  const { value, setValue } = useField(descriptor);
  const { upload, pickAndUploadImage } = useImageUpload(setValue);
  const prompt: ImageSourcePrompt = usePrompt();
  const imageUrl = upload?.localUri ?? value;

  async function chooseImage(): Promise<void> {
    const answer = await prompt.requestAnswer(value);
    if (answer === 'photoLibrary') {
      await pickAndUploadImage();
    } else if (answer !== 'cancel') {
      setValue(answer.imageUrl);
    }
  }

  return (
    <>
      <Touchable
        aria-label={`${value ? 'Change' : 'Add'} ${label.toLowerCase()}`}
        aria-busy={upload !== null}
        onPress={upload ? undefined : () => void chooseImage()}
      >
        {imageUrl ? (
          <Artwork id={imageUrl} name="" imageUrl={imageUrl} width={TILE_SIZE}>
            {upload && (
              <ProgressOverlay
                role="progressbar"
                aria-label="Uploading"
                aria-valuenow={upload.percentage}
              >
                <AppText variant="captionStrong" color="onScrim">{`${upload.percentage}%`}</AppText>
                <ProgressBar style={{ width: `${upload.percentage}%` }} />
              </ProgressOverlay>
            )}
          </Artwork>
        ) : (
          <EmptyTile>
            <Icon name="image-plus-outline" color="accent" />
            <AppText variant="badge" color="textSecondary" maxFontSizeMultiplier={1.4}>
              {label}
            </AppText>
          </EmptyTile>
        )}
      </Touchable>
      <ImageSourceSheet title={label} prompt={prompt} />
    </>
  );
}

const EmptyTile = styled.View`
  width: ${TILE_SIZE}px;
  height: ${TILE_SIZE}px;
  align-items: center;
  justify-content: center;
  gap: 2px;
  border: 1px dashed ${({ theme }) => theme.colors.outline};
  border-radius: ${RADIUS.control}px;
`;

const ProgressOverlay = styled(Fill)`
  align-items: center;
  justify-content: center;
  background-color: ${({ theme }) => theme.colors.scrim};
`;

const ProgressBar = styled.View`
  position: absolute;
  bottom: 0;
  left: 0;
  height: 4px;
  background-color: ${({ theme }) => theme.colors.accent};
`;
