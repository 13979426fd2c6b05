import { mapValues } from 'es-toolkit';
import { z } from 'zod';

const CONSTANT_FIELDS_MESSAGE = 'must be a JSON object of strings, numbers and booleans';

/** The `SMS_GATEWAY_*` settings by name. */
export type GatewayEnvironment = Record<string, string | undefined>;

function isGatewayUrl(text: string): boolean {
  if (!URL.canParse(text)) return false;
  const { protocol, username, password } = new URL(text);
  return protocol === 'https:' && !username && !password;
}

function parseConstantFields(text: string, context: z.RefinementCtx): unknown {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue(CONSTANT_FIELDS_MESSAGE);
    return z.NEVER;
  }
}

const gatewayEnvironmentSchema = z.object({
  SMS_GATEWAY_URL: z
    .string('is required')
    .refine(isGatewayUrl, 'must be an https:// URL without a user name or password'),
  SMS_GATEWAY_TOKEN: z.string('is required').regex(/^[ -~]+$/, 'must be one line of ASCII characters'),
  SMS_GATEWAY_AUTH_SCHEME: z
    .string()
    .regex(/^[\w-]+$/, 'must be one word, such as Bearer or Basic')
    .default('Bearer'),
  SMS_GATEWAY_ENCODING: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['json', 'form'], 'must be json or form'))
    .default('json'),
  SMS_GATEWAY_TO_FIELD: z.string().default('to'),
  SMS_GATEWAY_TEXT_FIELD: z.string().default('text'),
  SMS_GATEWAY_CONSTANT_FIELDS: z
    .string()
    .transform(parseConstantFields)
    .pipe(
      z.record(
        z.string(),
        z.union([z.string(), z.number(), z.boolean()], CONSTANT_FIELDS_MESSAGE),
        CONSTANT_FIELDS_MESSAGE,
      ),
    )
    .default({}),
  SMS_GATEWAY_REFUSAL_CODES: z
    .string()
    .regex(/^\w[\w\s,;]*$/, 'must list error codes, separated by commas')
    .optional(),
});

function formatAuthorization(scheme: string, token: string): string {
  if (scheme.toLowerCase() !== 'basic') return `${scheme} ${token}`;
  if (!token.includes(':'))
    throw new Error('SMS_GATEWAY_TOKEN must be user:password when SMS_GATEWAY_AUTH_SCHEME is Basic');
  return `Basic ${btoa(token)}`;
}

/** A blank setting takes its default. An invalid one throws an error with its name and without its value. */
export function parseGatewaySettings(environment: GatewayEnvironment) {
  const { data, error } = gatewayEnvironmentSchema.safeParse(
    mapValues(environment, (value) => value?.trim() || undefined),
  );
  if (error)
    throw new Error(error.issues.map(({ path, message }) => `${String(path[0])} ${message}`).join('; '));
  const {
    SMS_GATEWAY_TO_FIELD: toField,
    SMS_GATEWAY_TEXT_FIELD: textField,
    SMS_GATEWAY_CONSTANT_FIELDS: constantFields,
  } = data;
  if (toField === textField) throw new Error('SMS_GATEWAY_TO_FIELD must differ from SMS_GATEWAY_TEXT_FIELD');
  if (toField in constantFields || textField in constantFields)
    throw new Error('SMS_GATEWAY_CONSTANT_FIELDS must not contain the field of the number or of the text');
  return {
    url: data.SMS_GATEWAY_URL,
    authorization: formatAuthorization(data.SMS_GATEWAY_AUTH_SCHEME, data.SMS_GATEWAY_TOKEN),
    encoding: data.SMS_GATEWAY_ENCODING,
    toField,
    textField,
    constantFields,
    refusalCodes: data.SMS_GATEWAY_REFUSAL_CODES?.match(/\w+/g),
  };
}

export type GatewaySettings = ReturnType<typeof parseGatewaySettings>;
