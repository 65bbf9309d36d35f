import { useRef, useState } from 'react';
import type { InputProps } from '@/ui/Input';
import type { DraftTarget } from './drafts';
import { useDrafts } from './use-drafts';

interface Selection {
  start: number;
  end: number;
}

export interface Insertion {
  /** For the `AutosaveInput`, whose `key` is `edition`. */
  input: InputProps & { target: DraftTarget; stored: string };
  edition: number;
  text(): string;
  /** Puts text in the selection's place. */
  insert(text: string): void;
  /** Puts a line at the caret, without cutting the line that the caret is in. */
  insertLine(line: string): void;
  replace(text: string): void;
}

/** Lets buttons write in an uncontrolled input. Each change mounts a new one, which holds the caret until it has focus. */
export function useInsertion(target: DraftTarget, initial: string, onChange: (text: string) => void): Insertion {
  const drafts = useDrafts();
  const typing = useRef({ text: initial, start: initial.length, end: initial.length });
  const [written, setWritten] = useState({ edition: 0, text: initial });
  const [caret, setCaret] = useState<Selection>();

  function write(head: string, tail: string): void {
    const [text, selection] = [head + tail, { start: head.length, end: head.length }];
    typing.current = { text, ...selection };
    drafts.edit(target, text);
    onChange(text);
    setCaret(selection);
    setWritten(({ edition }) => ({ edition: edition + 1, text }));
  }

  return {
    edition: written.edition,
    text: () => typing.current.text,
    replace: (text) => write(text, ''),
    insert(inserted) {
      const { text, start, end } = typing.current;
      write(text.slice(0, start) + inserted, text.slice(end));
    },
    insertLine(line) {
      const { text, end } = typing.current;
      const lineEnd = `${text}\n`.indexOf('\n', Math.min(end, text.length));
      if (end > 0 && text[end - 1] !== '\n') write(`${text.slice(0, lineEnd)}\n${line}`, text.slice(lineEnd));
      else write(text.slice(0, end) + line, (lineEnd > end ? '\n' : '') + text.slice(end));
    },
    input: {
      target,
      stored: written.text,
      selection: caret,
      onFocus: () => setCaret(undefined),
      onSelectionChange: ({ nativeEvent }) => void Object.assign(typing.current, nativeEvent.selection),
      onChangeText(text) {
        // A paste may report no new selection. What followed the caret still follows it.
        const tail = typing.current.text.slice(typing.current.end);
        const place = text.endsWith(tail) ? text.length - tail.length : text.length;
        typing.current = { text, start: place, end: place };
        onChange(text);
      },
    },
  };
}
