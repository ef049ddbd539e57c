import { createEmitter } from '../../stand-ins/emitter';
import { DEFAULT_STAND_INS, type Observed, type StandIns } from '../protocol';

/** A record that can be watched. With a `storageKey` it outlasts a reload. */
export function createStore<State extends object>(initial: State, storageKey?: string) {
  const { subscribe, emit } = createEmitter();
  const saved = storageKey && localStorage.getItem(storageKey);
  let state: State = { ...initial, ...JSON.parse(saved || '{}') };
  return {
    subscribe,
    get: () => state,
    set(patch: Partial<State>) {
      state = { ...state, ...patch };
      if (storageKey) localStorage.setItem(storageKey, JSON.stringify(state));
      emit();
    },
  };
}

export const standIns = createStore(DEFAULT_STAND_INS, 'stand-ins');

export const observed = createStore<Observed>({
  scheduled: [],
  weatherRequests: [],
  authPrompts: [],
  settingsOpened: 0,
  keptAwake: false,
  coveredInSwitcher: false,
});

/** A setting's value, as soon as it is anything but `hangs`. */
export function answerOf<Name extends keyof StandIns>(name: Name) {
  type Answer = Exclude<StandIns[Name], 'hangs'>;
  return new Promise<Answer>((resolve) => {
    const unsubscribe = standIns.subscribe(check);
    function check() {
      const value = standIns.get()[name];
      if (value === 'hangs') return;
      unsubscribe();
      resolve(value as Answer);
    }
    check();
  });
}
