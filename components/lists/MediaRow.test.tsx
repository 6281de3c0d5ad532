import { screen } from '@testing-library/react-native';
import { renderThemed } from '../../test/renderThemed';
import { MediaRow } from './MediaRow';

test.each([
  [1, 2, 1],
  [2, 4, 2],
])(
  'at text scale %i allows %i title lines and %i subtitle lines',
  (fontScale, titleLineCount, subtitleLineCount) => {
    renderThemed(<MediaRow title="Title" subtitle="Subtitle" />, { fontScale });

    expect(screen.getByText('Title')).toHaveProp('numberOfLines', titleLineCount);
    expect(screen.getByText('Subtitle')).toHaveProp('numberOfLines', subtitleLineCount);
  },
);
