import { resolve } from 'node:path';
import { boolean, number, object, string, ValidationError } from 'yup';

/** A problem that stops the start, worded for the operator. */
export class StartupError extends Error {}

const onOff = (name: string) => boolean().typeError(`${name} must be true or false`);
const address = (name: string, ...schemes: string[]) =>
  string().test({
    message: `${name} must be an address that starts with ${schemes.map((scheme) => `${scheme}://`).join(' or ')}`,
    skipAbsent: true,
    test: (value = '') => URL.canParse(value) && schemes.includes(new URL(value).protocol.slice(0, -1)),
  });
const PORT_RULE = 'PORT must be a whole number from 0 to 65535';

const settingsSchema = object({
  PORT: number().typeError(PORT_RULE).integer(PORT_RULE).min(0, PORT_RULE).max(65535, PORT_RULE).default(3000),
  HOST: string().default('127.0.0.1'),
  DATA_DIR: string().default('data'),
  DATABASE_URL: address('DATABASE_URL', 'postgres', 'postgresql'),
  PUBLIC_URL: address('PUBLIC_URL', 'https', 'http'),
  TRUST_PROXY: string(),
  LOG_LEVEL: string()
    .oneOf(['debug', 'info', 'warn', 'error', 'silent'], 'LOG_LEVEL must be debug, info, warn, error or silent')
    .default('info'),
  DEMO: onOff('DEMO'),
  OPEN_SIGN_UP: onOff('OPEN_SIGN_UP').default(true),
  PHOTO_CHECK_MODEL: string().default('Xenova/clip-vit-base-patch32'),
  SMTP_URL: address('SMTP_URL', 'smtp', 'smtps'),
  MAIL_FROM: string(),
  OIDC_ISSUER: address('OIDC_ISSUER', 'https', 'http'),
  OIDC_CLIENT_ID: string(),
  OIDC_CLIENT_SECRET: string(),
  OIDC_NAME: string().default('single sign-on'),
  S3_BUCKET: string(),
  S3_ENDPOINT: address('S3_ENDPOINT', 'https', 'http'),
  S3_REGION: string().default('us-east-1'),
  S3_ACCESS_KEY: string(),
  S3_SECRET_KEY: string(),
});

type Settings = ReturnType<typeof settingsSchema.validateSync>;
export type Config = Settings & { DEMO: boolean };

const NEEDS: Partial<Record<keyof Settings, (keyof Settings)[]>> = {
  SMTP_URL: ['MAIL_FROM', 'PUBLIC_URL'],
  OIDC_ISSUER: ['OIDC_CLIENT_ID', 'PUBLIC_URL'],
  OIDC_CLIENT_ID: ['OIDC_ISSUER'],
  S3_ENDPOINT: ['S3_BUCKET'],
  S3_ACCESS_KEY: ['S3_BUCKET', 'S3_SECRET_KEY'],
};

function parseSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  try {
    return settingsSchema.validateSync(given, { abortEarly: false, stripUnknown: true });
  } catch (error) {
    throw ValidationError.isError(error) ? new StartupError(error.errors.join('\n')) : error;
  }
}

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const settings = parseSettings(environment);
  for (const [name, needs] of Object.entries(NEEDS)) {
    const missing = needs.filter((need) => settings[need] === undefined);
    if (name in settings && missing.length > 0) throw new StartupError(`${name} also needs ${missing.join(' and ')}`);
  }
  const isPrivate = ['127.0.0.1', 'localhost', '::1'].includes(settings.HOST) && !settings.PUBLIC_URL;
  return {
    ...settings,
    DATA_DIR: resolve(settings.DATA_DIR),
    PUBLIC_URL: settings.PUBLIC_URL?.replace(/\/+$/, ''),
    DEMO: settings.DEMO ?? isPrivate,
  };
}
