import type { StartListening } from '../types';

export function addPushListeners(startListening: StartListening): void {}
