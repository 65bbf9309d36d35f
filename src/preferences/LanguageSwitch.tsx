import type { ReactNode } from 'react';
import { languageOptions } from '@/i18n/languages';
import { useLanguage, useWords } from '@/i18n/use-words';
import { usePorts } from '@/ports/use-ports';
import { Choices } from '@/ui/forms/Choices';
import { changeDisplay } from './display-actions';

/** For the screens that come before Settings can be reached. */
export function LanguageSwitch(): ReactNode {
  const { keyStore } = usePorts();
  return (
    <Choices
      label={useWords().settings.language.label}
      options={languageOptions()}
      value={useLanguage()!}
      onChange={(language) => changeDisplay(keyStore, { language })}
    />
  );
}
