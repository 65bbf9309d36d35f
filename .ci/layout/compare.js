// Runs in the page. Lays the app out again as a 3x iPhone would.
import { Edge, Errata, loadYoga } from 'yoga-layout/load';
import { PIXELS_A_POINT, yogaTree } from './yoga-tree';

const STATUS_BAR = 47;
/** In points: more than rounding explains, and less than a line. */
const TOLERANCE = 8;

const loading = loadYoga();

function describe(element) {
  const classNames = [...element.classList].filter((name) => !/^(css|r)-/.test(name)).join(' ');
  return `${element.closest('[data-testid]')?.dataset.testid ?? ''} [${classNames}] "${element.textContent.slice(0, 40)}"`;
}

function faultOf({ element, node, lineHeight }) {
  const { width, height } = node.getComputedLayout();
  const { offsetWidth = width, offsetHeight = height } = element;
  if (!(Math.abs(width - offsetWidth) <= TOLERANCE && Math.abs(height - offsetHeight) <= TOLERANCE)) {
    return `is ${offsetWidth} × ${offsetHeight} in Chromium and ${Math.round(width)} × ${Math.round(height)} in Yoga`;
  }
  if (!lineHeight) {
    return (
      [...element.childNodes].some(({ nodeName, data }) => nodeName === '#text' && data) && 'holds text outside a Text'
    );
  }
  if (element.matches('input, textarea')) return false;
  const inner = [Edge.Top, Edge.Bottom].reduce(
    (left, edge) => left - node.getComputedPadding(edge) - node.getComputedBorder(edge),
    height,
  );
  const needed = Math.round(inner / lineHeight) * lineHeight;
  return needed > lineHeight && inner < needed && `is cut: its lines need ${needed} and get ${inner}`;
}

/**
 * In a row, Yoga starts a growing box from its least width, where CSS starts it from its content. That only shares the
 * spare room differently, so Chromium is made to do the same.
 */
function shareRoomAsYoga(app) {
  for (const element of app.querySelectorAll('[class*=grow][class*=min-w-]')) {
    const { flexBasis, minWidth } = window.getComputedStyle(element);
    const inRow = window.getComputedStyle(element.parentElement).flexDirection === 'row';
    if (inRow && flexBasis === 'auto') element.style.flexBasis = `calc-size(auto, max(size, ${minWidth}))`;
  }
}

const inView = (box) => (box.element.inert ? [] : [box, ...box.children.flatMap(inView)]);

/** `lineHeights` maps class names to what they compile to for a phone. */
window.compareWithYoga = async (lineHeights) => {
  const [Yoga] = await Promise.all([loading, window.document.fonts.ready]);
  const config = Yoga.Config.create();
  config.setErrata(Errata.All);
  config.setPointScaleFactor(PIXELS_A_POINT);
  const bench = window.document.body.appendChild(window.document.createElement('div'));
  bench.style.cssText = 'position: absolute; top: 0; width: 0; height: 0; overflow: hidden; contain: strict';

  const app = window.document.querySelector('[data-testid=theme-root]');
  const root = yogaTree(app, {
    bench,
    newNode: () => Yoga.Node.create(config),
    phoneLineHeight: ({ classList }) => [...classList].map((name) => lineHeights[name]).findLast(Boolean),
  });
  // Where a box falls on the screen decides how it is rounded.
  root.node.setPosition(Edge.Top, STATUS_BAR);
  root.node.calculateLayout(app.offsetWidth, app.offsetHeight);

  shareRoomAsYoga(app);
  const boxes = inView(root);
  const faults = boxes.filter(faultOf).map((box) => `${describe(box.element)} ${faultOf(box)}`);
  root.node.freeRecursive();
  bench.remove();
  return { faults, texts: boxes.filter((box) => box.lineHeight).length };
};
