import { useState, type ReactNode } from 'react';
import { RowGroup, TickRow } from '../lists/Rows';

interface Props<Value> {
  options: readonly { value: Value; label: string }[];
  initial: readonly Value[];
  onChange(chosen: Value[]): unknown;
  /** The button below the list. */
  children: ReactNode;
}

/** A sheet's content. Each tick applies at once, so closing the sheet in any way keeps it. */
export function TickList<Value extends string>({ options, initial, onChange, children }: Props<Value>): ReactNode {
  const [chosen, setChosen] = useState(initial);

  function toggle(toggled: Value): unknown {
    const values = options.map(({ value }) => value).filter((value) => chosen.includes(value) !== (value === toggled));
    setChosen(values);
    return onChange(values);
  }

  return (
    <>
      <RowGroup>
        {options.map(({ value, label }) => (
          <TickRow key={value} label={label} checked={chosen.includes(value)} onPress={() => toggle(value)} />
        ))}
      </RowGroup>
      {children}
    </>
  );
}
