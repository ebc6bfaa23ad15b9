import { useEffect, useState } from 'react';

/** True from a change of `value` until it has held still for this long. */
export function useJustChanged(value: string | number | null, milliseconds: number): boolean {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), milliseconds);
    return () => clearTimeout(timer);
  }, [value, milliseconds]);
  return value !== settled;
}
