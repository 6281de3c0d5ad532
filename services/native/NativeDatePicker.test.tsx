import { render } from '@testing-library/react-native';
import DatePicker from 'react-native-date-picker';
import { NativeDatePicker } from './NativeDatePicker';

jest.mock('react-native-date-picker', () => jest.fn(() => null));

/** Returns the props that the library's picker received. */
function renderPicker(props) {
  render(<NativeDatePicker label="Date" isDark onChange={jest.fn()} {...props} />);
  return DatePicker.mock.lastCall[0];
}

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'opens on the given date in %s',
  timeZone => {
    setTimeZone(timeZone);

    const { date } = renderPicker({ mode: 'date', value: '2027-01-01' });

    expect(date.toDateString()).toBe('Fri Jan 01 2027');
  },
);

test.each([
  ['date', '2027-01-01', '2027-05-21'],
  ['time', '20:00', '23:30'],
])('reports the %s that the wheels show', (mode, value, expectedValue) => {
  setTimeZone('America/Los_Angeles');
  const onChange = jest.fn();

  renderPicker({ mode, value, onChange }).onDateChange(new Date(2027, 4, 21, 23, 30));

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});
