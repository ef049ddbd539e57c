import { delay } from 'es-toolkit';
import { useSyncExternalStore } from 'react';
import { AppRegistry } from 'react-native';
import { observed } from '../device/state';
import { relaunch } from '../launch';
import { StandInChoices } from './choices';
import './panel.css';

const SAMPLES = {
  'A week': { days: 7 },
  'A year': { days: 366, gaps: 0.08 },
  'Ten years': { days: 3653, gaps: 0.08 },
};

async function leaveForTwoMinutes() {
  const { setAppState, jumpClock } = window.phone;
  setAppState('inactive');
  setAppState('background');
  // The wall clock stays true, so that later entries carry the right time.
  jumpClock({ monotonic: 120 });
  document.body.animate({ opacity: [1, 0.2, 0.2, 1] }, 800);
  await delay(500);
  setAppState('active');
}

function Scheduled() {
  const { scheduled } = useSyncExternalStore(observed.subscribe, observed.get);
  const [next] = scheduled;
  const when = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeStyle: 'short' });
  return (
    <>
      <p>
        {next
          ? `${scheduled.length} waiting. Next, ${when.format(next.at)}: “${next.title}” ${next.body}`
          : 'None.'}
      </p>
      <div className="row">
        <button disabled={!next} onClick={() => window.phone.tapNotification()}>
          Tap the notification
        </button>
      </div>
    </>
  );
}

function Panel() {
  return (
    <aside aria-labelledby="panel-title" lang="en">
      <h2 id="panel-title">Stand-in phone</h2>
      <p>Choose how it answers the app.</p>
      <StandInChoices />
      <div className="row">
        <button onClick={leaveForTwoMinutes}>Background for two minutes</button>
      </div>
      <h3 id="panel-samples">Load a sample journal</h3>
      <p>Fills the days that have no entry.</p>
      <div className="row" role="group" aria-labelledby="panel-samples">
        {Object.entries(SAMPLES).map(([label, seed]) => (
          <button key={label} onClick={() => relaunch({ seed })}>
            {label}
          </button>
        ))}
      </div>
      <h3>Scheduled notifications</h3>
      <Scheduled />
    </aside>
  );
}

/** The body is the phone's frame, so the panel stands beside it, in a React root of its own. */
export function mountPanel() {
  const rootTag = Object.assign(document.createElement('div'), { id: 'panel' });
  document.body.after(rootTag);

  // An open sheet takes back any focus that it sees leaving.
  const hideFocus = (event: Event) =>
    event.composedPath().includes(rootTag) && event.stopPropagation();
  window.addEventListener('focus', hideFocus, { capture: true });

  AppRegistry.registerComponent('panel', () => Panel);
  AppRegistry.runApplication('panel', { rootTag });
}
