import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

const MODULE_DIRECTORY = 'modules/store-billing';

const sourceFiles = readdirSync(MODULE_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((filePath) => /\.(swift|kt)$/.test(filePath))
  .map((filePath) => ({
    name: path.basename(filePath),
    language: filePath.endsWith('.swift') ? 'swift' : 'kotlin',
    text: readFileSync(path.join(MODULE_DIRECTORY, filePath), 'utf8'),
  }));

registerDynamicLanguage({ kotlin, swift });

/** The parser marks unexpected text with an ERROR node, and a missing token with an empty leaf. */
function findErrorLines(node: SgNode): number[] {
  const isError = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isError ? [node.range().start.line + 1] : node.children().flatMap(findErrorLines);
}

describe.each(sourceFiles)('$name', ({ language, text }) => {
  it('has no syntax error', () => {
    expect(findErrorLines(parse(language, text).root())).toEqual([]);
  });

  it('fails the syntax check without its last parenthesis', () => {
    const brokenText = text.replace(/\)([^)]*)$/, '$1');

    expect(findErrorLines(parse(language, brokenText).root())).not.toEqual([]);
  });
});

describe.each(['StoreBillingModule.swift', 'StoreBillingModule.kt'])('%s', (fileName) => {
  const text = sourceFiles.find(({ name }) => name === fileName)?.text;

  it.each(['getProducts', 'purchase', 'restore', 'getEntitlements'])('exports %s', (name) => {
    expect(text).toContain(`AsyncFunction("${name}")`);
  });

  it('names the event that the app listens to', () => {
    expect(text).toContain('"onTransactionUpdate"');
  });
});

it.each(['apple', 'android'])('is found by autolinking for %s', (platform) => {
  const program = require.resolve('expo/bin/autolinking');
  const output = execFileSync(process.execPath, [
    program,
    'resolve',
    '--platform',
    platform,
    '--json',
  ]);

  const linkedModule = JSON.parse(output.toString()).modules.find(
    ({ packageName }: { packageName: string }) => packageName === 'store-billing',
  );

  expect(JSON.stringify(linkedModule)).toContain('StoreBillingModule');
});
