import { useId, type ReactNode } from 'react';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string; testID?: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** One choice among a few, as a row of pills over the browser's own radio buttons. */
export function Choices<Value extends string>({ label, options, value, onChange }: Props<Value>): ReactNode {
  const name = useId();
  return (
    <div role="radiogroup" aria-label={label} className="flex flex-wrap gap-1.5">
      {options.map((option) => (
        <label key={option.value} className="relative">
          <input
            type="radio"
            name={name}
            data-testid={option.testID}
            checked={option.value === value}
            onChange={() => onChange(option.value)}
            className="peer absolute inset-0 size-full cursor-pointer appearance-none rounded-full border border-line bg-card checked:border-accent checked:bg-accent"
          />
          <bdi className="pointer-events-none relative flex min-h-11 items-center px-4 font-strong text-label text-soft peer-checked:text-on-accent">
            {option.label}
          </bdi>
        </label>
      ))}
    </div>
  );
}
