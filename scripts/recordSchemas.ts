/** Turns the entities' JSON schemas into the Zod schemas with which the phone reads records. */

export interface JsonSchema {
  $ref?: string;
  type?: string;
  const?: unknown;
  enum?: unknown[];
  default?: unknown;
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  required?: string[];
  additionalProperties?: JsonSchema | boolean;
}

type Components = Record<string, JsonSchema>;

const PRIMITIVES: Record<string, string> = {
  string: 'z.string()',
  number: 'z.number()',
  integer: 'z.number()',
  boolean: 'z.boolean()',
  null: 'z.null()',
};

function getComponentName(reference: string): string {
  return reference.slice(reference.lastIndexOf('/') + 1);
}

/**
 * Emits types only, without limits: a newer server may allow a longer text or a larger number.
 * It also marks each field as required in `components`, since reading fills in the defaults.
 */
class SchemaEmitter {
  /** By component name, each after those that it refers to. */
  readonly declarations = new Map<string, string>();

  constructor(private readonly components: Components) {}

  resolveSchema(schema: JsonSchema): JsonSchema {
    return (schema.$ref && this.components[getComponentName(schema.$ref)]) || schema;
  }

  emitSchema(schema: JsonSchema): string {
    if (schema.$ref) return this.emitReference(schema.$ref);
    if (schema.const !== undefined) return `z.literal(${JSON.stringify(schema.const)})`;
    if (schema.enum) return `z.literal(${JSON.stringify(schema.enum)})`;
    const variants = schema.anyOf ?? schema.oneOf;
    if (variants) return this.emitUnion(variants);
    if (schema.items) return `z.array(${this.emitSchema(schema.items)})`;
    if (schema.properties) return this.emitObject(schema, schema.properties);
    if (typeof schema.additionalProperties === 'object') {
      return `z.record(z.string(), ${this.emitSchema(schema.additionalProperties)})`;
    }
    const primitive = PRIMITIVES[schema.type ?? ''];
    if (!primitive) throw new Error(`Unsupported JSON schema: ${JSON.stringify(schema)}`);
    return primitive;
  }

  private emitReference(reference: string): string {
    const name = getComponentName(reference);
    if (!this.declarations.has(name)) {
      this.declarations.set(name, this.emitSchema(this.resolveSchema({ $ref: reference })));
    }
    return name;
  }

  private emitUnion(variants: JsonSchema[]): string {
    const types = variants.filter(({ type }) => type !== 'null').map((v) => this.emitSchema(v));
    const union = types.length > 1 ? `z.union([${types.join()}])` : types.join();
    return types.length < variants.length ? `${union}.nullable()` : union;
  }

  private emitObject(schema: JsonSchema, properties: Components): string {
    const fields = Object.entries(properties).map(([name, property]) => {
      const value = this.getDefaultValue(property, schema.required?.includes(name) ?? false);
      const suffix = value === undefined ? '' : `.default(${JSON.stringify(value)})`;
      return `${name}: ${this.emitSchema(property)}${suffix}`;
    });
    schema.required = Object.keys(properties);
    return `z.looseObject({${fields.join()}})`;
  }

  /** FastAPI omits a default of None and a default factory from the OpenAPI file. */
  private getDefaultValue(property: JsonSchema, isRequired: boolean): unknown {
    if (property.default !== undefined) return property.default;
    if (property.anyOf?.some(({ type }) => type === 'null')) return null;
    if (this.resolveSchema(property).enum?.includes('unknown')) return 'unknown';
    if (isRequired) return undefined;
    if (property.items) return [];
    throw new Error(`An optional field needs a literal default: ${JSON.stringify(property)}`);
  }
}

function listEntitySchemas(components: Components): [entity: string, schema: JsonSchema][] {
  return (components.Change?.oneOf ?? []).map(({ $ref = '' }) => {
    const { entity, data } = components[getComponentName($ref)]?.properties ?? {};
    return [String(entity?.const), data?.anyOf?.[0] ?? {}];
  });
}

/** Returns the module's source, and makes every record field in `components` required. */
export function generateRecordSchemas(components: Components): string {
  const emitter = new SchemaEmitter(components);
  const entries = listEntitySchemas(components).map(
    ([entity, schema]) => `${entity}: ${emitter.emitSchema(schema)}`,
  );
  return [
    "import { z } from 'zod';",
    ...[...emitter.declarations].map(([name, source]) => `const ${name} = ${source};`),
    `export const RECORD_SCHEMAS = {${entries.join()}};`,
  ].join('\n\n');
}

/** Each entity's JSON schema with its limits, for checking records that come from a file. */
export function generateRecordRules(components: Components): string {
  const emitter = new SchemaEmitter(components);
  const entities = Object.fromEntries(listEntitySchemas(components));
  for (const schema of Object.values(entities)) emitter.emitSchema(schema);
  const $defs = Object.fromEntries(
    [...emitter.declarations.keys()].map((name) => [name, components[name]]),
  );
  const omitAnnotations = (key: string, value: unknown): unknown =>
    ['title', 'description'].includes(key) && typeof value === 'string' ? undefined : value;
  return JSON.stringify({ entities, $defs }, omitAnnotations).replaceAll(
    '#/components/schemas/',
    '#/$defs/',
  );
}
