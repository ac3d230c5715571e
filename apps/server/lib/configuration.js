import * as v from 'valibot';

const APPLE_VARIABLES = [
  'APPLE_APP_ID', 'APPLE_ISSUER_ID', 'APPLE_KEY_ID', 'APPLE_KEY_FILE', 'APPLE_ROOT_CERTIFICATE_FILES',
];

function createIntegerVariableSchema(maximum) {
  const describeIssue = ({ received }) => `must be an integer from 0 to ${maximum}, received ${received}`;
  return v.pipe(
    v.string(),
    v.digits(describeIssue),
    v.transform(Number),
    v.maxValue(maximum, describeIssue),
  );
}

const environmentSchema = v.looseObject({
  DATABASE_URL: v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//, 'must be a postgresql:// URL')),
  PORT: v.optional(createIntegerVariableSchema(65535), '3000'),
  TRUSTED_PROXY_COUNT: v.optional(createIntegerVariableSchema(10), '0'),
  APPLE_APP_ID: v.optional(createIntegerVariableSchema(Number.MAX_SAFE_INTEGER)),
}, 'must be set');

function parseAppleSettings(variables) {
  const missingNames = APPLE_VARIABLES.filter((name) => variables[name] === undefined);
  if (missingNames.length === APPLE_VARIABLES.length) return null;
  if (missingNames.length > 0) {
    throw new Error(`${missingNames.join(', ')} must be set along with the other APPLE_ variables`);
  }
  return {
    appAppleId: variables.APPLE_APP_ID,
    issuerId: variables.APPLE_ISSUER_ID,
    keyId: variables.APPLE_KEY_ID,
    keyFile: variables.APPLE_KEY_FILE,
    rootCertificateFiles: variables.APPLE_ROOT_CERTIFICATE_FILES.split(',').map((path) => path.trim()),
  };
}

/** Returns the server's settings, or throws naming the variable. An empty variable is unset. */
export function parseConfiguration(environment) {
  const setEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = v.safeParse(environmentSchema, Object.fromEntries(setEntries));
  if (!result.success) {
    const [issue] = result.issues;
    throw new Error(`${v.getDotPath(issue)} ${issue.message}`);
  }
  const variables = result.output;
  const serviceAccountFile = variables.GOOGLE_SERVICE_ACCOUNT_FILE;
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    apple: parseAppleSettings(variables),
    google: serviceAccountFile ? { serviceAccountFile } : null,
  };
}
