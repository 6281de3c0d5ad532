import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderThemed } from '../../test/renderThemed';
import { Field } from './Field';

test('announces an error once, with its label', () => {
  renderThemed(<Field label="Seat" />);

  screen.rerender(<Field label="Seat" error="Too long." />);
  screen.rerender(<Field label="Seat" error="Too long." />);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Seat: Too long.']]);
});
