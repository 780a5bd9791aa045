import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

registerDynamicLanguage({ swift });

export function parseSwift(source: string): SgNode {
  return parse('swift', source).root();
}

/** The parser marks unexpected text as ERROR, and inserts an empty node for a missing token. */
export function listSyntaxErrors(node: SgNode): string[] {
  const { start, end } = node.range();
  if (node.kind() === 'ERROR' || start.index === end.index) {
    return [`line ${start.line + 1}: ${node.kind()} ${node.text()}`];
  }
  return node.children().flatMap(listSyntaxErrors);
}

/** Returns the declared type of each stored instance property of `structName`. */
export function readStructFields(root: SgNode, structName: string): Record<string, string> {
  const declaration = root.children().find((node) => node.field('name')?.text() === structName);
  if (!declaration) throw new Error(`No declaration has structName ${structName}`);
  const fields = declaration
    .field('body')
    .children()
    .map((member) =>
      member
        .text()
        .match(/^(?:let|var) (\w+): ([^{=]+)$/)
        ?.slice(1),
    );
  return Object.fromEntries(fields.filter(Boolean));
}
