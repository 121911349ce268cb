import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

interface PanelProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function SimulatorPanel({
  title,
  hint,
  children,
}: PanelProps): ReactNode {
  return (
    <section className="panel" aria-label={title}>
      <div>
        <h2>{title}</h2>
        {hint && <p className="hint">{hint}</p>}
      </div>
      {children}
    </section>
  );
}

interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export function SelectField<Value>({
  label,
  value,
  options,
  onChange,
}: FieldProps<Value> & {
  options: [label: string, value: Value][];
}): ReactNode {
  const selectedIndex = options.findIndex(
    (option) => JSON.stringify(option[1]) === JSON.stringify(value)
  );
  return (
    <label>
      {label}
      <select
        aria-label={label}
        value={selectedIndex}
        onChange={(event) => onChange(options[Number(event.target.value)]![1])}
      >
        {options.map(([optionLabel], index) => (
          <option key={index} value={index}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

export function InputField({
  label,
  value,
  onChange,
}: FieldProps<string>): ReactNode {
  return (
    <label>
      {label}
      <input value={value} onChange={(event) => onChange(event.target.value)} />
    </label>
  );
}

export interface PanelActions {
  /** Returns a button that runs action and displays the text that it resolves to, or its error. */
  renderButton(
    label: string,
    action: () => Promise<string>,
    isPrimary?: boolean
  ): ReactNode;
  display: ReactNode;
}

export function usePanelActions(): PanelActions {
  const queryClient = useQueryClient();
  const { mutate, data, error, isPending } = useMutation({
    mutationFn: (action: () => Promise<string>) => action(),
    onSettled: () => queryClient.invalidateQueries(),
  });
  const text = isPending ? 'Working…' : (error?.message ?? data);
  return {
    renderButton: (label, action, isPrimary) => (
      <button
        key={label}
        className={isPrimary ? 'primary' : undefined}
        onClick={() => mutate(action)}
      >
        {label}
      </button>
    ),
    display: text && (
      <output className={error ? 'display error' : 'display'}>{text}</output>
    ),
  };
}
