import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';
import { settleApp } from '../../test/renderApp';
import { renderThemed } from '../../test/renderThemed';
import { Sheet } from './Sheet';

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();
const onHidden = jest.fn();

/** Has one sheet for each key of `visibilityByTitle`. */
function TestApp({ visibilityByTitle }) {
  const sheets = Object.entries(visibilityByTitle).map(([title, isVisible]) => (
    <Sheet key={title} title={title} isVisible={isVisible} onHidden={onHidden} />
  ));
  return (
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Sheets">{() => sheets}</Stack.Screen>
        <Stack.Screen name="Top">{() => <Sheet isVisible title="top" />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

async function renderSteps(...steps) {
  renderThemed(<TestApp visibilityByTitle={{}} />);
  for (const step of steps) {
    await settleApp(() => screen.rerender(<TestApp visibilityByTitle={step} />));
  }
}

function getPresentedTitles() {
  return screen
    .queryAllByRole('heading', { includeHiddenElements: true })
    .map(heading => heading.props.children);
}

test('presents one sheet at a time', async () => {
  await renderSteps({ first: true }, { first: true, second: true });

  expect(getPresentedTitles()).toEqual(['first']);
});

test('presents the next sheet after the first closes', async () => {
  await renderSteps({ first: true, second: true }, { first: false, second: true });

  expect(getPresentedTitles()).toEqual(['second']);
});

test('presents the next sheet after the first unmounts', async () => {
  await renderSteps({ first: true, second: true }, { second: true });

  expect(getPresentedTitles()).toEqual(['second']);
});

test('skips a sheet that closed while it was queued', async () => {
  await renderSteps({ first: true, second: true, third: true }, { second: false, third: true });

  expect(getPresentedTitles()).toEqual(['third']);
});

test('hides the sheet of a covered screen without reporting it closed', async () => {
  await renderSteps({ first: true });

  await settleApp(() => navigationRef.navigate('Top'));

  expect(getPresentedTitles()).toEqual(['top']);
  expect(onHidden).not.toHaveBeenCalled();
});

test('calls onHidden only after the native dismissal', async () => {
  await renderSteps({ first: true });

  screen.rerender(<TestApp visibilityByTitle={{ first: false }} />);
  while (getPresentedTitles().length > 0) {
    await act(async () => jest.advanceTimersToNextTimer());
  }
  expect(onHidden).not.toHaveBeenCalled();

  await settleApp();
  expect(onHidden).toHaveBeenCalledTimes(1);
});
