import { useState } from 'react';

/** Keeps what a screen shows once it has been saved or deleted, while the screen slides away. */
export function useLastFound<T extends object>(value: T | null | undefined): T | null | undefined {
  const [last, setLast] = useState(value);
  if (value && value !== last) setLast(value);
  return value ?? last ?? value;
}
