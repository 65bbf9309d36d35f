// Runs in the page. Builds the tree that React Native would hand Yoga for an element.
import {
  Align,
  Direction,
  Display,
  Edge,
  FlexDirection,
  Gutter,
  Justify,
  MeasureMode,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout/load';

export const PIXELS_A_POINT = 3;
const EDGES = { left: Edge.Left, right: Edge.Right, top: Edge.Top, bottom: Edge.Bottom };
/** Chromium counts in 64ths of a pixel, and would wrap a text that is given just its own width. */
const LEEWAY = 0.02;

/** Yoga's value for a CSS keyword. */
function option(options, keyword, normal) {
  const value =
    keyword === 'normal' ? normal : options[keyword.replace(/(?:^|-)(.)/g, (_, first) => first.toUpperCase())];
  if (value === undefined) throw new Error(`Yoga has no "${keyword}"`);
  return value;
}

const styleOf = (element) => window.getComputedStyle(element);
const isText = (element) => element.matches('[dir=auto], input, textarea');
const childrenOf = (element) =>
  [...element.children].flatMap((child) => (styleOf(child).display === 'contents' ? childrenOf(child) : child));
const toPixels = (points) => Math.ceil(points * PIXELS_A_POINT) / PIXELS_A_POINT;

function copyStyle(element, node) {
  const style = element.computedStyleMap();
  const word = (property) => String(style.get(property));
  const length = (property) => {
    const { unit, value } = style.get(property);
    return { px: value, percent: `${value}%` }[unit];
  };

  node.setDirection(word('direction') === 'rtl' ? Direction.RTL : Direction.LTR);
  node.setPositionType(/absolute|fixed/.test(word('position')) ? PositionType.Absolute : PositionType.Relative);
  node.setFlexDirection(option(FlexDirection, word('flex-direction')));
  node.setFlexWrap(word('flex-wrap') === 'wrap' ? Wrap.Wrap : Wrap.NoWrap);
  node.setFlexGrow(Number(word('flex-grow')));
  // A browser's texts and inputs shrink unasked, and a phone's don't.
  node.setFlexShrink(
    Number(isText(element) ? /(^| )(shrink( |$)|flex-1|flex-\[)/.test(element.className) : word('flex-shrink')),
  );
  node.setFlexBasis(length('flex-basis') ?? 'auto');
  node.setAlignItems(option(Align, word('align-items'), Align.Stretch));
  node.setAlignSelf(option(Align, word('align-self'), Align.Auto));
  node.setAlignContent(option(Align, word('align-content'), Align.FlexStart));
  node.setJustifyContent(option(Justify, word('justify-content'), Justify.FlexStart));
  node.setWidth(length('width') ?? 'auto');
  node.setHeight(length('height') ?? 'auto');
  node.setMinWidth(length('min-width') || undefined);
  node.setMinHeight(length('min-height') || undefined);
  node.setMaxWidth(length('max-width'));
  node.setMaxHeight(length('max-height'));
  node.setGap(Gutter.Row, length('row-gap'));
  node.setGap(Gutter.Column, length('column-gap'));
  if (/auto|scroll/.test(word('overflow-x') + word('overflow-y'))) node.setOverflow(Overflow.Scroll);
  for (const [side, edge] of Object.entries(EDGES)) {
    node.setMargin(edge, length(`margin-${side}`) ?? 'auto');
    node.setPadding(edge, length(`padding-${side}`));
    node.setBorder(edge, parseFloat(styleOf(element)[`border-${side}-width`]));
    node.setPosition(edge, length(side));
  }
}

/** Chromium breaks the lines, in a copy on `bench`. They are then measured as iOS measures them. */
function measureText(box, { bench, phoneLineHeight }) {
  const line = parseFloat(styleOf(box.element).lineHeight);
  box.lineHeight = phoneLineHeight(box.element);
  box.node.setMeasureFunc((width, widthMode, height, heightMode) => {
    const unbounded = widthMode === MeasureMode.Undefined;
    const copy = bench.appendChild(box.element.cloneNode(true));
    copy.style.cssText += `; position: absolute; inset: auto; margin: 0; border: 0; padding: 0; height: auto;
      min-width: 0; min-height: 0; max-width: ${unbounded ? 'none' : `${width + LEEWAY}px`};
      width: ${widthMode === MeasureMode.Exactly ? `${width + LEEWAY}px` : 'max-content'}`;
    const drawn = copy.getBoundingClientRect();
    copy.remove();
    const needed = toPixels(Math.round(drawn.height / line) * box.lineHeight);
    return {
      width: Math.min(toPixels(drawn.width), unbounded ? Infinity : width),
      height: Math.min(needed, heightMode === MeasureMode.Undefined ? Infinity : height),
    };
  });
}

/** Gives `{ element, node, children }`, with a `lineHeight` if it is a text. */
export function yogaTree(element, tools) {
  const box = { element, node: tools.newNode(), children: [] };
  if (styleOf(element).display === 'none') {
    box.node.setDisplay(Display.None);
    return box;
  }
  copyStyle(element, box.node);
  if (element.matches('svg')) {
    box.node.setWidth(element.clientWidth);
    box.node.setHeight(element.clientHeight);
  } else if (isText(element)) {
    measureText(box, tools);
  } else {
    box.children = childrenOf(element).map((child) => yogaTree(child, tools));
    box.children.forEach((child, index) => box.node.insertChild(child.node, index));
  }
  return box;
}
