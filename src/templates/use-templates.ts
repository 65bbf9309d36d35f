import type { UseQueryResult } from '@tanstack/react-query';
import type { Template } from '@/db/schema';
import { useLiveQuery } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { readTemplates } from './template-queries';

export function useTemplates(): UseQueryResult<Template[]> {
  const words = useWords();
  return useLiveQuery({
    key: ['templates', words.language],
    read: (reader) => readTemplates(reader, words),
    topics: ['templates'],
  });
}
