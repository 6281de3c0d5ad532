import { screen } from '@testing-library/react-native';
import { renderThemed } from '../../test/renderThemed';
import { Badge } from './Badge';
import { IsOnArtworkContext } from './IconButton';

test.each([
  [1.3, true],
  [2, false],
])('grows up to %s times when on artwork is %s', (expectedScale, isOnArtwork) => {
  renderThemed(
    <IsOnArtworkContext value={isOnArtwork}>
      <Badge label="Live" />
    </IsOnArtworkContext>,
  );

  expect(screen.getByText('Live')).toHaveProp('maxFontSizeMultiplier', expectedScale);
});
