import { useState, useSyncExternalStore, type ReactElement } from 'react';
import type { ReminderPermission } from '../services/reminderScheduler';
import type { FakeDevice } from './fakes/fakeDevice';

const SWITCH_LABELS = {
  isOnline: 'Online',
  isCalendarAllowed: 'Calendar allowed',
  isInstagramInstalled: 'Instagram installed',
};
const PERMISSIONS: ReminderPermission[] = ['granted', 'notificationsDenied', 'exactAlarmsDenied'];
const CLOCK_STEPS_MINUTES = { '+5 min': 5, '+1 hour': 60, '+1 day': 1440 };

function Log({ title, lines }: { title: string; lines: string[] }): ReactElement {
  return (
    <section>
      <h2>{title}</h2>
      {lines.length === 0 ? <p>None</p> : lines.map((line, index) => <p key={index}>{line}</p>)}
    </section>
  );
}

function DevicePanel({ device }: { device: FakeDevice }): ReactElement {
  const state = useSyncExternalStore(device.stateChanges.subscribe, device.getState);
  const formatInstant = (instant: string | number): string => new Date(instant).toLocaleString();

  return (
    <aside>
      <h2>Phone</h2>
      {(Object.keys(SWITCH_LABELS) as (keyof typeof SWITCH_LABELS)[]).map(name => (
        <label key={name}>
          <input
            type="checkbox"
            checked={state[name]}
            onChange={event => device.setState({ [name]: event.target.checked })}
          />{' '}
          {SWITCH_LABELS[name]}
        </label>
      ))}
      <label>
        Reminders{' '}
        <select
          value={state.reminderPermission}
          onChange={event =>
            device.setState({ reminderPermission: event.target.value as ReminderPermission })
          }
        >
          {PERMISSIONS.map(permission => (
            <option key={permission}>{permission}</option>
          ))}
        </select>
      </label>
      <button onClick={() => device.foregroundEvents.emit()}>Return to the app</button>

      <h2>Clock</h2>
      <p>{formatInstant(device.getNow())}</p>
      {Object.entries(CLOCK_STEPS_MINUTES).map(([label, minutes]) => (
        <button
          key={label}
          onClick={() => device.setState({ clockOffsetMs: state.clockOffsetMs + minutes * 60_000 })}
        >
          {label}
        </button>
      ))}
      <button onClick={() => device.setState({ clockOffsetMs: 0 })}>Reset</button>

      <h2>Delivered notifications</h2>
      {state.deliveredNotifications.map(({ title, body, url }, index) => (
        <p key={index}>
          <button onClick={() => device.notificationPresses.emit(url)}>{title}</button> {body}
        </p>
      ))}
      <Log
        title="Scheduled reminders"
        lines={state.scheduledNotifications.map(
          ({ fireAt, title }) => `${formatInstant(fireAt)}: ${title}`,
        )}
      />
      <Log
        title="Calendar"
        lines={state.calendarEvents.map(
          ({ startAt, title }) => `${formatInstant(startAt)}: ${title}`,
        )}
      />
      <Log title="Shared stories" lines={state.sharedStories.map(story => story.destination)} />
      <Log title="Opened in other apps" lines={state.openedUrls} />
    </aside>
  );
}

/** The app in a phone-sized frame, beside a panel that drives its fake device. */
export function Workbench(): ReactElement {
  const [device, setDevice] = useState<FakeDevice>();
  return (
    <div className="workbench">
      <iframe
        title="Sidestage"
        src={window.location.href}
        onLoad={event => setDevice(event.currentTarget.contentWindow?.fakeDevice)}
      />
      {device && <DevicePanel device={device} />}
    </div>
  );
}
