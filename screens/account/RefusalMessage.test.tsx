import { AccessibilityInfo } from 'react-native';
import { settleApp } from '../../test/renderApp';
import { renderThemed } from '../../test/renderThemed';
import { RefusalMessage } from './RefusalMessage';

test('announces its message', async () => {
  renderThemed(<RefusalMessage message="Wrong password." />);
  await settleApp();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Wrong password.');
});
