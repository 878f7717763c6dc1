const { TypeFlags } = require('typescript');

// Components named *Text, and the library components that wrap their children in Text.
const TEXT_CONTAINER_NAME =
  /Text$|^(TSpan|Button|Chip|Badge|Banner|Snackbar|Dialog\.Title)$/;

/** The content of a ReactNode is checked where it is written, not where it is placed. */
function isReactNode(type) {
  return (
    type.isUnion() &&
    type.types.some(({ symbol }) => symbol?.name === 'Iterable')
  );
}

/* eslint-disable no-bitwise -- TypeFlags is a bit mask. */
function includesText(checker, type) {
  if (type.isUnionOrIntersection()) {
    return (
      !isReactNode(type) && type.types.some(part => includesText(checker, part))
    );
  }
  if (checker.isArrayType(type)) {
    return includesText(checker, checker.getTypeArguments(type)[0]);
  }
  return (type.flags & (TypeFlags.StringLike | TypeFlags.NumberLike)) !== 0;
}
/* eslint-enable no-bitwise */

/** A browser displays text in any element; React Native displays it only inside Text. */
module.exports = {
  meta: {
    type: 'problem',
    schema: [],
    messages: {
      unwrappedText:
        'A string or number child must be inside AppText. For `value && <View />`, use a boolean condition.',
    },
  },
  create(context) {
    const { sourceCode } = context;
    const { program, esTreeNodeToTSNodeMap, getTypeAtLocation } =
      sourceCode.parserServices;
    const checker = program.getTypeChecker();

    function rendersText(expression) {
      return expression.operator === '&&' &&
        isReactNode(getTypeAtLocation(expression.left))
        ? rendersText(expression.right)
        : includesText(checker, getTypeAtLocation(expression));
    }

    function declaresTextChildren(openingElement) {
      const { attributes } = esTreeNodeToTSNodeMap.get(openingElement);
      const children = checker
        .getContextualType(attributes)
        ?.getProperty('children');
      return (
        children !== undefined &&
        includesText(checker, checker.getTypeOfSymbol(children))
      );
    }

    function acceptsText(node) {
      if (node.type === 'JSXElement') {
        return (
          TEXT_CONTAINER_NAME.test(
            sourceCode.getText(node.openingElement.name),
          ) || declaresTextChildren(node.openingElement)
        );
      }
      return Boolean(node.parent) && acceptsText(node.parent);
    }

    function validateTextChild(node) {
      if (!acceptsText(node.parent)) {
        context.report({ node, messageId: 'unwrappedText' });
      }
    }

    return {
      JSXText(node) {
        // JSX drops whitespace only when it contains a line break.
        if (!/^\s*\n\s*$/.test(node.value)) {
          validateTextChild(node);
        }
      },
      ':matches(JSXElement, JSXFragment) > JSXExpressionContainer[expression.type!="JSXEmptyExpression"]'(
        node,
      ) {
        if (rendersText(node.expression)) {
          validateTextChild(node);
        }
      },
    };
  },
};
