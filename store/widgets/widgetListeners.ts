import type { StartListening } from '../types';

export function addWidgetListeners(startListening: StartListening): void {}
