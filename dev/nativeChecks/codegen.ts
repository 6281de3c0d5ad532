import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { codegenConfig } from '../../package.json';
import { getPackageBinary, runCommand } from './commands';

/** Runs codegen and expects a Java class and an Objective-C protocol for each module spec. */
export function findCodegenErrors(outputDirectory: string): string[] {
  runCommand(getPackageBinary('react-native'), ['codegen', '--outputPath', outputDirectory]);

  const generatedCode = readdirSync(outputDirectory, { encoding: 'utf8', recursive: true })
    .filter(filePath => /\.(java|h)$/.test(filePath))
    .map(filePath => readFileSync(path.join(outputDirectory, filePath), 'utf8'))
    .join('\n');

  return readdirSync(codegenConfig.jsSrcsDir)
    .map(fileName => `${path.parse(fileName).name}Spec`)
    .flatMap(specName => [`abstract class ${specName}`, `@protocol ${specName}`])
    .filter(declaration => !generatedCode.includes(declaration))
    .map(declaration => `Codegen did not generate "${declaration}".`);
}
