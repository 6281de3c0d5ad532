import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { FormScrollView } from './FormScrollView';

/** Opens the keyboard for a 120-point input in a 300-point viewport, and returns `scrollTo`. */
function openKeyboard(inputTop) {
  const ref = createRef();
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, inputTop, 358, 120),
  });
  render(<FormScrollView ref={ref} />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height: 300 } } });
  DeviceEventEmitter.emit('keyboardDidShow', {});
  return ref.current.scrollTo;
}

test('scrolls a covered input to just above the keyboard', () => {
  expect(openKeyboard(400)).toHaveBeenCalledWith({ y: 252 });
});

test('does not scroll for a visible input', () => {
  expect(openKeyboard(100)).not.toHaveBeenCalled();
});
