import { parseSync, traverse, type NodePath, type types } from '@babel/core';
import { uniqBy } from 'es-toolkit';
import { PARTIAL_GLOBALS, RUNTIME_GLOBALS } from './runtimeGlobals';

export interface GlobalReference {
  name: string;
  sourcePath: string;
}

/** Returns null when the device has the global, and the member of it, that `identifier` names. */
function getMissingExpression(
  identifier: NodePath<types.Identifier>,
): NodePath | null {
  const { node, parent, parentPath } = identifier;
  if (!identifier.isReferenced() || identifier.scope.getBinding(node.name)) {
    return null;
  }
  const members = PARTIAL_GLOBALS.get(node.name);
  if (!members) {
    return RUNTIME_GLOBALS.has(node.name) ? null : identifier;
  }
  const isMemberMissing =
    parent.type === 'MemberExpression' &&
    parent.property.type === 'Identifier' &&
    !members.includes(parent.property.name);
  return isMemberMissing ? parentPath : null;
}

function isFeatureTest({ key, node, parent }: NodePath): boolean {
  const isCondition = key === 'test' || parent.type === 'LogicalExpression';
  return (
    (parent.type === 'UnaryExpression' && parent.operator === 'typeof') ||
    (node.type === 'MemberExpression' && isCondition)
  );
}

function isInTryBlock(expression: NodePath): boolean {
  return expression.findParent(({ key }) => key === 'block') !== null;
}

/**
 * Lists the references in `bundleCode` to globals that a device lacks. A library may make one
 * inside a try block, or in a module that has a feature test for that global; our code may not.
 */
export function findMissingGlobals(
  bundleCode: string,
  getSourcePath: (lineIndex: number) => string,
): GlobalReference[] {
  const syntaxTree = parseSync(bundleCode, {
    configFile: false,
    sourceType: 'script',
  });
  if (!syntaxTree) {
    throw new Error('bundleCode could not be parsed');
  }
  const getKey = ({ name, sourcePath }: GlobalReference) =>
    `${name} ${sourcePath}`;
  const references: GlobalReference[] = [];
  const testedKeys = new Set<string>();

  traverse(syntaxTree, {
    Identifier(identifier) {
      const expression = getMissingExpression(identifier);
      const start = identifier.node.loc?.start;
      if (!expression || !start) {
        return;
      }
      const sourcePath = getSourcePath(start.line - 1);
      const reference = {
        name: bundleCode.slice(start.index, expression.node.loc?.end.index),
        sourcePath,
      };
      const isLibrary = sourcePath.includes('node_modules/');
      if (isLibrary && isFeatureTest(expression)) {
        testedKeys.add(getKey(reference));
      } else if (!isLibrary || !isInTryBlock(expression)) {
        references.push(reference);
      }
    },
  });
  return uniqBy(references, getKey).filter(
    reference => !testedKeys.has(getKey(reference)),
  );
}
