import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { memo, startTransition, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Input, type InputHandle } from './Input';

interface Props {
  onSearch(query: string): void;
  testID?: string;
  ref?: Ref<InputHandle>;
}

export const SearchField = memo(function SearchField({ onSearch, testID, ref }: Props): ReactNode {
  const words = useWords();
  const input = useRef<InputHandle>(null);
  const [filled, setFilled] = useState(false);
  useImperativeHandle(ref, () => input.current!, []);

  function search(query: string): void {
    startTransition(() => setFilled(query !== ''));
    onSearch(query);
  }

  function clear(): void {
    input.current?.clear();
    search('');
  }

  return (
    <View className="flex-row items-center gap-2 rounded-full border border-line bg-card ps-3.5">
      <Icon glyph={Search} tone="faint" size={17} />
      <Input
        bare
        ref={input}
        testID={testID}
        role="searchbox"
        aria-label={words.search.label}
        placeholder={words.search.field}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={search}
        className="min-h-11 min-w-0 flex-1"
      />
      {filled && <IconButton repeatable look="quiet" icon={X} label={words.common.clearSearch} onPress={clear} />}
    </View>
  );
});
