import { CircleAlert, Clock, Eye, WifiOff } from 'lucide-react';
import { useRef, useState, type ReactNode, type SyntheticEvent } from 'react';
import { fullTime } from '@/documents/record-text';
import { useWords } from '@/i18n/use-words';
import { joinFields } from '@/text/direction';
import type { Contents } from '../contents';
import { Brand } from '../kit/Brand';
import { Button } from '../kit/Button';
import { LanguageSwitch } from '../kit/LanguageSwitch';
import { Notice } from '../kit/Notice';
import { Progress } from '../kit/Progress';
import { IDLE_MINUTES } from '../use-idle-limit';
import { FileDrop } from './FileDrop';
import { SecretField } from './SecretField';
import { useOpening } from './use-opening';

interface Props {
  file: File | null;
  wasIdle: boolean;
  onChoose(file: File): void;
  onOpen(contents: Contents): void;
}

export function OpenScreen({ file, wasIdle, onChoose, onOpen }: Props): ReactNode {
  const words = useWords();
  const { open: text, idle } = words.companion;
  const { kinds } = words.fileImport;
  const { header, problem, fraction, inspect, open, cancel } = useOpening(onOpen);
  const [dragging, setDragging] = useState(false);
  const [submitted, setSubmitted] = useState(false);
  const secret = useRef<HTMLInputElement>(null);
  const promises = [
    [WifiOff, text.promises.offline],
    [Eye, text.promises.readOnly],
    [Clock, text.promises.forgets(IDLE_MINUTES)],
  ] as const;

  function choose(chosen: File | undefined): void {
    setDragging(false);
    if (!chosen) return;
    onChoose(chosen);
    void inspect(chosen);
    secret.current?.focus();
  }

  function submit(event: SyntheticEvent): void {
    event.preventDefault();
    setSubmitted(true);
    secret.current!.focus();
    if (file) void open(file, secret.current!.value);
  }

  return (
    <main
      onDragOver={() => setDragging(true)}
      onDragLeave={() => setDragging(false)}
      onDrop={({ dataTransfer }) => choose(dataTransfer.files[0])}
      className="flex min-h-screen flex-wrap content-center items-center justify-center gap-x-24 gap-y-8 p-gutter"
    >
      <div className="flex w-full max-w-dialog flex-col gap-3">
        <div className="flex flex-wrap items-center justify-between gap-3">
          <Brand />
          <LanguageSwitch />
        </div>
        <h1 className="mt-5 font-heavy text-display">{text.title}</h1>
        <p className="text-row text-soft">{text.lead}</p>
        <ul className="mt-3 flex flex-col gap-3 text-soft">
          {promises.map(([Icon, promise]) => (
            <li key={promise} className="flex gap-3">
              <Icon size={18} className="mt-0.5 shrink-0 text-accent-ink" />
              {promise}
            </li>
          ))}
        </ul>
      </div>
      <form onSubmit={submit} autoComplete="off" className="flex w-full max-w-dialog flex-col gap-4">
        {wasIdle && !file && <Notice tint="accent" icon={Clock} text={idle.closed(IDLE_MINUTES)} />}
        <FileDrop
          file={file}
          description={
            header ? joinFields([kinds[header.kind], fullTime(header.createdAt, words)], words.direction) : null
          }
          inviting={dragging}
          onChoose={choose}
        />
        <SecretField ref={secret} label={text.secrets[header?.kind ?? 'full']} />
        {submitted && !file && <Notice tint="danger" icon={CircleAlert} text={text.noFile} />}
        {problem && <Notice tint="danger" icon={CircleAlert} text={words.backup.problems[problem]} />}
        {fraction === undefined ? (
          <Button large type="submit" look="primary" data-testid="backup-open" label={text.action} />
        ) : (
          <div className="flex min-h-button items-center gap-4">
            <Progress label={text.working} fraction={fraction} />
            <Button label={words.common.cancel} onClick={cancel} />
          </div>
        )}
      </form>
    </main>
  );
}
