import NativeSidestageWidgets from './specs/NativeSidestageWidgets';
import { widgetWriter } from './widgetWriter';

jest.mock('./specs/NativeSidestageWidgets', () => ({ writeSnapshot: jest.fn() }));

test('passes the snapshot to the native module', async () => {
  await widgetWriter.writeSnapshot('{"version":1}');

  expect(NativeSidestageWidgets.writeSnapshot).toHaveBeenCalledWith('{"version":1}');
});

test('rejects when the native write fails', async () => {
  NativeSidestageWidgets.writeSnapshot.mockRejectedValueOnce(new Error('No space left'));

  await expect(widgetWriter.writeSnapshot('{}')).rejects.toThrow('No space left');
});
