/** Android's date and time dialogs that are showing, each with the function that answers it. */
export const openDialogs = new Map();

export const dialogModule = (mode) => ({
  open: () => new Promise((answer) => openDialogs.set(mode, answer)).finally(() => openDialogs.delete(mode)),
  dismiss: async () => openDialogs.get(mode)?.({ action: 'dismissedAction' }),
});
