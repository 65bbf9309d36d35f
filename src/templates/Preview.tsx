import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { isBlank } from '@/text/typed-text';
import { Card } from '@/ui/Card';
import { SectionLabel } from '@/ui/lists/Rows';
import { Paragraphs } from '@/ui/Paragraphs';
import { Text } from '@/ui/Text';

export function Preview({ label, text, children }: { label: string; text: string; children?: ReactNode }): ReactNode {
  const { noText } = useWords().templates;
  return (
    <View className="gap-1.5">
      <SectionLabel>{label}</SectionLabel>
      {children}
      {/* It takes focus so that a keyboard can scroll a pane that holds nothing else. */}
      <Card testID="template-preview" tabIndex={0}>
        {isBlank(text) ? <Text tone="faint">{noText}</Text> : <Paragraphs>{text.trimEnd()}</Paragraphs>}
      </Card>
    </View>
  );
}
