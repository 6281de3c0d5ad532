export interface CalendarEvent {
  title: string;
  startAt: string;
  endAt: string;
  location: string;
  notes: string;
}

export interface DeviceCalendar {
  requestPermission: () => Promise<boolean>;
  /** Updates the event with `eventId` if it still exists, else creates one. Returns its id. */
  saveEvent: (event: CalendarEvent, eventId?: string) => Promise<string>;
  /** Does nothing if the event with `eventId` no longer exists. */
  removeEvent: (eventId: string) => Promise<void>;
}
