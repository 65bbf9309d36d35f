import type { ReactNode } from 'react';
import { Concealable } from './Concealable';
import { useOpenQuestion } from './confirm';
import { ConfirmView } from './ConfirmView';
import { useOpenSheet } from './sheet';
import { SheetView } from './SheetView';
import { ToastHost } from './ToastHost';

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
