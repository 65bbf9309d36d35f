import { Fragment, memo, type ReactNode } from 'react';
import { describeSource } from '@/finding/record-parts';
import { useWords } from '@/i18n/use-words';
import { ageAndSex } from '@/patients/describe';
import { calendarDate } from '@/time/calendar';
import { classes } from '@/ui/classes';
import { BedBadge } from '../patient/BedBadge';
import { FollowUpTags, PatientTags } from '../patient/PatientTags';
import type { ListItem } from './listing';

export const rowId = ({ id }: ListItem): string => `row-${id}`;

interface Props {
  item: ListItem;
  selected: boolean;
  now: Date;
  onSelect(id: string): void;
}

export const ItemRow = memo(function ItemRow({ item, selected, now, onSelect }: Props): ReactNode {
  const words = useWords();
  const { patient, followUp, inOwnList, hit } = item;
  const details = followUp
    ? [patient.name, patient.areaName]
    : [ageAndSex(patient, calendarDate(now), words), !inOwnList && patient.areaName, patient.diagnosis];
  return (
    <div
      id={rowId(item)}
      role="option"
      data-testid={followUp ? 'follow-up-row' : 'patient-row'}
      aria-selected={selected}
      onClick={() => onSelect(item.id)}
      className={classes(
        'mb-2 flex cursor-pointer items-center gap-2.5 rounded-card border bg-card px-2.5 py-2 [contain-intrinsic-block-size:auto_44px] [content-visibility:auto]',
        selected ? 'border-accent outline outline-1 group-focus-visible:outline-2' : 'border-line hover:border-outline',
      )}
    >
      <BedBadge patient={patient} testID="patient-bed" filled={selected} />
      <div className="min-w-0 flex-1">
        <p className="font-strong text-row">
          {followUp ? <bdi>{followUp.text}</bdi> : <bdi data-testid="patient-name">{patient.name}</bdi>}
        </p>
        {/* Each field is cut by itself, so that one in the other script loses its end and never its start. */}
        <p className="flex gap-1 overflow-hidden text-caption text-soft">
          {details.filter(Boolean).map((detail, index) => (
            <Fragment key={index}>
              {index > 0 && ' · '}
              <bdi className="max-w-full shrink-0 truncate last:shrink">{detail}</bdi>
            </Fragment>
          ))}
        </p>
        {hit && (
          <>
            <p dir="auto" data-testid="matching-line" className="mt-1">
              {hit.line.map(({ text, matched }, index) => (
                <span key={index} className={matched ? 'font-strong text-accent-ink' : undefined}>
                  {text}
                </span>
              ))}
            </p>
            <p className="text-caption text-soft">{describeSource(hit, calendarDate(now), words)}</p>
          </>
        )}
        <div className="mt-0.5 flex flex-wrap gap-1 empty:hidden">
          {followUp ? <FollowUpTags followUp={followUp} now={now} /> : <PatientTags patient={patient} now={now} />}
        </div>
      </div>
    </div>
  );
});
