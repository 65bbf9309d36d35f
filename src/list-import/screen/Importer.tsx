import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useNotebook } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { Button } from '@/ui/Button';
import { useDiscardQuestion } from '@/ui/forms/use-discard-question';
import { useIsWide } from '@/ui/layout';
import { Loaded } from '@/ui/Loaded';
import { goBack } from '@/ui/navigation';
import { hideToast } from '@/ui/overlays/toast';
import { ScreenBody, ScreenFooter } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { importList } from '../plan/import-list';
import { tallyOf, type Plan } from '../plan/plan-import';
import { ListQuestions } from './ListQuestions';
import { ListSettings } from './ListSettings';
import { PreviewList } from './PreviewList';
import { SourcePanel } from './SourcePanel';
import { useListDraft } from './use-list-draft';

/** What would be missed by someone who confirms without scrolling. */
function Reminders({ plan: { entries } }: { plan: Plan }): ReactNode {
  const { listImport } = useWords();
  const leftOut = entries.filter(({ included }) => !included.on).length;
  const allergies = entries.filter(
    ({ included, differences }) => included.on && differences.some(({ field, on }) => field === 'allergies' && !on),
  ).length;
  if (leftOut + allergies === 0) return null;
  return (
    <View className="grow flex-row flex-wrap gap-x-2">
      {allergies > 0 && (
        <Text variant="label" tone="danger">
          {listImport.allergiesUnticked(allergies)}
        </Text>
      )}
      {leftOut > 0 && (
        <Text variant="label" tone="soft">
          {listImport.leftOut(leftOut)}
        </Text>
      )}
    </View>
  );
}

export function Importer({ areaId }: { areaId: string }): ReactNode {
  const { listImport } = useWords();
  const notebook = useNotebook();
  const wide = useIsWide();
  const [saving, setSaving] = useState(false);
  const draft = useListDraft(areaId, saving);
  const { source, table, preview, plan, choices, stale } = draft;
  const liftGuard = useDiscardQuestion('text' in source && !!table);

  const tally = plan && tallyOf(plan);
  const changes = !!tally && Object.values(tally).some(Boolean);
  const unanswered = Object.keys(preview.data?.questions ?? {}).some((topic) => !(topic in choices.answers));

  async function confirm(): Promise<void> {
    if (plan && changes) {
      hideToast();
      setSaving(true);
      try {
        await importList(notebook, areaId, plan);
      } catch (error) {
        setSaving(false);
        throw error;
      }
    }
    liftGuard();
    goBack(`/area/${areaId}`);
  }

  const controls = (
    <View className="gap-4">
      <SourcePanel draft={draft} roomy={wide || !table} />
      <ListQuestions draft={draft} />
      <ListSettings draft={draft} areaId={areaId} open={wide} />
    </View>
  );

  return (
    <Loaded query={preview}>
      {(data) => (
        <>
          <View className="flex-1 flex-row">
            {wide && (
              <View className="w-2/5">
                <ScreenBody>{controls}</ScreenBody>
              </View>
            )}
            <View className="flex-1">
              <PreviewList preview={data} plan={plan!} areaId={areaId} onTick={draft.tick} header={!wide && controls} />
            </View>
          </View>
          {tally && data.patients.length > 0 && (
            <ScreenFooter atEnd>
              <Reminders plan={plan} />
              <Button
                testID="list-import-confirm"
                label={unanswered ? listImport.answerFirst : changes ? listImport.confirm(tally) : listImport.upToDate}
                disabled={unanswered || stale || saving}
                busy={saving}
                onPress={confirm}
                className={wide ? 'grow' : 'w-full'}
              />
            </ScreenFooter>
          )}
        </>
      )}
    </Loaded>
  );
}
