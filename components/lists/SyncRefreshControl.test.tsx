import { screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { Provider } from 'react-redux';
import { createTestPhone } from '../../test/createTestPhone';
import { renderThemed } from '../../test/renderThemed';
import { HEADER_HEIGHT } from '../../theme/metrics';
import { SyncRefreshControl } from './SyncRefreshControl';

test('moves the spinner below a header that covers the list', async () => {
  const phone = await createTestPhone();

  renderThemed(
    <Provider store={await phone.launchStore()}>
      <SyncRefreshControl isBehindHeader />
    </Provider>,
  );

  expect(screen.UNSAFE_getByType(RefreshControl).props.progressViewOffset).toBeGreaterThan(
    HEADER_HEIGHT,
  );
});
