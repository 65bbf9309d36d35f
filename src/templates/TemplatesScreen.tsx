import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Template } from '@/db/schema';
import { useNotebook } from '@/db/use-notebook';
import { filledLines } from '@/documents/record-text';
import { useWords } from '@/i18n/use-words';
import { Button, IconButton } from '@/ui/Button';
import { CARD } from '@/ui/Card';
import { Header } from '@/ui/Header';
import { useIsWide } from '@/ui/layout';
import { Loaded } from '@/ui/Loaded';
import { goBack } from '@/ui/navigation';
import { Screen, ScreenBody } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { fillTemplate } from './fill-template';
import { NoTemplates } from './NoTemplates';
import { askForNewTemplate, askToRestoreDefaults, editTemplate, showTemplateOptions } from './template-actions';
import { useTemplates } from './use-templates';

export function TemplatesScreen(): ReactNode {
  const words = useWords().templates;
  const notebook = useNotebook();
  const wide = useIsWide();
  const query = useTemplates();
  return (
    <Screen width={wide ? 'wide' : 'column'}>
      <Header
        title={words.title}
        eyebrow={words.eyebrow}
        onBack={() => goBack('/settings')}
        actions={
          !!query.data?.length && (
            <IconButton look="primary" icon={Plus} label={words.new} onPress={() => askForNewTemplate(notebook)} />
          )
        }
      />
      <Loaded query={query}>
        {(templates) =>
          templates.length === 0 ? (
            <NoTemplates />
          ) : (
            <ScreenBody>
              <View className="-m-1 flex-row flex-wrap">
                {templates.map((template) => (
                  <View key={template.id} className={wide ? 'w-1/2 p-1' : 'w-full p-1'}>
                    <TemplateCard template={template} lines={wide ? 6 : 3} />
                  </View>
                ))}
              </View>
              <Button
                look="plain"
                icon={RotateCcw}
                label={words.restore.action}
                onPress={() => askToRestoreDefaults(notebook, templates)}
                className="self-center"
              />
            </ScreenBody>
          )
        }
      </Loaded>
    </Screen>
  );
}

function TemplateCard({ template, lines }: { template: Template; lines: number }): ReactNode {
  const words = useWords();
  const { templates, common } = words;
  const notebook = useNotebook();
  const opening = filledLines(fillTemplate(template.body, templates.example, words)).slice(0, lines);
  return (
    <View testID="template-row" className={`${CARD} grow flex-row`}>
      <Touchable onPress={() => editTemplate(template.id)} className="flex-1 py-3.5 ps-card">
        <Text testID="template-name" variant="row" className="mb-1">
          {template.name}
        </Text>
        {(opening.length > 0 ? opening : [templates.noText]).map((line, index) => (
          <Text key={index} aria-hidden variant="caption" tone="faint" numberOfLines={1}>
            {line}
          </Text>
        ))}
      </Touchable>
      <IconButton
        look="quiet"
        icon={Ellipsis}
        label={common.optionsFor(template.name)}
        onPress={() => showTemplateOptions(notebook, template)}
        className="m-1"
      />
    </View>
  );
}
