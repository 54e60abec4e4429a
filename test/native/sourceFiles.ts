import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import ts from 'typescript';

import { ROOT_DIRECTORY } from '../../scripts/paths';

const SWIFT_DIRECTORY = path.join(ROOT_DIRECTORY, 'modules/keyboard/ios');

/** Joins the Swift files whose path contains `pathPart`, without their comments. */
export function readSwiftSource(pathPart: string) {
  return readdirSync(SWIFT_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.swift') && filePath.includes(pathPart))
    .map((filePath) => readFileSync(path.join(SWIFT_DIRECTORY, filePath), 'utf8'))
    .reduce((joinedSource, source) => joinedSource + source)
    .replace(/^\s*\/\/.*$/gm, '');
}

/** The distinct values of `pattern`'s first group, sorted. */
export function findNames(source: string, pattern: RegExp) {
  return [...new Set(Array.from(source.matchAll(pattern), (match) => match[1]))].sort();
}

/** Reads the type aliases that the TypeScript files at `filePaths` declare. */
export function loadTypeAliases(filePaths: readonly string[]) {
  const absolutePaths = filePaths.map((filePath) => path.join(ROOT_DIRECTORY, filePath));
  const program = ts.createProgram(absolutePaths, {
    strict: true,
    types: [],
    lib: ['lib.es5.d.ts'],
  });
  const checker = program.getTypeChecker();
  const aliases = absolutePaths.flatMap((filePath) =>
    program.getSourceFile(filePath)!.statements.filter(ts.isTypeAliasDeclaration),
  );

  function getType(typeName: string) {
    const alias = aliases.find(({ name }) => name.text === typeName);
    if (alias === undefined) {
      throw new Error(`typeName ${typeName} is not declared in ${filePaths.join(', ')}`);
    }
    return checker.getTypeAtLocation(alias);
  }

  function getPropertyType(typeName: string, propertyName: string) {
    return checker.getTypeOfSymbol(getType(typeName).getProperty(propertyName)!);
  }

  return {
    /** Sorted; the name of an optional property ends in `?`. */
    getPropertyNames: (typeName: string) =>
      getType(typeName)
        .getProperties()
        .map(({ name, flags }) => (flags & ts.SymbolFlags.Optional ? `${name}?` : name))
        .sort(),
    /** The sorted members of a property whose type is a union of string literals. */
    getLiteralValues: (typeName: string, propertyName: string) =>
      findNames(
        checker.typeToString(
          getPropertyType(typeName, propertyName),
          undefined,
          ts.TypeFormatFlags.InTypeAlias | ts.TypeFormatFlags.NoTruncation,
        ),
        /"(\w+)"/g,
      ),
    describeMethod(typeName: string, name: string) {
      const [signature] = getPropertyType(typeName, name).getCallSignatures();
      return {
        name,
        isAsync: signature.getReturnType().getSymbol()?.name === 'Promise',
        parameterNames: signature.parameters.map((parameter) => parameter.name),
      };
    },
  };
}
