import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A stored time as the date picker holds it. */
export function toPicked(time: string | null): string | null {
  return time && lightFormat(new Date(time), "yyyy-MM-dd'T'HH:mm");
}

/** An untouched picker gives back `former` to the second. What isn't a time is passed on, to be refused. */
export function fromPicked(picked: string | null, former: string | null): string | null {
  if (picked === toPicked(former)) return former;
  return picked && (parseISO(picked).toJSON() ?? picked);
}
