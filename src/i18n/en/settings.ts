import { count } from './count';

export const settings = {
  groups: { notebook: 'Notebook', security: 'Security', preferences: 'Preferences', about: 'About' },
  backup: {
    label: 'Backup & transfer',
    last: (when: string): string => `Last backup: ${when}`,
    never: 'No backup made yet',
  },
  discharged: 'Discharged patients',
  lock: {
    label: 'App lock',
    on: 'Opens with your PIN',
    off: 'Opens without a PIN',
    turnedOn: 'The lock is on',
    turnedOff: 'The lock is off, and the PIN is removed',
  },
  changePin: 'Change PIN',
  pinChanged: 'PIN changed',
  autoLock: {
    label: 'Auto-lock',
    hint: 'How soon Roundbook locks after you leave it.',
    delay: (minutes: number): string => (minutes === 0 ? 'Immediately' : `After ${count(minutes, 'minute')}`),
  },
  newKey: {
    label: 'New recovery key',
    detail: 'If yours is lost or has been seen',
    olderBackups: {
      title: 'Older backups still need the old key',
      message: 'Or their passphrase. Make a new backup once this key is in use.',
    },
    confirm: 'Replace the old key',
    replaced: 'Recovery key replaced',
    unchanged: 'Your old recovery key is still the one in use',
  },
  seenReset: {
    label: 'Seen reset time',
    at: (time: string): string => `Ticks clear each day at ${time}`,
    hint: 'On nights, choose a time after your shift ends.',
    field: 'Clear ticks at',
  },
  appearance: { label: 'Appearance', system: 'System', light: 'Light', dark: 'Dark' },
  language: { label: 'Language', system: 'Same as the device' },
  notice: { label: 'Responsibility notice', accepted: (date: string): string => `Accepted on ${date}` },
  about: {
    label: 'About Roundbook',
    version: (version: string): string => `Version ${version}`,
    offline: { title: 'Fully offline', message: 'No network connection, account, server, analytics or ads.' },
    encrypted: {
      title: 'Encrypted on this device',
      message: 'SQLCipher (AES-256), with its key in the device’s secure store.',
    },
    noCloud: {
      title: 'Left out of cloud backups',
      message: 'Only a backup that you make can bring the notebook back.',
    },
    credits: {
      title: 'With thanks',
      message:
        'Manrope and IBM Plex Sans Arabic (SIL Open Font License), Lucide icons (ISC) and the EFF’s word list (CC BY).',
    },
  },
  deleteAll: {
    label: 'Delete all data',
    warning:
      'This removes every patient, note, follow-up, template, setting and key from this device, and any notebook that was set aside. It can’t be undone.',
    onlyBackups: 'Only a backup kept elsewhere can bring anything back.',
    word: 'DELETE',
    typeWord: (word: string): string => `Type ${word} to confirm`,
    confirm: 'Delete everything',
  },
};
