// A browser takes any class, and a phone drops without a word whatever NativeWind can't compile.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const { test } = require('node:test');
const ts = require('typescript');
const compileStyles = require('../test/support/compile-styles');

/** Each does for a browser what a phone does in another way. */
const BROWSER_ONLY = ['touch-pan-x', 'touch-pan-y'];

const isPlainText = (node) => ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node);

/** Whether the value of `node` goes straight into a class attribute. */
function reachesClassName(node) {
  const { parent } = node;
  if (ts.isJsxAttribute(parent)) return /classname$/i.test(parent.name.getText());
  if (ts.isCallExpression(parent)) return parent.expression.getText() === 'classes';
  const passesOn = ts.isBinaryExpression(parent)
    ? ['&&', '||', '??'].includes(parent.operatorToken.getText())
    : ['JsxExpression', 'ConditionalExpression', 'ParenthesizedExpression', 'TemplateExpression', 'TemplateSpan'].some(
        (kind) => parent.kind === ts.SyntaxKind[kind],
      );
  return passesOn && reachesClassName(parent);
}

function stringsIn(file) {
  const strings = [];
  (function visit(node) {
    if (isPlainText(node))
      strings.push({ file, names: node.text.match(/\S+/g) ?? [], certain: reachesClassName(node) });
    ts.forEachChild(node, visit);
  })(ts.createSourceFile(file, fs.readFileSync(file, 'utf8'), ts.ScriptTarget.Latest, true));
  return strings;
}

const strings = ['app', 'src'].flatMap((folder) => ts.sys.readDirectory(folder, ['.ts', '.tsx'])).flatMap(stringsIn);

for (const platform of ['ios', 'android']) {
  test(`every class name compiles for ${platform}`, (context) => {
    const rules = new Map(Object.entries(JSON.parse(compileStyles(platform)).rules));
    const compiles = (name) => rules.get(name)?.n?.some((rule) => rule.d?.length) && !rules.get(name).warnings;
    // A string in a table or a constant is taken for a list of classes if it holds one.
    const used = strings
      .filter(({ names, certain }) => certain || names.some((name) => name.includes('-') && compiles(name)))
      .flatMap(({ file, names }) => names.map((name) => ({ file, name })));
    context.diagnostic(`${new Set(used.map(({ name }) => name)).size} classes`);

    assert.ok(used.some(({ name }) => name === 'bg-page'));
    assert.deepEqual(
      used.filter(({ name }) => !compiles(name) && !BROWSER_ONLY.includes(name)),
      [],
    );
  });
}
