import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

registerDynamicLanguage({ kotlin, swift });

function collectErrorNodes(node: SgNode): SgNode[] {
  const { start, end } = node.range();
  // Tree-sitter represents a missing token as a node of zero width.
  const isMissing = node.isLeaf() && start.index === end.index;
  return node.kind() === 'ERROR' || isMissing ? [node] : node.children().flatMap(collectErrorNodes);
}

/** Describes each syntax error as "line N: text". */
export function findSyntaxErrors(language: 'kotlin' | 'swift', source: string): string[] {
  return collectErrorNodes(parse(language, source).root()).map(
    (node) => `line ${node.range().start.line + 1}: ${node.text() || `missing ${node.kind()}`}`,
  );
}
