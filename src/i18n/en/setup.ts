export const setup = {
  step: (step: number, steps: number): string => `Step ${step} of ${steps}`,
  welcome: {
    title: 'Before you start',
    message: 'Roundbook keeps your ward list encrypted on this device. What it holds is your responsibility.',
  },
  notice: {
    rules: {
      title: 'Follow your hospital’s rules',
      message: 'You will be recording identifiable patient information.',
    },
    device: { title: 'Keep this device locked', message: 'Use a passcode, and never leave it open.' },
    sharing: { title: 'Share by permitted channels only', message: 'Shared text and PDFs aren’t encrypted.' },
    keyboard: {
      title: 'Mind the clipboard and dictation',
      message: 'Copied text can sync to other devices, and keyboard dictation may use the network.',
    },
    advice: {
      title: 'For notes and organisation only',
      message: 'Roundbook gives no medical advice, diagnosis or treatment suggestion.',
    },
  },
  accept: 'I understand and accept',
  acceptFirst: 'Tick this to continue or to restore.',
  restore: 'Restore from a backup',
  lock: {
    title: 'Lock your notebook',
    message:
      'With a PIN, Roundbook locks whenever you leave it and reopens where you were. You can change this in Settings.',
  },
  setPin: 'Set a PIN',
  skipPin: 'Not now',
  backupKeepsItsKey: {
    title: 'This is a new key',
    message: 'The backup that you restore opens with its passphrase, or with the key that you had when you made it.',
  },
  finish: 'Open my notebook',
  finishAndRestore: 'Continue to restore',
};
