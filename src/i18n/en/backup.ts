export const backup = {
  progress: (percent: number): string => `${percent}% done. Keep Roundbook open.`,
  problems: {
    cannotOpen: 'Cannot open file: wrong passphrase or damaged file',
    invalidRows: 'Cannot open file: some of its records are invalid. Nothing was taken from it.',
    newerVersion: 'This file was made by a newer Roundbook. Update the app to open it.',
    tooLarge: 'This file is over the limit of 1 GB.',
    unreadable: 'The file couldn’t be read. Choose it again.',
    unsavedText: 'Some text isn’t saved yet, so the file would miss it. Try again once it is saved.',
    noRecoveryKey: 'This device has lost its recovery key. Make a new one in Settings, then back up.',
    notWritten: 'The file couldn’t be made. Check free storage and try again.',
  },
};
