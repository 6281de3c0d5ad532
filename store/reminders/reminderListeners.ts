import type { StartListening } from '../types';

export function addReminderListeners(startListening: StartListening): void {}
