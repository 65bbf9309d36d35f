import type { ReactNode } from 'react';
import { Concealable } from '../Concealable';
import { useOpenQuestion, withdrawQuestion } from './confirm';
import { ConfirmView } from './ConfirmView';
import { closeSheet, useOpenSheet } from './sheet';
import { SheetView } from './SheetView';
import { ToastHost } from './ToastHost';

/** Closes any question whose answer destroys something, for when the user may have forgotten that it is open. */
export function withdrawDestructive(): void {
  if (useOpenQuestion.getState().question?.danger) withdrawQuestion();
  if (useOpenSheet.getState().sheet?.danger) closeSheet();
}

/** Sheets, dialogs and toasts are drawn in the tree and never in a native modal, which the lock couldn't cover. */
export function Overlays({ children }: { children: ReactNode }): ReactNode {
  const { sheet } = useOpenSheet();
  const { question } = useOpenQuestion();
  return (
    <>
      <Concealable concealed={!!sheet || !!question} className="flex-1">
        {children}
      </Concealable>
      {sheet && (
        <Concealable concealed={!!question} className="absolute inset-0">
          <SheetView key={sheet.id} sheet={sheet} />
        </Concealable>
      )}
      {question && <ConfirmView question={question} />}
      <ToastHost />
    </>
  );
}
