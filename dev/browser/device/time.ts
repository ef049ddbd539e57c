import type { AppState, Clock, Lifecycle } from '@/device/system';
import { clock as realClock } from '@/native/clock';
import { lifecycle as pageVisibility } from '@/native/lifecycle';
import { createEmitter } from '../../stand-ins/emitter';
import type { ClockJump } from '../protocol';
import { createStore } from './state';

const ahead = createStore({ wall: 0, monotonic: 0 }, 'clock-jumps');

export function jumpClock({ wall = 0, monotonic = 0 }: ClockJump) {
  ahead.set({ wall: ahead.get().wall + wall, monotonic: ahead.get().monotonic + monotonic });
}

export const clock: Clock = {
  now: () => realClock.now() + ahead.get().wall * 1000,
  monotonic: () => realClock.monotonic() + ahead.get().monotonic * 1000,
  timeZone: realClock.timeZone,
};

const changes = createEmitter<AppState>();
let appState = pageVisibility.current();

export function setAppState(state: AppState) {
  if (state === appState) return;
  appState = state;
  changes.emit(state);
}

export const followPageVisibility = () => pageVisibility.subscribe(setAppState);

export const lifecycle: Lifecycle = { current: () => appState, subscribe: changes.subscribe };
