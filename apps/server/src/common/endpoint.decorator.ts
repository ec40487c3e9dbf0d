import { applyDecorators, HttpCode, HttpStatus } from '@nestjs/common';
import { ApiOperation, ApiResponse } from '@nestjs/swagger';
import type { z } from 'zod';

/** Sets a JSON route's success status and documents it in OpenAPI. Without `responseSchema`, it is 204. */
export function Endpoint(
  summary: string,
  responseSchema?: z.ZodType,
  status = responseSchema ? HttpStatus.OK : HttpStatus.NO_CONTENT,
): MethodDecorator {
  return applyDecorators(
    HttpCode(status),
    ApiOperation({ summary }),
    ApiResponse({ status, standardSchema: responseSchema }),
  );
}
