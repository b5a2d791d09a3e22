import { expect, it } from 'vitest';
import { parseConfig } from '../config.ts';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://database.invalid/rehear',
  PUBLIC_URL: 'https://api.example.com/',
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'hello@example.com',
  SIGNING_SECRET: 'x'.repeat(32),
};

it.each(Object.keys(REQUIRED_VARIABLES))('names %s when it is empty', (name) => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: '' })).toThrow(name);
});

it('removes the trailing slash of PUBLIC_URL', () => {
  expect(parseConfig(REQUIRED_VARIABLES).PUBLIC_URL).toBe('https://api.example.com');
});

it('requires LLM_MODEL when LLM_BASE_URL is set', () => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, LLM_BASE_URL: 'https://llm.invalid' })).toThrow(
    'LLM_MODEL',
  );
});
