import {readFile, writeFile} from 'node:fs/promises';
import {parseArgs} from 'node:util';
import {NestFactory} from '@nestjs/core';
import {DocumentBuilder, SwaggerModule} from '@nestjs/swagger';
import {AppModule} from '../src/app.module.js';
import {runCommand} from '../src/commands/run-command.js';

const OPENAPI_PATH = new URL('../openapi.json', import.meta.url);

async function generateOpenApiJson(): Promise<string> {
  // Preview mode instantiates no provider, so it needs no database or options.
  const app = await NestFactory.create(AppModule.register(undefined as never), {
    preview: true,
    logger: ['error'],
  });
  const config = new DocumentBuilder()
    .setTitle('Morral sync API')
    .setDescription('Stores wrapped keys, encrypted records and files.')
    .setVersion('1')
    .addBearerAuth({type: 'http', bearerFormat: 'opaque'}, 'session')
    .addSecurityRequirements('session')
    .build();
  const document = SwaggerModule.createDocument(app, config, {
    operationIdFactory: (_controllerName, methodName) => methodName,
  });
  return `${JSON.stringify(document, null, 2)}\n`;
}

await runCommand(async () => {
  const {values} = parseArgs({options: {check: {type: 'boolean'}}});
  const json = await generateOpenApiJson();
  if (!values.check) {
    await writeFile(OPENAPI_PATH, json);
  } else if (json !== (await readFile(OPENAPI_PATH, 'utf8'))) {
    throw new Error('openapi.json is stale: run `npm run openapi` in server/');
  }
});
