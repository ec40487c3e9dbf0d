import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { PLATFORMS } from '@tramo/domain';
import { errorBodySchema } from '@tramo/domain/schemas';
import { contentSecurityPolicy } from 'helmet';

/** Serves the reference at /docs and its source at /docs/openapi.json. */
export function serveOpenApi(app: INestApplication): void {
  const baseDocument = new DocumentBuilder()
    .setTitle('Tramo API')
    .setVersion('1')
    .setDescription(
      'Amounts are decimal strings, times are ISO 8601, and an asset is `native` or `CODE:ISSUER`.',
    )
    .addBearerAuth({ type: 'http', bearerFormat: 'opaque' })
    .addGlobalParameters({
      in: 'header',
      name: 'X-Tramo-Platform',
      schema: { type: 'string', enum: [...PLATFORMS] },
    })
    .addGlobalResponse({
      status: 'default',
      description: 'A refusal or a failure',
      standardSchema: errorBodySchema,
    })
    .build();

  app.use('/docs', contentSecurityPolicy({ directives: { upgradeInsecureRequests: null } }));
  SwaggerModule.setup('docs', app, () => SwaggerModule.createDocument(app, baseDocument), {
    customSiteTitle: 'Tramo API',
    jsonDocumentUrl: 'docs/openapi.json',
    raw: ['json'],
    swaggerOptions: { showExtensions: true, validatorUrl: null },
  });
}
