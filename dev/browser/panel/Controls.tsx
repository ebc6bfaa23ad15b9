import type { ReactElement, ReactNode } from 'react';

interface FieldProps<T> {
  label: string;
  value: T;
  onChange(value: NoInfer<T>): void;
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

/** One button for each title. False disables it. */
export function Actions({ of }: { of: Record<string, (() => void) | false> }): ReactElement {
  return (
    <div className="actions">
      {Object.entries(of).map(([title, action]) => (
        <button key={title} disabled={!action} onClick={() => action && action()}>
          {title}
        </button>
      ))}
    </div>
  );
}

export function Toggle({ label, value, onChange }: FieldProps<boolean>): ReactElement {
  return (
    <label className="field">
      {label}
      <input type="checkbox" role="switch" checked={value} onChange={() => onChange(!value)} />
    </label>
  );
}

export function Choice<T extends string>(props: FieldProps<T> & { options: readonly T[] }): ReactElement {
  const { label, value, options, onChange } = props;
  return (
    <label className="field">
      {label}
      <select value={value} onChange={({ target }) => onChange(target.value as T)}>
        {[...new Set([...options, value])].map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
