import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { goBack } from './navigation';
import { ScreenBody } from './Screen';
import { usePalette } from './theme';
import { useAnnouncement } from './use-announcement';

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
    <EmptyState alone icon={SearchX} title={gone.title} message={gone.message}>
      <Button label={gone.action} onPress={() => router.dismissTo('/')} />
    </EmptyState>
  );
}

function Failed({ alone, onRetry }: { alone?: boolean; onRetry(): unknown }): ReactNode {
  const { common } = useWords();
  useAnnouncement(common.loadFailed.title);
  const notice = (
    <EmptyState alone={alone} icon={CircleAlert} {...common.loadFailed}>
      <Button label={common.retry} onPress={onRetry} />
      {alone && <Button look="secondary" label={common.back} onPress={goBack} />}
    </EmptyState>
  );
  return alone ? <ScreenBody>{notice}</ScreenBody> : notice;
}

export interface Loadable<Data> {
  data: Data | null | undefined;
  isError: boolean;
  refetch(): unknown;
}

/** Several reads as one, which has its data once they all have. */
export function allOf<Data extends object>(reads: { [Name in keyof Data]: Loadable<Data[Name]> }): Loadable<Data> {
  const named = Object.entries<Loadable<unknown>>(reads);
  const values = named.map(([, { data }]) => data);
  const whole = Object.fromEntries(named.map(([name, { data }]) => [name, data])) as Data;
  return {
    data: values.includes(null) ? null : values.includes(undefined) ? undefined : whole,
    isError: named.some(([, { isError }]) => isError),
    refetch: () => Promise.all(named.map(([, read]) => read.refetch())),
  };
}

interface Props<Data> {
  query: Loadable<Data>;
  /** Set where the screen has no header until this has loaded, so that a failure still offers a way back. */
  alone?: boolean;
  children(data: Data): ReactNode;
}

/** Tells a read that is loading, has failed or has found nothing (null) from one that has its data. */
export function Loaded<Data>({ query, alone, children }: Props<Data>): ReactNode {
  if (query.isError) return <Failed alone={alone} onRetry={() => query.refetch()} />;
  if (query.data === undefined) return <Loading />;
  return query.data === null ? <Gone /> : children(query.data);
}
