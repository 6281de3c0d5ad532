import { readFile, writeFile } from 'node:fs/promises';
import { mapValues, pick, pickBy } from 'es-toolkit';
import generateTypeNodes, { astToString } from 'openapi-typescript';

const HEADER = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n\n';
const LIMIT_KEYWORDS = [
  'minLength',
  'maxLength',
  'minimum',
  'maximum',
  'minItems',
  'maxItems',
] as const;

type JsonSchema = Partial<Record<(typeof LIMIT_KEYWORDS)[number], number>> & {
  anyOf?: JsonSchema[];
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
};

/** Returns the limits of `schema` and, by name, those of its properties or its items' properties. */
function extractLimits(schema: JsonSchema): object {
  // A nullable field lists its value schema first.
  const valueSchema = schema.anyOf?.[0] ?? schema;
  const properties = valueSchema.properties ?? valueSchema.items?.properties ?? {};
  const propertyLimits = pickBy(
    mapValues(properties, extractLimits),
    limits => Object.keys(limits).length > 0,
  );
  return { ...pick(valueSchema, LIMIT_KEYWORDS), ...propertyLimits };
}

async function main(): Promise<void> {
  const documentText = await readFile('server/openapi.json', 'utf8');
  const typeNodes = await generateTypeNodes(documentText, { defaultNonNullable: false });
  await writeFile('services/api/schema.generated.ts', HEADER + astToString(typeNodes));

  const { components } = JSON.parse(documentText) as {
    components: { schemas: Record<string, JsonSchema> };
  };
  const inputLimits = Object.entries(components.schemas)
    .filter(([name]) => name.endsWith('Input'))
    .map(([name, schema]) => [name, extractLimits(schema)]);
  const limitsText = JSON.stringify(Object.fromEntries(inputLimits), null, 2);
  await writeFile(
    'services/api/inputLimits.generated.ts',
    `${HEADER}export const INPUT_LIMITS = ${limitsText} as const;\n`,
  );
}

void main();
