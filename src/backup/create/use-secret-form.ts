import { useForm, type Control } from 'react-hook-form';
import { plainPunctuation } from '@/backup-file/plain-punctuation';
import { useWords } from '@/i18n/use-words';
import { usePorts } from '@/ports/use-ports';
import { canonicalRecoveryKey, isRecoveryKey } from '@/secrets/recovery-key';
import { useClearOnChange } from '@/ui/forms/use-clear-on-change';
import { isLongEnough, MIN_PASSPHRASE_LENGTH } from './passphrase';

export interface SecretValues {
  method: 'passphrase' | 'recoveryKey';
  passphrase: string;
  repeated: string;
  recoveryKey: string;
}

export interface SecretForm {
  control: Control<SecretValues>;
  focusRepeat(): void;
  /** Runs `seal` on the secret, or shows what is wrong beside its field. */
  submit(seal: (secret: string) => Promise<void>): Promise<void>;
}

export function useSecretForm(): SecretForm {
  const { full } = useWords().backup;
  const ports = usePorts();
  const form = useForm<SecretValues>({
    defaultValues: { method: 'passphrase', passphrase: '', repeated: '', recoveryKey: '' },
  });
  const { control, getValues, setError, clearErrors, setFocus } = form;
  useClearOnChange(form);
  const refuse = (field: keyof SecretValues, message: string): void =>
    setError(field, { message }, { shouldFocus: true });

  const submit: SecretForm['submit'] = async (seal) => {
    const { method, passphrase, repeated, recoveryKey } = getValues();
    clearErrors();
    if (method === 'recoveryKey') {
      const known = await isRecoveryKey(ports, recoveryKey);
      return known ? seal(canonicalRecoveryKey(recoveryKey)) : refuse('recoveryKey', full.wrongKey);
    }
    if (!isLongEnough(passphrase)) return refuse('passphrase', full.tooShort(MIN_PASSPHRASE_LENGTH));
    const chosen = plainPunctuation(passphrase);
    return plainPunctuation(repeated) === chosen ? seal(chosen) : refuse('repeated', full.different);
  };

  return { control, submit, focusRepeat: () => setFocus('repeated') };
}
