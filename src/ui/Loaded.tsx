import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { usePalette } from './theme';

/** Most reads finish within a frame or two, and a spinner that flashes only distracts. */
const SPINNER_DELAY_MS = 400;

export function Loading(): ReactNode {
  const [slow, setSlow] = useState(false);
  const { accent } = usePalette();
  const { loading } = useWords().common;
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View className="grow items-center justify-center p-6">
      {slow && <ActivityIndicator aria-label={loading} color={accent} />}
    </View>
  );
}

export function Gone(): ReactNode {
  const { gone } = useWords().common;
  return (
    <EmptyState icon={SearchX} title={gone.title} message={gone.message}>
      <Button label={gone.action} onPress={() => router.dismissTo('/')} />
    </EmptyState>
  );
}

interface Props<Data> {
  query: UseQueryResult<Data | null>;
  children(data: Data): ReactNode;
}

/** Tells a read that is loading, has failed or has found nothing (null) from one that has its data. */
export function Loaded<Data>({ query, children }: Props<Data>): ReactNode {
  const { common } = useWords();
  if (query.isError) {
    return (
      <EmptyState icon={CircleAlert} {...common.loadFailed}>
        <Button label={common.retry} onPress={() => query.refetch()} />
      </EmptyState>
    );
  }
  if (query.data === undefined) return <Loading />;
  return query.data === null ? <Gone /> : children(query.data);
}
