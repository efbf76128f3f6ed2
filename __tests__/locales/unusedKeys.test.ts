import {join} from 'node:path';
import ts from 'typescript';
import english from '../../locales/en.json';
import {flatten, PLURAL_ENDING} from '../support/localeKeys';

const ROOT = join(__dirname, '../..');
const ENTRIES = ['App.tsx', 'cli/main.ts', 'web/main.ts'];

const {config} = ts.readConfigFile(join(ROOT, 'tsconfig.json'), ts.sys.readFile);
const program = ts.createProgram(
  ENTRIES.map(entry => join(ROOT, entry)),
  ts.parseJsonConfigFileContent(config, ts.sys, ROOT).options,
);
const checker = program.getTypeChecker();

function valuesOf(expression: ts.Expression): string[] {
  const found = checker.getTypeAtLocation(expression);
  const type = checker.getBaseConstraintOfType(found) ?? found;
  return (type.isUnion() ? type.types : [type]).flatMap(each =>
    each.isLiteral() ? String(each.value) : [],
  );
}

/** The strings in some code. `lean.${side}` gives one for each side that its type allows. */
function stringsIn(node: ts.Node, found: Set<string>) {
  if (ts.isStringLiteralLike(node)) {
    found.add(node.text);
  } else if (ts.isTemplateExpression(node) && node.head.text.split('.')[0] in english) {
    node.templateSpans
      .reduce(
        (starts, {expression, literal}) =>
          valuesOf(expression).flatMap(value => starts.map(start => start + value + literal.text)),
        [node.head.text],
      )
      .forEach(text => found.add(text));
  }
  node.forEachChild(child => stringsIn(child, found));
}

test('the app or the command line uses every locale key', () => {
  const used = new Set<string>();
  program
    .getSourceFiles()
    .filter(({fileName}) => !/node_modules|\.json$/.test(fileName))
    .forEach(file => stringsIn(file, used));

  const keys = flatten(english).map(([key]) => key.replace(PLURAL_ENDING, ''));
  expect(keys.filter(key => !used.has(key))).toEqual([]);
});
