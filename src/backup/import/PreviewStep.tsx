import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode } from 'react';
import { View } from 'react-native';
import { useAreas } from '@/areas/use-areas';
import { useWords } from '@/i18n/use-words';
import {
  answeringAll,
  chosenArea,
  fateOf,
  followsForAll,
  isSafetyClash,
  unconfirmedByName,
  WAYS,
  withChoice,
} from '@/merge/rules/choices';
import type { IncomingPatient, Preview } from '@/merge/rules/preview';
import { previewItems } from '@/merge/rules/preview-items';
import { bedAndName } from '@/patients/describe';
import { joinFields } from '@/text/direction';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Concealable } from '@/ui/Concealable';
import { List } from '@/ui/lists/List';
import { SectionLabel } from '@/ui/lists/Rows';
import { confirm } from '@/ui/overlays/confirm';
import { openMenu } from '@/ui/overlays/menu';
import { ScreenFooter } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useAnnouncement } from '@/ui/use-announcement';
import { LongWorkView } from '../LongWorkView';
import { describeLoss } from './describe-changes';
import { IncomingCard } from './IncomingCard';
import { PreviewSummary } from './PreviewSummary';
import type { ImportFlow } from './use-import';

export function PreviewStep({
  flow,
  preview,
  laterTurn,
}: {
  flow: ImportFlow;
  preview: Preview;
  laterTurn: boolean;
}): ReactNode {
  const allWords = useWords();
  const { preview: words, match } = allWords.fileImport;
  const areas = useAreas().data ?? [];
  const { choices, setChoices, chooseRecord, work, problem } = flow;
  const { patients } = preview;
  const items = previewItems(patients);
  const unsettled = patients.filter((each) => !fateOf(each, choices)).length;
  useAnnouncement(unsettled > 0 && words.unsettled(unsettled));

  const areaName = (areaId?: string | null): string | undefined => areas.find(({ id }) => id === areaId)?.name;
  function theirArea({ theirs }: IncomingPatient): string {
    const incoming = preview.areas.find(({ row }) => row.id === theirs.areaId)!;
    return areaName(chosenArea(incoming, choices)) ?? incoming.row.name;
  }

  function chooseForAll(): Promise<void> {
    const following = patients.filter(followsForAll);
    const apply = (change: Parameters<typeof withChoice>[2]) => (): void =>
      setChoices((before) => withChoice(before, following, change));
    const clashing = following.some((each) => each.match?.clashes.some((clash) => !isSafetyClash(clash)));
    return openMenu({
      title: words.forAll,
      subtitle: words.forAllHint,
      actions: [
        ...WAYS.map((way) => ({ label: match.ways[way], detail: match.meanings[way], run: apply({ way }) })),
        ...(['mine', 'theirs'] as const).map(
          (side) => clashing && { label: words.everyClash[side], run: apply((each) => answeringAll(each, side)) },
        ),
      ],
    });
  }

  async function commit(): Promise<void> {
    // Their cards may never have been scrolled to, and two people's records can't be pulled apart again.
    const names = unconfirmedByName(patients, choices).map(({ theirs }) => theirs.name);
    const samePeople = { title: match.byNameQuestion(names.length), message: joinFields(names, allWords.direction) };
    if (names.length > 0 && !(await confirm({ ...samePeople, confirm: match.ways.merge }))) return;

    const replaced = patients.flatMap((each) => (fateOf(each, choices) === 'replace' ? each.match! : []));
    const losses = replaced.flatMap((each) =>
      describeLoss(each, allWords) ? `${bedAndName(each.mine, allWords)}\n${describeLoss(each, allWords)}` : [],
    );
    const question = { title: match.replaceQuestion(replaced.length), message: losses.join('\n\n') };
    if (losses.length > 0 && !(await confirm({ ...question, confirm: match.ways.replace, danger: true }))) return;
    await flow.commit();
  }

  return (
    <>
      <Concealable concealed={!!work.running} className={work.running ? 'flex-1 opacity-40' : 'flex-1'}>
        <List
          data={items}
          ListHeaderComponent={
            laterTurn ? (
              <Banner tint="warn" icon={CircleAlert} {...words.joinedHere} />
            ) : (
              <PreviewSummary flow={flow} preview={preview} areas={areas} />
            )
          }
          renderItem={({ item }) =>
            'section' in item ? (
              <View className="mt-2 min-h-11 flex-row flex-wrap content-center items-center justify-between">
                <SectionLabel>{item.section === 'check' ? words.toCheck : words.groups[item.section]}</SectionLabel>
                {(item.section === 'matched' || item.section === 'check') && (
                  <Button small look="plain" label={words.forAll} onPress={chooseForAll} />
                )}
              </View>
            ) : (
              <IncomingCard
                {...{ choices, setChoices, chooseRecord }}
                incoming={item.incoming}
                myArea={areaName(item.incoming.match?.mine.areaId) ?? ''}
                theirArea={theirArea(item.incoming)}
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
