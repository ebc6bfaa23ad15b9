import { useEffect, useState } from 'react';

/** True from a change of `value` until it has held still for this long. */
export function useJustChanged(value: string | number | null, milliseconds: number): boolean {
  const [last, setLast] = useState(value);
  const [fresh, setFresh] = useState(false);
  if (value !== last) {
    setLast(value);
    setFresh(true);
  }

  useEffect(() => {
    const timer = setTimeout(() => setFresh(false), milliseconds);
    return () => clearTimeout(timer);
  }, [value, milliseconds]);

  return fresh;
}
