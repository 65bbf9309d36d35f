import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { create } from 'zustand';
import { useNotebook } from '@/db/use-notebook';
import { currentWords } from '@/i18n/use-words';
import { whenUnlocked } from '@/lock/lock-store';
import { usePorts } from '@/ports/use-ports';
import { attempt } from '@/ui/attempt';
import { useOpenQuestion } from '@/ui/overlays/confirm';
import { useOpenSheet } from '@/ui/overlays/sheet';
import { showToast } from '@/ui/overlays/toast';
import { readRemindedPatientId } from './reminder-queries';

const useHolds = create(() => ({ holds: 0 }));

/** Once a screen has held text that can't be stored yet, a tapped reminder waits until that screen closes. */
export function useReminderHold(unstorable: boolean): void {
  const [held, setHeld] = useState(false);
  if (unstorable && !held) setHeld(true);
  useEffect(() => {
    if (!held) return;
    useHolds.setState(({ holds }) => ({ holds: holds + 1 }));
    return () => useHolds.setState(({ holds }) => ({ holds: holds - 1 }));
  }, [held]);
}

/** Opens the patient of a tapped reminder after unlock, on top of whatever screen was in use. */
export function useReminderTaps(): void {
  const notebook = useNotebook();
  const { reminders } = usePorts();
  const tappedId = useRef<string | null>(null);
  // A sheet may hold one patient's unsaved text, and must never end up over another's page.
  const sheetOpen = useOpenSheet(({ sheet }) => sheet !== null);
  const questionOpen = useOpenQuestion(({ question }) => question !== null);
  const held = useHolds(({ holds }) => holds > 0);
  const mustWait = sheetOpen || questionOpen || held;

  const openTapped = useLatestCallback(() => {
    const reminderId = tappedId.current;
    if (reminderId === null || mustWait) return;
    tappedId.current = null;
    // A field that kept the focus would go on taking text from beneath the other patient's page.
    Keyboard.dismiss();
    void attempt(async () => {
      const patientId = await notebook.read((reader) => readRemindedPatientId(reader, reminderId));
      if (patientId) router.push(`/patient/${patientId}`);
      else showToast(currentWords().followUps.reminders.gone);
    });
  });

  useEffect(
    () =>
      reminders.onOpen(async (id) => {
        await whenUnlocked();
        tappedId.current = id;
        openTapped();
      }),
    [reminders, openTapped],
  );
  useEffect(() => openTapped(), [mustWait, openTapped]);
}
