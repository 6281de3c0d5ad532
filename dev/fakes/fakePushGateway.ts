import type { ApiClient } from '../../services/api/createApiClient';
import type { PushGateway } from '../../services/pushGateway';
import type { FakeDevice } from './fakeDevice';

export function createFakePushGateway(device: FakeDevice, api: ApiClient): PushGateway {
  return { onMessage: device.pushMessages.subscribe };
}
