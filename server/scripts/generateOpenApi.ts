import { writeFile } from 'node:fs/promises';
import { createPrivateRouters, createPublicRouters } from '../src/app.ts';
import { parseConfig } from '../src/config.ts';
import { closeContext, createContext } from '../src/context.ts';
import { createOpenApiDocument } from '../src/http/createOpenApiDocument.ts';

// The routers are only inspected, so nothing connects to these addresses.
const context = createContext(
  parseConfig({
    DATABASE_URL: 'postgres://database.invalid',
    PUBLIC_URL: 'https://api.invalid',
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'sender@mail.invalid',
    SIGNING_SECRET: crypto.randomUUID(),
  }),
);
const document = createOpenApiDocument(createPublicRouters(context), createPrivateRouters(context));
await writeFile(new URL('../openapi.json', import.meta.url), `${JSON.stringify(document, null, 2)}\n`);
await closeContext(context);
