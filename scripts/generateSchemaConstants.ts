// Writes the OpenAPI file's limits and enum values as constants, so that the forms and the server share them.
import { readFileSync, writeFileSync } from 'node:fs';
import { parse } from 'yaml';

interface Schema {
  enum?: string[];
  minLength?: number;
  maxLength?: number;
  minimum?: number;
  maximum?: number;
  minItems?: number;
  maxItems?: number;
}

const document = parse(readFileSync('server/api/openapi.yaml', 'utf8')) as {
  components: { schemas: Record<string, Schema> };
};
const limits: Record<string, { min: number; max: number }> = {};
const enumValues: Record<string, string[]> = {};

for (const [name, schema] of Object.entries(document.components.schemas)) {
  const max = schema.maxLength ?? schema.maximum ?? schema.maxItems;
  if (max !== undefined)
    limits[name] = { min: schema.minLength ?? schema.minimum ?? schema.minItems ?? 0, max };
  if (schema.enum) enumValues[name] = schema.enum;
}

writeFileSync(
  'constants/schema.generated.ts',
  `// Generated from server/api/openapi.yaml by \`npm run generate:api\`.

export const LIMITS = ${JSON.stringify(limits)};

export const ENUM_VALUES = ${JSON.stringify(enumValues)} as const;
`,
);
