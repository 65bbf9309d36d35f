import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useWords } from '@/i18n/use-words';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Input, type InputHandle } from '../Input';

interface Props {
  onSearch(query: string): void;
  /** For a field that searches something other than patients. */
  label?: string;
  testID?: string;
  ref?: Ref<InputHandle>;
}

/** Keeps its content mounted, so that the first key of a search draws nothing but the results. */
function ShownWhile({ condition, children }: { condition: StoreApi<boolean>; children: ReactNode }): ReactNode {
  return <View className={useStore(condition) ? 'flex' : 'hidden'}>{children}</View>;
}

export function SearchField({ onSearch, label, testID, ref }: Props): ReactNode {
  const words = useWords();
  const input = useRef<InputHandle>(null);
  const [filled] = useState(() => createStore(() => false));
  useImperativeHandle(ref, () => input.current!, []);

  function search(query: string): void {
    filled.setState(query !== '');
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
        aria-label={label ?? words.search.label}
        placeholder={label ?? words.search.field}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={search}
        className="min-h-11 min-w-0 flex-1"
      />
      <ShownWhile condition={filled}>
        <IconButton repeatable look="quiet" icon={X} label={words.common.clearSearch} onPress={clear} />
      </ShownWhile>
    </View>
  );
}
