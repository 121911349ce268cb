import type { Lot, Shop } from '@komadome/core';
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

/** Selects a lot or a shop by its id. */
export function CatalogField({
  entries,
  ...fieldProps
}: FieldProps<string> & { entries: (Lot | Shop)[] }): ReactNode {
  return (
    <SelectField
      {...fieldProps}
      options={entries.map(({ id, name, nameEn }) => [nameEn ?? name, id])}
    />
  );
}
