import { readdirSync, readFileSync } from 'node:fs';

import ts from 'typescript';

/** Lists the production source files under `directories` whose text matches every one of `patterns`. */
export function findSourceFiles(directories, ...patterns) {
  return directories
    .flatMap((directory) => readdirSync(directory, { recursive: true }).map((name) => `${directory}/${name}`))
    .filter((path) => /\.tsx?$/.test(path) && !/node_modules|\.test\./.test(path))
    .filter((path) => patterns.every((pattern) => pattern.test(readFileSync(path, 'utf8'))))
    .sort();
}

/** Returns every string that the type of `expression` admits. */
function listPossibleValues(checker, expression) {
  const type = checker.getTypeAtLocation(expression);
  const constraint = checker.getBaseConstraintOfType(type) ?? type;
  return (constraint.isUnion() ? constraint.types : [constraint]).map((member) => {
    if (member.isStringLiteral()) return member.value;
    throw new Error(
      `Expected a literal type for ${expression.getText()} in ${expression.getSourceFile().fileName}`,
    );
  });
}

/** Lists `{ collection, field }` of every `queryRecords` call that can run on the server. */
export function listHandlerQueries() {
  const paths = findSourceFiles(['domain', 'functions'], /queryRecords\(/).filter(
    // These files implement the method, or call it on a company in memory.
    (path) => !/^(domain\/records\/(Record|ReadLog)|functions\/(commit|demo\/sample)\/)/.test(path),
  );
  const { options } = ts.getParsedCommandLineOfConfigFile('tsconfig.json', { types: [] }, ts.sys);
  const program = ts.createProgram(paths, options);
  const checker = program.getTypeChecker();
  const queries = [];
  function visitNode(node) {
    if (ts.isCallExpression(node) && node.expression.name?.text === 'queryRecords') {
      const [collections, fields] = node.arguments
        .slice(0, 2)
        .map((argument) => listPossibleValues(checker, argument));
      for (const collection of collections) queries.push(...fields.map((field) => ({ collection, field })));
    }
    ts.forEachChild(node, visitNode);
  }
  for (const path of paths) visitNode(program.getSourceFile(path));
  return queries;
}
