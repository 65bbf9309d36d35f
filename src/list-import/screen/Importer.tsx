import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useNotebook } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { SAFETY_FIELDS } from '@/tables/patient-fields';
import { Button } from '@/ui/Button';
import { useDiscardQuestion } from '@/ui/forms/use-discard-question';
import { useIsWide } from '@/ui/layout';
import { Loaded } from '@/ui/Loaded';
import { goBack } from '@/ui/navigation';
import { hideToast } from '@/ui/overlays/toast';
import { ScreenBody, ScreenFooter } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { importList } from '../plan/import-list';
import { tallyOf, type Plan } from '../plan/plan';
import { joinProblem } from '../plan/ways';
import { ListNotices } from './ListNotices';
import { ListSettings } from './ListSettings';
import { PreviewList } from './PreviewList';
import { hasOpenQuestion, Questions } from './Questions';
import { SourcePanel } from './SourcePanel';
import { useListDraft } from './use-list-draft';

/** What would be missed by someone who confirms without scrolling. */
function Reminders({ plan: { entries } }: { plan: Plan }): ReactNode {
  const { listImport } = useWords();
  const leftOut = entries.filter(({ included }) => !included.on).length;
  const kept = entries.flatMap(({ included, differences }) => differences.filter(({ on }) => !on || !included.on));
  const grave = SAFETY_FIELDS.map((field) => ({
    field,
    patients: kept.filter((each) => each.field === field).length,
  })).filter(({ patients }) => patients > 0);
  if (leftOut + grave.length === 0) return null;
  return (
    <View className="max-w-full grow flex-row flex-wrap gap-x-2">
      {grave.map(({ field, patients }) => (
        <Text key={field} variant="label" tone="danger">
          {listImport.notTaken[field](patients)}
        </Text>
      ))}
      {leftOut > 0 && (
        <Text variant="label" tone="soft">
          {listImport.leftOut(leftOut)}
        </Text>
      )}
    </View>
  );
}

export function Importer({ areaId }: { areaId: string }): ReactNode {
  const words = useWords();
  const { listImport } = words;
  const notebook = useNotebook();
  const wide = useIsWide();
  const [saving, setSaving] = useState(false);
  const draft = useListDraft(areaId, saving);
  const { source, table, preview, plan, readings, stale } = draft;
  const corrected = Object.keys(readings.corrections ?? {}).length > 0;
  const liftGuard = useDiscardQuestion(('text' in source && !!table) || corrected);

  const tally = plan && tallyOf(plan);
  const changes = !!tally && Object.values(tally).some(Boolean);
  const differences = plan?.entries.flatMap((entry) => entry.differences) ?? [];
  const unanswered =
    !!plan &&
    (hasOpenQuestion(preview.data!, plan) ||
      plan.entries.some((entry) => entry.included.on && entry.differences.some(joinProblem)));
  const unchanged = differences.length > 0 ? listImport.keepRecords : listImport.upToDate;

  async function confirm(): Promise<void> {
    if (plan) {
      hideToast();
      setSaving(true);
      try {
        await importList(notebook, areaId, plan, words);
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
      <ListNotices draft={draft} />
      {plan && <Questions draft={draft} preview={preview.data!} plan={plan} />}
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
              <PreviewList preview={data} plan={plan!} areaId={areaId} draft={draft} header={!wide && controls} />
            </View>
          </View>
          {tally && data.patients.length > 0 && (
            <ScreenFooter atEnd>
              <Reminders plan={plan} />
              <Button
                testID="list-import-confirm"
                label={unanswered ? listImport.answerFirst : changes ? listImport.confirm(tally) : unchanged}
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
