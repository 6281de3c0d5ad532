import type { WidgetWriter } from '../widgetWriter';
import NativeSidestageWidgets from './specs/NativeSidestageWidgets';

export const widgetWriter: WidgetWriter = {
  writeSnapshot: snapshotJson => NativeSidestageWidgets.writeSnapshot(snapshotJson),
};
