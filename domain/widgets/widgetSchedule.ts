import type { Festival, Performance, Ticket } from '../../services/api/types';
import type { ScheduledSlot } from '../performances';
import type { TargetCatalog } from '../scheduleTargets';
import type { WidgetContent } from './snapshotFormat';

/** Every list is in time order. */
export interface WidgetSources {
  catalog: TargetCatalog;
  hasCatalog: boolean;
  /** Of the active city. */
  shows: Performance[];
  festivals: Festival[];
  isSignedIn: boolean;
  tickets: Ticket[];
  pickedSlots: ScheduledSlot[];
}

/** One widget's content as a function of time. */
export interface WidgetSchedule {
  getContent: (instant: string) => WidgetContent;
  /** The instants, other than midnights, at which the content is computed again. */
  changeInstants: string[];
}

export function addEmptyMessage(content: WidgetContent, message: string): WidgetContent {
  return content.rows.length === 0 ? { ...content, message } : content;
}
