import { readFileSync } from 'node:fs';
import path from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import plist from '@expo/plist';
import { SaxesParser } from 'saxes';
import { listProjectFiles, PLATFORMS } from './commands';

registerDynamicLanguage({ kotlin, swift });

/** The parser recovers from an error with an ERROR node, or by inserting an empty token. */
function findErrorNodes(node: SgNode): SgNode[] {
  const isError = node.kind() === 'ERROR' || node.text() === '';
  return isError ? [node] : node.children().flatMap(findErrorNodes);
}

function parseSource(language: 'kotlin' | 'swift', text: string): void {
  const [errorNode] = findErrorNodes(parse(language, text).root());
  if (errorNode) {
    throw new SyntaxError(`invalid ${language} at line ${errorNode.range().start.line + 1}`);
  }
}

function parseXml(text: string): void {
  new SaxesParser({ xmlns: true }).write(text).close();
}

function parsePropertyList(text: string): void {
  // plist.parse tolerates malformed XML.
  parseXml(text);
  plist.parse(text);
}

const PARSERS_BY_EXTENSION: Record<string, (text: string) => unknown> = {
  '.kt': text => parseSource('kotlin', text),
  '.swift': text => parseSource('swift', text),
  '.xml': parseXml,
  '.storyboard': parseXml,
  '.xcscheme': parseXml,
  '.plist': parsePropertyList,
  '.entitlements': parsePropertyList,
  '.xcprivacy': parsePropertyList,
  '.json': JSON.parse,
};

export function findSyntaxErrors(): string[] {
  return listProjectFiles(PLATFORMS).flatMap(filePath => {
    try {
      PARSERS_BY_EXTENSION[path.extname(filePath)]?.(readFileSync(filePath, 'utf8'));
      return [];
    } catch (error) {
      return [`${filePath}: ${String(error)}`];
    }
  });
}
