import type { ReactNode } from 'react';
import { languageOptions } from '@/i18n/languages';
import { showLanguage, useLanguage, useWords } from '@/i18n/use-words';
import { Choices } from './Choices';

export function LanguageSwitch(): ReactNode {
  const { label } = useWords().settings.language;
  return <Choices label={label} options={languageOptions()} value={useLanguage()!} onChange={showLanguage} />;
}
