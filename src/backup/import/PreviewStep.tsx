import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAreas } from '@/areas/use-areas';
import { useWords } from '@/i18n/use-words';
import {
  chosenArea,
  fateOf,
  followsForAll,
  replacementLoss,
  unconfirmedByName,
  WAYS,
  withChoice,
} from '@/merge/rules/choices';
import type { Arrival, Preview } from '@/merge/rules/preview';
import { previewItems } from '@/merge/rules/preview-items';
import { joinFields } from '@/text/direction';
import { useToday } from '@/time/use-now';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Concealable } from '@/ui/Concealable';
import { List } from '@/ui/lists/List';
import { SectionLabel } from '@/ui/lists/Rows';
import { confirm } from '@/ui/overlays/confirm';
import { choose } from '@/ui/overlays/menu';
import { ScreenFooter } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useAnnouncement } from '@/ui/use-announcement';
import { LongWorkView } from '../LongWorkView';
import { ArrivalCard } from './ArrivalCard';
import { PreviewSummary } from './PreviewSummary';
import type { ImportFlow } from './use-import';

export function PreviewStep({ flow, preview }: { flow: ImportFlow; preview: Preview }): ReactNode {
  const { fileImport, direction } = useWords();
  const { preview: words, match } = fileImport;
  const today = useToday();
  const areas = useAreas().data ?? [];
  const { choices, setChoices, work, problem } = flow;
  const { arrivals } = preview;
  const items = useMemo(() => previewItems(arrivals), [arrivals]);
  const unsettled = useMemo(() => arrivals.filter((each) => !fateOf(each, choices)).length, [arrivals, choices]);
  useAnnouncement(unsettled > 0 && words.unsettled(unsettled));

  /** The name of the area that the file would move a patient to, if they aren't there already. */
  function otherArea({ theirs, match: pairing }: Arrival): string | undefined {
    const incoming = preview.areas.find(({ row }) => row.id === theirs.areaId)!;
    const areaId = chosenArea(incoming, choices);
    return areaId === pairing?.mine.areaId ? undefined : (areas.find(({ id }) => id === areaId) ?? incoming.row).name;
  }

  async function chooseForAll(): Promise<void> {
    const options = WAYS.map((value) => ({ value, label: match.ways[value], detail: match.meanings[value] }));
    const way = await choose({ title: words.forAll, subtitle: words.forAllHint, options });
    if (way) setChoices((before) => withChoice(before, arrivals.filter(followsForAll), { way }));
  }

  async function commit(): Promise<void> {
    // Their cards may never have been scrolled to, and two people's records can't be pulled apart again.
    const names = unconfirmedByName(arrivals, choices).map(({ theirs }) => theirs.name);
    const samePeople = { title: match.byNameQuestion(names.length), message: joinFields(names, direction) };
    if (names.length > 0 && !(await confirm({ ...samePeople, confirm: match.ways.merge }))) return;

    const { patients, note, followUp } = replacementLoss(arrivals, choices);
    const question = { title: match.replaceQuestion(patients), message: match.replaceLoss(note, followUp) };
    if (note + followUp > 0 && !(await confirm({ ...question, confirm: match.ways.replace, danger: true }))) return;
    await flow.commit();
  }

  return (
    <>
      <Concealable concealed={!!work.running} className={work.running ? 'flex-1 opacity-40' : 'flex-1'}>
        <List
          data={items}
          ListHeaderComponent={<PreviewSummary flow={flow} preview={preview} areas={areas} />}
          renderItem={({ item }) =>
            'section' in item ? (
              <View className="mt-2 min-h-11 flex-row flex-wrap content-center items-center justify-between">
                <SectionLabel>{item.section === 'check' ? words.toCheck : words.groups[item.section]}</SectionLabel>
                {item.section === 'matched' && (
                  <Button small look="plain" label={words.forAll} onPress={chooseForAll} />
                )}
              </View>
            ) : (
              <ArrivalCard
                choices={choices}
                setChoices={setChoices}
                arrival={item.arrival}
                otherArea={otherArea(item.arrival)}
                today={today}
              />
            )
          }
        />
      </Concealable>
      <ScreenFooter>
        <View className="w-full gap-2">
          {!!problem && <Banner tint="danger" icon={CircleAlert} title={problem} />}
          {unsettled > 0 && (
            <Text role="status" variant="label" tone="soft" align="center">
              {words.unsettled(unsettled)}
            </Text>
          )}
          <LongWorkView work={work} />
          {!work.running && (
            <Button testID="import-confirm" label={words.confirm} disabled={unsettled > 0} onPress={commit} />
          )}
        </View>
      </ScreenFooter>
    </>
  );
}
