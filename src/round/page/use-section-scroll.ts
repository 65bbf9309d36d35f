import { createRef, useEffect, useState, type Ref } from 'react';
import type { ScrollViewProps, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { createStore, type StoreApi } from 'zustand';
import { onceEach } from '@/text/once-each';

export const LATER_SECTIONS = [
  'problems',
  'medications',
  'investigations',
  'procedures',
  'consultations',
  'hospitalCourse',
] as const;
export const PAGE_SECTIONS = ['history', 'notes', ...LATER_SECTIONS] as const;

export type PageSection = (typeof PAGE_SECTIONS)[number];

/** The section in view, which all of a round's pages follow. `scrolledOn` is the patient whose page is there already. */
export type SectionInView = StoreApi<{ section: PageSection; scrolledOn: string | null }>;

/** A section is in view once its start is this near the top. */
const NEAR_TOP = 32;
/** This much of something has to show for it to count as in sight. */
const GLIMPSE = 140;

export function useSectionInView(): SectionInView {
  const [store] = useState<SectionInView>(() =>
    createStore(() => ({ section: 'history' as PageSection, scrolledOn: null as string | null })),
  );
  return store;
}

interface SectionScroll {
  scroller: ScrollViewProps & { ref: Ref<KeyboardAwareScrollViewRef> };
  /** The ref of a section, of `content` as a whole, or of anything else that may have to be shown. */
  anchor(name: string): Ref<View>;
  /** Brings an anchor to the top. */
  show(name: string): Promise<void>;
  /** Scrolls no further than it takes to have an anchor's start in sight. */
  reveal(name: string): Promise<void>;
}

function sectionScroll(patientId: string, inView: SectionInView): SectionScroll {
  const anchor = onceEach(() => createRef<View>());
  let control: KeyboardAwareScrollViewRef | null = null;
  let [offset, height, steeredTo] = [0, 0, 0];

  const topOf = (name: string): Promise<number> =>
    new Promise((resolve) => {
      const [view, content] = [anchor(name).current, anchor('content').current];
      if (view && content) view.measureLayout(content, (_x, y) => resolve(y));
    });
  function steer(y: number): void {
    steeredTo = y;
    control?.scrollTo({ y, animated: false });
  }
  async function noteScroll(): Promise<void> {
    const tops = await Promise.all(PAGE_SECTIONS.map(topOf));
    const section =
      PAGE_SECTIONS[tops.indexOf(Math.max(...tops.filter((top) => top <= offset + NEAR_TOP)))] ?? 'history';
    if (section !== inView.getState().section) inView.setState({ section, scrolledOn: patientId });
  }

  return {
    anchor,
    async show(name) {
      const top = await topOf(name);
      // The flags and allergies come with the history, where both fit.
      steer(name === 'history' && top + GLIMPSE < height ? 0 : top);
    },
    async reveal(name) {
      const top = await topOf(name);
      steer(Math.min(Math.max(offset, top + GLIMPSE - height), top));
    },
    scroller: {
      ref: (view) => void (control = view),
      scrollEventThrottle: 100,
      // A page that another screen covers has no height.
      onLayout: ({ nativeEvent }) => void (height = nativeEvent.layout.height || height),
      onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        offset = contentOffset.y;
        const steered = Math.abs(offset - Math.min(steeredTo, contentSize.height - layoutMeasurement.height)) < 2;
        if (steered) return;
        steeredTo = NaN;
        void noteScroll();
      },
    },
  };
}

export function useSectionScroll(patientId: string, inView: SectionInView): SectionScroll {
  const [scroll] = useState(() => sectionScroll(patientId, inView));
  useEffect(
    () => inView.subscribe(({ section, scrolledOn }) => void (scrolledOn === patientId || scroll.show(section))),
    [inView, patientId, scroll],
  );
  return scroll;
}
