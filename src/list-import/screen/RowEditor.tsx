import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { inputMessage } from '@/i18n/input-message';
import { useWords } from '@/i18n/use-words';
import { joinFields } from '@/text/direction';
import type { InputProblem } from '@/text/input-error';
import { LIMITS } from '@/text/limits';
import { isBlank } from '@/text/typed-text';
import { Button } from '@/ui/Button';
import { TextField } from '@/ui/forms/Field';
import { Paragraphs } from '@/ui/Paragraphs';
import { Text } from '@/ui/Text';
import { wholeName } from '../read/cell-values';
import type { Source } from '../read/listed-patient';
import { isProse, LONGEST_LINE, ROLES, type Role, type Written } from '../table';
import { roleLabel } from './describe-list';

const ALWAYS_SHOWN: readonly Role[] = ['name', 'bed', 'mrn', 'ageYears', 'sex', 'diagnosis', 'allergies'];

/** A row's values as the list writes them, beneath the text that they came from. They are read again once saved. */
export function RowEditor({ source, onSave }: { source: Source; onSave(written: Written): void }): ReactNode {
  const words = useWords();
  const typed = useRef({ ...source.written });
  const [showsAll, setShowsAll] = useState(false);
  const [problem, setProblem] = useState<InputProblem>();
  const usual = ROLES.filter((role) => source.written[role] || ALWAYS_SHOWN.includes(role));
  const roles = showsAll ? [...new Set([...usual, ...ROLES.filter((role) => role !== 'unplaced')])] : usual;
  const error = inputMessage(problem, LIMITS.patientName, words);

  function save(): void {
    const filled = Object.entries(typed.current).filter(([, text]) => !isBlank(text));
    const written = Object.fromEntries(filled.map(([role, text]) => [role, text.trim()]));
    const name = wholeName(written);
    if (name && name.length <= LIMITS.patientName) onSave(written);
    else setProblem(name ? 'tooLong' : 'required');
  }

  return (
    <>
      <View className="rounded-chip bg-well px-3 py-2">
        <Paragraphs variant="caption" tone="soft">
          {source.text
            .slice(0, LONGEST_LINE)
            .split('\n')
            .map((line) => joinFields(line.split('\t'), words.direction))
            .join('\n')}
        </Paragraphs>
      </View>
      <View className="flex-row flex-wrap gap-3">
        {roles.map((role) => (
          <TextField
            key={role}
            label={roleLabel(role, words)}
            defaultValue={source.written[role]}
            multiline={isProse(role)}
            autoCorrect={false}
            error={role === 'name' ? error : undefined}
            onChangeText={(text) => {
              typed.current[role] = text;
              setProblem(undefined);
            }}
            className={isProse(role) || role === 'name' ? 'w-full' : 'min-w-28 grow basis-2/5'}
          />
        ))}
      </View>
      {!!error && (
        <Text aria-hidden variant="caption" weight="strong" tone="danger">
          {words.documents.labelled(roleLabel('name', words), error)}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2.5">
        {!showsAll && (
          <Button
            look="secondary"
            icon={Plus}
            label={words.listImport.correct.moreFields}
            onPress={() => setShowsAll(true)}
          />
        )}
        <Button label={words.common.save} onPress={save} className="grow" />
      </View>
    </>
  );
}
