export const recovery = {
  problems: {
    'missing-key': {
      title: 'The notebook’s key is missing',
      message:
        'This device’s secure store no longer holds the key that decrypts your notebook. Its data can’t be recovered except from a backup.',
      remedy: 'Restore a backup, with its passphrase or your recovery key. If you have none, start empty.',
    },
    unreadable: {
      title: 'The notebook can’t be read',
      message: 'Its file is damaged, or the key on this device doesn’t fit it.',
      remedy: 'Restart the device and try again. If that doesn’t help, restore a backup or start empty.',
    },
    unavailable: {
      title: 'The notebook can’t be opened just now',
      message: 'This device’s secure store or storage didn’t answer. Nothing has been changed.',
      remedy: 'Unlock the device, check that it has free storage and try again. If this goes on, restart the device.',
    },
    'newer-version': {
      title: 'Roundbook needs an update',
      message: 'A newer version of Roundbook last saved this notebook. Nothing has been changed.',
      remedy: 'Install the latest version over this one. Don’t remove the app first: that erases the notebook.',
    },
    'half-deleted': {
      title: 'Deleting isn’t finished',
      message: 'You asked to delete all data, and some of it couldn’t be removed yet.',
      remedy: 'Keep the device unlocked and try again. Roundbook also tries each time it starts.',
    },
  },
  whatToDo: 'What to do',
  setAside: {
    title: 'The old file is kept',
    message:
      'Restoring or starting empty sets it aside on this device, still encrypted. Only “Delete all data” removes it.',
  },
  lasting: {
    title: 'If it never opens again',
    message:
      'Restore from a backup. If that fails too, reinstall Roundbook, which erases this notebook, and restore then.',
  },
  giveUp: {
    title: 'Set this notebook aside?',
    message:
      'Restart the device first: it may open again. Once it is set aside, anything written since your last backup is out of reach.',
    confirm: 'Set aside',
  },
  startEmpty: 'Start empty',
};
