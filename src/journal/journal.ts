import { Mutex } from 'es-toolkit/promise/mutex';

import type { Device } from '@/device/device';
import type { DayKey } from '@/domain/days';
import { dayIn } from '@/domain/zones';

import { blameFullStorage } from './errors';
import type { Db } from './storage/schema';

/** What a write changes, so that readers know when to read again. */
export type Topic = 'entries' | 'drafts' | 'settings';

/** An open journal. The functions in this folder take it as their first argument. */
export interface Journal {
  device: Device;
  db: Db;
  /** Runs a change after all earlier ones. A change that awaits another `write` never ends. */
  write<T>(topics: readonly Topic[], change: () => Promise<T>): Promise<T>;
  /** Runs a job unless one of that name is under way, in which case it waits for that one. */
  once<T>(name: string, job: () => Promise<T>): Promise<T>;
  isRunning(name: string): boolean;
  /** Finishes the queued writes first. */
  close(): Promise<void>;
}

export function createJournal(device: Device, db: Db, onChange: (topic: Topic) => void): Journal {
  const queue = new Mutex();
  const jobs = new Map<string, Promise<unknown>>();

  const write: Journal['write'] = async (topics, change) => {
    await queue.acquire();
    try {
      return await change();
    } catch (error) {
      return await blameFullStorage(device.files, error);
    } finally {
      queue.release();
      topics.forEach((topic) => onChange(topic));
    }
  };

  function once<T>(name: string, job: () => Promise<T>) {
    if (!jobs.has(name))
      jobs.set(
        name,
        job().finally(() => jobs.delete(name)),
      );
    return jobs.get(name) as Promise<T>;
  }

  return {
    device,
    db,
    write,
    once,
    isRunning: (name) => jobs.has(name),
    close: () => write([], () => db.destroy()),
  };
}

export const today = ({ clock }: Device): DayKey => dayIn(clock.timeZone(), clock.now());

export const timestamp = ({ clock }: Device): string => new Date(clock.now()).toISOString();
