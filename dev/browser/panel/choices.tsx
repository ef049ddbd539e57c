import { useSyncExternalStore } from 'react';
import { standIns } from '../device/state';
import { DEFAULT_STAND_INS, type StandIns } from '../protocol';

type Choices = {
  [Name in keyof StandIns]: { label: string; options: Record<StandIns[Name], string> };
};

const CHOICES: Choices = {
  camera: {
    label: 'Camera access',
    options: { allowed: 'Allowed', refused: 'Refused', broken: 'Fails to start' },
  },
  location: {
    label: 'Position access',
    options: { allowed: 'Allowed', refused: 'Refused', hangs: 'Finds no fix' },
  },
  notifications: { label: 'Notifications', options: { allowed: 'Allowed', refused: 'Refused' } },
  enrolment: {
    label: 'Phone security',
    options: { biometrics: 'Biometrics', passcode: 'Passcode only', none: 'None' },
  },
  authResult: {
    label: 'Identity check',
    options: { success: 'Passes', cancel: 'Is dismissed', failure: 'Fails', hangs: 'Stays open' },
  },
  weather: {
    label: 'Weather source',
    options: {
      works: 'Answers',
      slow: 'Answers slowly',
      hangs: 'Never answers',
      fails: 'Fails for now',
      refuses: 'Refuses',
      none: 'None, as released',
    },
  },
  storage: { label: 'Disk', options: { free: 'Has room', full: 'Full' } },
  database: {
    label: 'Database',
    options: { works: 'Works', slow: 'Reads slowly', failsOnce: 'Fails once', fails: 'Fails' },
  },
};

function choose(name: string, value: string) {
  const { set, device } = window.phone;
  set({ [name]: value });
  // The app is handed its provider, or none, at launch.
  if ((standIns.get().weather === 'none') !== (device.weather === null)) location.reload();
}

export function StandInChoices() {
  const chosen = useSyncExternalStore(standIns.subscribe, standIns.get);
  return (Object.keys(CHOICES) as (keyof StandIns)[]).map((name) => (
    <div className="row" key={name}>
      <label htmlFor={`stand-in-${name}`}>{CHOICES[name].label}</label>
      <select
        id={`stand-in-${name}`}
        className={chosen[name] === DEFAULT_STAND_INS[name] ? undefined : 'changed'}
        value={chosen[name]}
        onChange={({ target }) => choose(name, target.value)}
      >
        {Object.entries(CHOICES[name].options).map(([value, text]) => (
          <option key={value} value={value}>
            {text}
          </option>
        ))}
      </select>
    </div>
  ));
}
