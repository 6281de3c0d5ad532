import { mapKeys } from 'es-toolkit';
import { useState, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import type { ReminderPermission } from '../services/reminderScheduler';
import { darkTheme } from '../theme/themes';
import type { FakeDevice } from './fakes/fakeDevice';

const SWITCH_LABELS = {
  isOnline: 'Online',
  isCalendarAllowed: 'Calendar allowed',
  isInstagramInstalled: 'Instagram installed',
};
const PERMISSION_LABELS: Record<ReminderPermission, string> = {
  granted: 'Allowed',
  notificationsDenied: 'Turned off',
  exactAlarmsDenied: 'Allowed, no exact alarms',
};
const DESTINATION_LABELS = { instagram: 'Instagram', shareSheet: 'Share sheet' };
const CLOCK_STEPS_MINUTES = { '+5 min': 5, '+1 hour': 60, '+1 day': 1440 };

/** For public/workbench.css. */
const COLOR_VARIABLES: Record<string, string> = mapKeys(
  darkTheme.colors,
  (_color, name) => `--${name}`,
);

function Log({ title, lines }: { title: string; lines: ReactNode[] }): ReactElement {
  return (
    <section aria-label={title}>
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
      <header>
        <h1>Sidestage preview</h1>
        <p className="note">These controls stand in for the phone’s own.</p>
      </header>

      <section>
        <h2>Phone</h2>
        {(Object.keys(SWITCH_LABELS) as (keyof typeof SWITCH_LABELS)[]).map(name => (
          <label key={name}>
            <input
              type="checkbox"
              checked={state[name]}
              onChange={event => device.setState({ [name]: event.target.checked })}
            />
            {SWITCH_LABELS[name]}
          </label>
        ))}
        <label>
          Notifications
          <select
            value={state.reminderPermission}
            onChange={event =>
              device.setState({ reminderPermission: event.target.value as ReminderPermission })
            }
          >
            {Object.entries(PERMISSION_LABELS).map(([permission, label]) => (
              <option key={permission} value={permission}>
                {label}
              </option>
            ))}
          </select>
        </label>
        <button onClick={() => device.foregroundEvents.emit()}>Return to the app</button>
        <p className="note">
          As after using another app: Sidestage syncs and rereads its permissions.
        </p>
      </section>

      <section>
        <h2>Clock</h2>
        <p>{formatInstant(device.getNow())}</p>
        <div className="row">
          {Object.entries(CLOCK_STEPS_MINUTES).map(([label, minutes]) => (
            <button
              key={label}
              onClick={() =>
                device.setState({ clockOffsetMs: state.clockOffsetMs + minutes * 60_000 })
              }
            >
              {label}
            </button>
          ))}
          <button onClick={() => device.setState({ clockOffsetMs: 0 })}>Reset</button>
        </div>
      </section>

      <Log
        title="Delivered notifications"
        lines={state.deliveredNotifications.map(({ title, body, url }) => (
          <>
            <button onClick={() => device.notificationPresses.emit(url)}>{title}</button> {body}
          </>
        ))}
      />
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
      <Log
        title="Shared stories"
        lines={state.sharedStories.map(story => DESTINATION_LABELS[story.destination])}
      />
      <Log title="Opened in other apps" lines={state.openedUrls} />
    </aside>
  );
}

/** The app in a phone-sized frame, beside a panel that drives its fake device. */
export function Workbench(): ReactElement {
  const [device, setDevice] = useState<FakeDevice>();
  return (
    <div className="workbench" style={COLOR_VARIABLES}>
      <iframe
        title="Sidestage"
        src={window.location.href}
        onLoad={event => setDevice(event.currentTarget.contentWindow?.fakeDevice)}
      />
      {device && <DevicePanel device={device} />}
    </div>
  );
}
