import { count } from './count';

export const lock = {
  lockNow: 'Lock now',
  locked: { title: 'Roundbook is locked', message: 'Enter your PIN.' },
  prompt: { title: 'Confirm it’s you', message: 'Enter your PIN to continue.' },
  pad: { label: 'PIN', delete: 'Delete last digit' },
  wrongPin: (triesLeft: number): string => `Wrong PIN. ${count(triesLeft, 'try', 'tries')} left before a wait.`,
  wait: (seconds: number): string =>
    seconds > 60
      ? `Too many wrong PINs. Try again in ${Math.floor(seconds / 60)} min ${seconds % 60} s.`
      : `Too many wrong PINs. Try again in ${seconds} s.`,
  waitsWhileOpen: 'The wait runs only while Roundbook is open.',
  failed: 'That didn’t work. Check that the device has free storage, then try again.',
  face: {
    label: 'Face unlock',
    detail: 'Or your fingerprint',
    needsPin: 'Needs a PIN first',
    unavailable: 'Not set up on this device',
    action: 'Use face unlock',
    prompt: 'Unlock Roundbook',
    notRecognised: 'You weren’t recognised, so face unlock is still off.',
  },
  newPin: {
    title: 'Choose a new PIN',
    message: (fewest: number, most: number): string => `Use ${fewest} to ${most} digits.`,
    repeat: { title: 'Repeat the PIN', message: 'Enter the same digits once more.' },
    differed: 'The two PINs differed. Start again.',
  },
  forgot: {
    action: 'Forgot PIN',
    title: 'Use your recovery key',
    message: 'Enter its 24 characters, then choose a new PIN. Spaces and capitals don’t matter.',
    wrongKey: 'That isn’t this notebook’s current recovery key. Check each character.',
    withoutKey:
      'Without the PIN or the key, the only way back is to reinstall Roundbook, which erases this notebook, and restore a backup.',
  },
  recoveryKey: {
    label: 'Recovery key',
    title: 'Your recovery key',
    message: 'It lets you in if you forget your PIN, and opens your backups if you forget their passphrase.',
    shownOnce: { title: 'It is shown only this once', message: 'Keep it somewhere private, away from this device.' },
    copy: 'Copy',
    copied: 'Copied',
    copyExpires: 'Paste it somewhere safe within two minutes.',
    copyFailed: 'The key couldn’t be copied. Try again, or write it down.',
    kept: 'I have copied it or written it down',
  },
};
